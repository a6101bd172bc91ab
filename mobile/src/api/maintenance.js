import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY, refreshBikes } from './bikes';
import { sendRequest } from './client';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';
import useRecordId from '../hooks/useRecordId';
import useEnqueue from '../offline/useEnqueue';

const buildListKey = (bikeId) => [...BIKES_KEY, bikeId, 'entries'];
const buildEntryKey = (bikeId, entryId) => [...BIKES_KEY, bikeId, 'entry', entryId];

/** `data` is an array of {@link import('./schema').MaintenancePublic}. `type` is optional. */
export function useEntries(bikeId, type) {
  return usePagedQuery({
    queryKey: [...buildListKey(bikeId), { type }],
    route: 'GET /bikes/{bikeId}/maintenance',
    path: { bikeId },
    query: { type },
  });
}

/** `data` is a {@link import('./schema').MaintenanceTotals}. */
export function useMaintenanceTotals(bikeId, type) {
  return useQuery({
    queryKey: [...BIKES_KEY, bikeId, 'totals', { type }],
    queryFn: () =>
      sendRequest('GET /bikes/{bikeId}/maintenance/totals', { path: { bikeId }, query: { type } }),
  });
}

/** Starts from the copy in a loaded list, so the entry opens without a wait. */
export function useEntry(bikeId, entryId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildEntryKey(bikeId, entryId),
    queryFn: () => sendRequest('GET /maintenance/{entryId}', { path: { entryId } }),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: buildListKey(bikeId) })
        .flatMap(([, list]) => list?.pages ?? [])
        .flatMap((page) => page.items)
        .find((entry) => entry.id === entryId),
    initialDataUpdatedAt: 0,
  });
}

/**
 * Returns saveEntry(fields), which resolves to `{ isSent }`. A stored `entry` is updated directly;
 * a queued one, or a new one when `entry` is undefined, goes through the upload queue.
 */
export function useSaveEntry(bikeId, entry) {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  const enqueue = useEnqueue();
  const newEntryId = useRecordId();
  const entryId = entry?.id ?? newEntryId;
  const update = { route: 'PATCH /maintenance/{entryId}', path: { entryId } };

  async function updateEntry({ attachments, ...fields }) {
    const body = { ...fields, attachmentIds: await uploadFiles(uploads, attachments) };
    const savedEntry = await sendRequest(update.route, { path: update.path, body });
    queryClient.setQueryData(buildEntryKey(bikeId, entryId), savedEntry);
    refreshBikes(queryClient);
    return { isSent: true };
  }

  function enqueueEntry({ attachments, ...body }) {
    return enqueue({
      kind: 'entry',
      id: entryId,
      route: 'POST /bikes/{bikeId}/maintenance',
      path: { bikeId },
      body,
      files: attachments,
      filesField: 'attachmentIds',
      update: entry?.queuedItem && update,
      invalidates: [BIKES_KEY],
      editRoute: { name: 'EntryForm', params: { bikeId } },
    });
  }

  return entry && !entry.queuedItem ? updateEntry : enqueueEntry;
}

export function useDeleteEntry(bikeId, entryId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /maintenance/{entryId}', { path: { entryId } }),
    onSuccess() {
      queryClient.removeQueries({ queryKey: buildEntryKey(bikeId, entryId) });
      refreshBikes(queryClient);
    },
  });
}
