import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY, refreshBikes } from './bikes';
import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';

/** `data` is an array of {@link import('./schema').ReadingPublic}. */
export function useReadings(bikeId) {
  return usePagedQuery({
    queryKey: [...BIKES_KEY, bikeId, 'readings'],
    route: 'GET /bikes/{bikeId}/readings',
    path: { bikeId },
  });
}

/** Creates a reading, or updates the one with `readingId`. */
export function useSaveReading(bikeId, readingId) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('./schema').ReadingCreate} reading */
    mutationFn: ({ id, ...body }) =>
      readingId
        ? sendRequest('PATCH /readings/{readingId}', { path: { readingId }, body })
        : sendRequest('POST /bikes/{bikeId}/readings', { path: { bikeId }, body: { ...body, id } }),
    onSuccess: () => refreshBikes(queryClient),
  });
}

export function useDeleteReading(readingId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /readings/{readingId}', { path: { readingId } }),
    onSuccess: () => refreshBikes(queryClient),
  });
}
