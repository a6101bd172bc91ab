import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import CelebrationCard from './CelebrationCard';
import { refreshPassport } from '../../api/passport';
import useAdapters from '../../hooks/useAdapters';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';

const DURATIONS_MS = { points: 2200, achievement: 2800, level: 4000 };

/** Celebrates points, level-ups and achievements in turn, over whichever screen is open. */
export default function PointsCelebration() {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const [queue, setQueue] = useState([]);
  const current = queue[0];

  function celebrate(...celebrations) {
    refreshPassport(queryClient);
    setQueue((pending) => [...pending, ...celebrations]);
  }

  useRealtimeEvent('points.earned', ({ reason, points, level, isLevelUp }) => {
    const levelUps = isLevelUp ? [{ kind: 'level', level }] : [];
    celebrate({ kind: 'points', reason, points }, ...levelUps);
  });
  useRealtimeEvent('achievement.unlocked', ({ key }) => celebrate({ kind: 'achievement', key }));
  useRealtimeEvent('redemption.used', () => refreshPassport(queryClient));
  useRealtimeEvent('connected', () => refreshPassport(queryClient));

  useEffect(() => {
    if (!current) return undefined;
    haptics.playSuccess();
    const showNext = () => setQueue((pending) => pending.slice(1));
    const timer = setTimeout(showNext, DURATIONS_MS[current.kind]);
    return () => clearTimeout(timer);
  }, [current, haptics]);

  return current ? <CelebrationCard key={JSON.stringify(current)} celebration={current} /> : null;
}
