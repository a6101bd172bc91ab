import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import connectToEvents from './connectToEvents';
import { buildApiUrl } from '../api/client';
import useAdapters from '../hooks/useAdapters';
import { useSession } from '../stores/session';

/** Keeps the WebSocket of the current session open. Call it once, while a user is signed in. */
export default function useRealtimeConnection() {
  const { sockets } = useAdapters();
  const queryClient = useQueryClient();
  const token = useSession((session) => session.token);

  useEffect(() => {
    if (!token) return undefined;
    const connection = connectToEvents({
      sockets,
      token,
      url: buildApiUrl('/events').replace(/^http/, 'ws'),
      // The HTTP client ends the session if this request confirms the refusal with a 401.
      onUnauthenticated: () => queryClient.invalidateQueries({ queryKey: ['me'] }),
    });
    // A suspended app or a change of network leaves a socket that seems open and receives nothing.
    const appState = AppState.addEventListener('change', (state) => {
      if (state === 'active') connection.reconnect();
    });
    const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) =>
      isOnline ? connection.reconnect() : connection.retryLater(),
    );
    return () => {
      appState.remove();
      unsubscribeFromNetwork();
      connection.disconnect();
    };
  }, [queryClient, sockets, token]);
}
