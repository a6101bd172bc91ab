import { useQuery } from '@tanstack/react-query';

import { BIKES_KEY } from './bikes';
import { sendRequest } from './client';

/** `data` is a {@link import('./schema').BikeCosts}. */
export function useCosts(bikeId) {
  return useQuery({
    queryKey: [...BIKES_KEY, bikeId, 'costs'],
    queryFn: () => sendRequest('GET /bikes/{bikeId}/costs', { path: { bikeId } }),
    // Editing the bike can link it to FIPE without invalidating this query.
    refetchOnMount: 'always',
  });
}
