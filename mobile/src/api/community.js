import { useMutation, useQueryClient } from '@tanstack/react-query';

/** The root key of clubs, posts and moderation. One change can affect any of their lists. */
export const COMMUNITY_KEY = ['community'];

/** Other riders change this data at any time, so a screen refetches it whenever it opens. */
export const ALWAYS_STALE = { staleTime: 0 };

export function refreshCommunity(queryClient) {
  return queryClient.invalidateQueries({ queryKey: COMMUNITY_KEY });
}

/**
 * A mutation that stays pending until the community data on screen shows its result.
 * With `closesScreen` it resolves at once, so that the screen closes before its record disappears.
 */
export function useCommunityMutation(mutationFn, { closesScreen = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    async onSuccess() {
      const refresh = refreshCommunity(queryClient);
      if (!closesScreen) await refresh;
    },
    onError(error) {
      // Another user has deleted or decided the record, so the copy on screen is outdated.
      if ([403, 404, 409].includes(error.status)) refreshCommunity(queryClient);
    },
  });
}
