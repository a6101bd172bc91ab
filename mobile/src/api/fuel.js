import { useMutation, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY, refreshBikes } from './bikes';
import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';
import useRecordId from '../hooks/useRecordId';
import { useQueuedRecords } from '../offline/queuedRecords';
import useEnqueue from '../offline/useEnqueue';

// A fill counts as an odometer reading; with this kind, a queued one raises useLatestKm.
const QUEUE_KIND = 'reading';

export function isFill(record) {
  return 'litres' in record;
}

/** `data` is an array of {@link import('./schema').FuelFillPublic}, newest first. */
export function useFills(bikeId) {
  return usePagedQuery({
    queryKey: [...BIKES_KEY, bikeId, 'fills'],
    route: 'GET /bikes/{bikeId}/fills',
    path: { bikeId },
  });
}

/** Returns the bike's fills that the server has not confirmed, newest first. */
export function useQueuedFills(bikeId) {
  return useQueuedRecords(QUEUE_KIND, bikeId).filter(isFill).reverse();
}

/**
 * Returns saveFill(fields), which resolves to `{ isSent, record }`. A stored `fill` is updated
 * directly; a queued one, or a new one when `fill` is undefined, goes through the upload queue.
 */
export function useSaveFill(bikeId, fill) {
  const queryClient = useQueryClient();
  const enqueue = useEnqueue();
  const newFillId = useRecordId();
  const fillId = fill?.id ?? newFillId;
  const update = { route: 'PATCH /fills/{fillId}', path: { fillId } };

  async function updateFill(body) {
    const record = await sendRequest(update.route, { path: update.path, body });
    refreshBikes(queryClient);
    return { isSent: true, record };
  }

  function enqueueFill(body) {
    return enqueue({
      kind: QUEUE_KIND,
      id: fillId,
      route: 'POST /bikes/{bikeId}/fills',
      path: { bikeId },
      body,
      update: fill?.queuedItem && update,
      invalidates: [BIKES_KEY],
      editRoute: { name: 'FuelForm', params: { bikeId } },
    });
  }

  return fill && !fill.queuedItem ? updateFill : enqueueFill;
}

export function useDeleteFill(fillId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /fills/{fillId}', { path: { fillId } }),
    onSuccess: () => refreshBikes(queryClient),
  });
}
