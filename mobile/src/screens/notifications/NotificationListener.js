import { useQueryClient } from '@tanstack/react-query';

import useNotificationTaps from './useNotificationTaps';
import usePushMessages from './usePushMessages';
import { refreshNotifications } from '../../api/notifications';
import useRealtimeConnection from '../../realtime/useRealtimeConnection';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';
import useQrSeedSync from '../identity/useQrSeedSync';

/** Holds the WebSocket of the signed-in user, and reacts to the events that no screen owns. */
export default function NotificationListener() {
  const queryClient = useQueryClient();

  useRealtimeConnection();
  usePushMessages();
  useNotificationTaps();
  useQrSeedSync();

  function refreshInboxAndProfile() {
    refreshNotifications(queryClient);
    // A notification may announce a new role, as when a workshop is approved.
    queryClient.invalidateQueries({ queryKey: ['me'] });
  }

  useRealtimeEvent('connected', refreshInboxAndProfile);
  useRealtimeEvent('notification.created', refreshInboxAndProfile);
  return null;
}
