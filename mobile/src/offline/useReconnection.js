import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useQueueStore } from './queueStore';
import { sendRequest } from '../api/client';
import { useConnection } from '../stores/connection';

const PROBE_INTERVAL_MS = 10_000;

function flushQueue() {
  useQueueStore.getState().queue?.flush();
}

/** Tracks the connection, and resumes queries and uploads when it or the server comes back. */
export default function useReconnection(network, queryClient) {
  const isServerDown = useConnection((state) => state.isConnected && !state.isServerReachable);

  useEffect(
    () =>
      network.subscribe((isConnected) => {
        useConnection.setState({ isConnected, isServerReachable: true });
        onlineManager.setOnline(isConnected);
        if (isConnected) flushQueue();
      }),
    [network],
  );

  useEffect(() => focusManager.subscribe((isFocused) => isFocused && flushQueue()), []);

  useEffect(() => {
    if (!isServerDown) return undefined;
    async function probeServer() {
      try {
        await sendRequest('GET /ready');
      } catch {
        return;
      }
      flushQueue();
      queryClient.refetchQueries({ type: 'active', stale: true });
    }
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isServerDown, queryClient]);
}
