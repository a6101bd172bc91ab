import { QueryClient } from '@tanstack/react-query';

const STALE_TIME_MS = 30_000;

export default function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A visited screen never waits for the network again.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && error.isTransient,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
