import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';

/** `data` is an array of {@link import('./schema').CityPublic}. An empty query lists the capitals. */
export function useCitySearch(query) {
  return useQuery({
    queryKey: ['cities', query],
    queryFn: async () => (await sendRequest('GET /cities', { query: { query } })).items,
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    meta: { isPersisted: query === '' },
  });
}
