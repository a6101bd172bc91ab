import { useQuery } from '@tanstack/react-query';

import { BIKES_KEY } from './bikes';
import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';

/** Under BIKES_KEY, so that a change to any entry refreshes the history. */
export const HISTORY_KEY = [...BIKES_KEY, 'history'];

/** `data` is an array of {@link import('./schema').HistoryItem}. `bikeId` is optional. */
export function useHistory(bikeId) {
  return usePagedQuery({
    queryKey: [...HISTORY_KEY, 'items', { bikeId }],
    route: 'GET /history',
    query: { bikeId },
  });
}

/** `data` is a {@link import('./schema').HistoryTotals}. */
export function useHistoryTotals(bikeId) {
  return useQuery({
    queryKey: [...HISTORY_KEY, 'totals', { bikeId }],
    queryFn: () => sendRequest('GET /history/totals', { query: { bikeId } }),
  });
}
