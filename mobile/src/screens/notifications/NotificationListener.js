import { useEffect } from 'react';

import useAdapters from '../../hooks/useAdapters';
import useRealtimeConnection from '../../realtime/useRealtimeConnection';
import { useSession } from '../../stores/session';

export default function NotificationListener() {
  const { pushGateway } = useAdapters();
  const token = useSession((session) => session.token);
  useRealtimeConnection();
  useEffect(() => pushGateway.register(token), [pushGateway, token]);
  return null;
}
