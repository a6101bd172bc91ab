import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY } from './bikes';
import { sendRequest } from './client';
import useRecordId from '../hooks/useRecordId';
import useEnqueue from '../offline/useEnqueue';

const DUE_DATES_KEY = [...BIKES_KEY, 'dueDates'];

/** `data` is an array of {@link import('./schema').RidingPace}. */
export function useRidingPaces() {
  return useQuery({
    queryKey: [...BIKES_KEY, 'paces'],
    queryFn: async () => (await sendRequest('GET /riding-paces')).items,
  });
}

/** `data` is an array of {@link import('./schema').DueDatePublic}. */
export function useDueDates() {
  return useQuery({
    queryKey: DUE_DATES_KEY,
    queryFn: async () => (await sendRequest('GET /due-dates')).items,
  });
}

/** Returns saveDueDate(body), which resolves to `{ isSent }` and replaces `queuedItem`, if any. */
export function useSaveDueDate(queuedItem) {
  const enqueue = useEnqueue();
  const newId = useRecordId();
  return (body) =>
    enqueue({
      kind: 'dueDate',
      id: queuedItem?.id ?? newId,
      route: 'PUT /due-dates',
      path: { bikeId: body.bikeId },
      body,
      invalidates: [DUE_DATES_KEY],
      editRoute: { name: 'DueDateForm', params: { bikeId: body.bikeId, kind: body.kind } },
    });
}

export function useDeleteDueDate(dueDateId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /due-dates/{dueDateId}', { path: { dueDateId } }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: DUE_DATES_KEY });
    },
  });
}
