import { useQueryClient } from '@tanstack/react-query';

import { refreshCommunity } from '../../api/community';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';

/** Refetches the community data on screen after a club notification or a reconnection. */
export default function useLiveCommunity() {
  const queryClient = useQueryClient();
  useRealtimeEvent('connected', () => refreshCommunity(queryClient));
  useRealtimeEvent('notification.created', ({ kind }) => {
    if (kind.startsWith('club_')) refreshCommunity(queryClient);
  });
}
