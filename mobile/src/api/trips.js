import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';

const TRIPS_KEY = ['trips'];
const ROUTES_TIMEOUT_MS = 30_000;
const ROUTES_LIFETIME_MS = 10 * 60 * 1000;

const formatPoint = (place) => place && `${place.lat},${place.lng}`;

/** `data` is a {@link import('./schema').RouteOptions}. It loads once both places are set. */
export function useRoutes({ origin, dest, avoidsTolls, avoidsHighways }) {
  const query = { from: formatPoint(origin), to: formatPoint(dest), avoidsTolls, avoidsHighways };
  return useQuery({
    queryKey: ['routes', query],
    queryFn: () => sendRequest('GET /routes', { query, timeout: ROUTES_TIMEOUT_MS }),
    enabled: Boolean(origin && dest),
    retry: false,
    staleTime: ROUTES_LIFETIME_MS,
    gcTime: ROUTES_LIFETIME_MS,
    meta: { isPersisted: false },
  });
}

/** `data` is an array of {@link import('./schema').TripPublic}, each with its whole route. */
export function useTrips() {
  return usePagedQuery({ queryKey: TRIPS_KEY, route: 'GET /trips' });
}

export function useCreateTrip() {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {import('./schema').TripCreate} body */
    mutationFn: (body) => sendRequest('POST /trips', { body }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: TRIPS_KEY });
    },
  });
}

export function useDeleteTrip(tripId) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => sendRequest('DELETE /trips/{tripId}', { path: { tripId } }),
    onSuccess() {
      queryClient.invalidateQueries({ queryKey: TRIPS_KEY });
    },
  });
}
