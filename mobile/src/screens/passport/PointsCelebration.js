import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import CelebrationCard from './CelebrationCard';
import { refreshPassport, usePassport } from '../../api/passport';
import useAdapters from '../../hooks/useAdapters';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';

const DURATIONS_MS = { points: 2200, achievement: 2800, level: 4000 };

/** Celebrates points, level-ups and achievements in turn, over whichever screen is open. */
export default function PointsCelebration() {
  const queryClient = useQueryClient();
  const { haptics } = useAdapters();
  const level = usePassport().data?.level;
  const [previousLevel, setPreviousLevel] = useState(level);
  const [celebrations, setCelebrations] = useState([]);
  const [currentIndex, setCurrentIndex] = useState(0);
  const current = celebrations[currentIndex];

  const addCelebration = (celebration) => setCelebrations((all) => [...all, celebration]);

  // Not an event, because a workshop usually completes a booking while the app is closed.
  if (level !== previousLevel) {
    setPreviousLevel(level);
    if (level > previousLevel) addCelebration({ kind: 'level', level });
  }

  useRealtimeEvent('points.earned', ({ reason, points }) => {
    addCelebration({ kind: 'points', reason, points });
    refreshPassport(queryClient);
  });
  useRealtimeEvent('achievement.unlocked', ({ key }) => {
    addCelebration({ kind: 'achievement', key });
    refreshPassport(queryClient);
  });
  useRealtimeEvent('redemption.used', () => refreshPassport(queryClient));
  useRealtimeEvent('connected', () => refreshPassport(queryClient));

  useEffect(() => {
    if (!current) return undefined;
    haptics.playSuccess();
    const showNext = () => setCurrentIndex((index) => index + 1);
    const timer = setTimeout(showNext, DURATIONS_MS[current.kind]);
    return () => clearTimeout(timer);
  }, [current, haptics]);

  return current ? <CelebrationCard key={currentIndex} celebration={current} /> : null;
}
