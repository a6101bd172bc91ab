import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY, refreshBikes } from './bikes';
import { sendRequest } from './client';
import { uploadFiles } from './media';
import usePagedQuery from './usePagedQuery';
import useAdapters from '../hooks/useAdapters';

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

/** Creates an entry, or updates the one with `entryId`. */
export function useSaveEntry(bikeId, entryId) {
  const queryClient = useQueryClient();
  const { uploads } = useAdapters();
  return useMutation({
    /** @param {import('./schema').MaintenanceCreate & { attachments: object[] }} entry */
    async mutationFn({ id, attachments, ...fields }) {
      const body = { ...fields, attachmentIds: await uploadFiles(uploads, attachments) };
      return entryId
        ? sendRequest('PATCH /maintenance/{entryId}', { path: { entryId }, body })
        : sendRequest('POST /bikes/{bikeId}/maintenance', {
            path: { bikeId },
            body: { ...body, id },
          });
    },
    onSuccess(entry) {
      queryClient.setQueryData(buildEntryKey(bikeId, entry.id), entry);
      refreshBikes(queryClient);
    },
  });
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
