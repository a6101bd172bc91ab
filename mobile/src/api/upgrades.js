import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';

const UPGRADES_KEY = ['upgrades'];
// Longer than the server's own timeout for the model.
const GENERATION_TIMEOUT_MS = 60_000;

/** `data` is a {@link import('./schema').UpgradeIdeas}. */
export function useUpgradeIdeas(bikeId) {
  return useQuery({
    queryKey: [...UPGRADES_KEY, bikeId],
    queryFn: () => sendRequest('GET /bikes/{bikeId}/upgrade-ideas', { path: { bikeId } }),
  });
}

export function useGenerateUpgradeIdeas(bikeId) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('./schema').UpgradeRequest} body */
    mutationFn: (body) =>
      sendRequest('POST /bikes/{bikeId}/upgrade-ideas', {
        path: { bikeId },
        body,
        timeout: GENERATION_TIMEOUT_MS,
      }),
    onSuccess(ideas) {
      queryClient.setQueryData([...UPGRADES_KEY, bikeId], ideas);
    },
    // All bikes share the daily quota.
    onSettled() {
      queryClient.invalidateQueries({ queryKey: UPGRADES_KEY });
    },
  });
}
