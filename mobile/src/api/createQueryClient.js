import { QueryClient } from '@tanstack/react-query';

import { useConnection } from '../stores/connection';

const STALE_TIME_MS = 30_000;

/** After a timeout the user has waited long enough, and gets a retry button instead. */
function shouldRetry(failureCount, error) {
  const isWorthRetrying = error.isTransient && !error.params.isTimeout;
  return failureCount < 1 && isWorthRetrying && useConnection.getState().isConnected;
}

export default function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A visited screen never waits for the network again.
        gcTime: Infinity,
        // Offline, a query fails at once instead of pausing behind a skeleton.
        networkMode: 'always',
        refetchOnReconnect: true,
        retry: shouldRetry,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
