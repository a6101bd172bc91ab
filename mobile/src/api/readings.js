import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY, refreshBikes } from './bikes';
import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';
import useRecordId from '../hooks/useRecordId';
import useEnqueue from '../offline/useEnqueue';

/** `data` is an array of {@link import('./schema').ReadingPublic}. */
export function useReadings(bikeId) {
  return usePagedQuery({
    queryKey: [...BIKES_KEY, bikeId, 'readings'],
    route: 'GET /bikes/{bikeId}/readings',
    path: { bikeId },
  });
}

/**
 * Returns saveReading(fields), which resolves to `{ isSent }`. A stored `reading` is updated
 * directly; a queued one, or a new one when `reading` is undefined, goes through the upload queue.
 */
export function useSaveReading(bikeId, reading) {
  const queryClient = useQueryClient();
  const enqueue = useEnqueue();
  const newReadingId = useRecordId();
  const readingId = reading?.id ?? newReadingId;
  const update = { route: 'PATCH /readings/{readingId}', path: { readingId } };

  async function updateReading(body) {
    await sendRequest(update.route, { path: update.path, body });
    refreshBikes(queryClient);
    return { isSent: true };
  }

  function enqueueReading(body) {
    return enqueue({
      kind: 'reading',
      id: readingId,
      route: 'POST /bikes/{bikeId}/readings',
      path: { bikeId },
      body,
      update: reading?.queuedItem && update,
      invalidates: [BIKES_KEY],
      editRoute: { name: 'ReadingForm', params: { bikeId } },
    });
  }

  return reading && !reading.queuedItem ? updateReading : enqueueReading;
}

export function useDeleteReading(readingId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /readings/{readingId}', { path: { readingId } }),
    onSuccess: () => refreshBikes(queryClient),
  });
}
