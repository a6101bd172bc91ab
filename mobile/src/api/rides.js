import { useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { ALWAYS_STALE, COMMUNITY_KEY, useCommunityMutation } from './community';
import usePagedQuery from './usePagedQuery';

const RIDE_LISTS_KEY = [...COMMUNITY_KEY, 'rides'];

/** `data` is an array of {@link import('./schema').RidePublic}, soonest first. */
export function useClubRides(clubId) {
  return useQuery({
    queryKey: [...RIDE_LISTS_KEY, 'club', clubId],
    queryFn: async () =>
      (await sendRequest('GET /clubs/{clubId}/rides', { path: { clubId } })).items,
    ...ALWAYS_STALE,
  });
}

/** `data` is the upcoming rides that the rider has confirmed, soonest first. */
export function useAttendedRides() {
  return useQuery({
    queryKey: [...RIDE_LISTS_KEY, 'attended'],
    queryFn: async () => (await sendRequest('GET /me/rides')).items,
  });
}

/** `data` is a {@link import('./schema').RidePublic}. A listed ride opens without a connection. */
export function useRide(rideId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: [...COMMUNITY_KEY, 'ride', rideId],
    queryFn: () => sendRequest('GET /rides/{rideId}', { path: { rideId } }),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: RIDE_LISTS_KEY })
        .flatMap(([, rides]) => rides ?? [])
        .find((ride) => ride.id === rideId),
    ...ALWAYS_STALE,
  });
}

/** `data` is an array of {@link import('./schema').RiderSummary}. */
export function useRideAttendees(rideId) {
  return usePagedQuery({
    queryKey: [...COMMUNITY_KEY, 'rideAttendees', rideId],
    route: 'GET /rides/{rideId}/attendees',
    path: { rideId },
    ...ALWAYS_STALE,
  });
}

export function useCreateRide(clubId) {
  return useCommunityMutation((body) =>
    sendRequest('POST /clubs/{clubId}/rides', { path: { clubId }, body }),
  );
}

export function useUpdateRide(rideId) {
  return useCommunityMutation((body) =>
    sendRequest('PATCH /rides/{rideId}', { path: { rideId }, body }),
  );
}

export function useCancelRide(rideId) {
  return useCommunityMutation(() => sendRequest('DELETE /rides/{rideId}', { path: { rideId } }), {
    closesScreen: true,
  });
}

export function useSetAttendance(rideId) {
  return useCommunityMutation((isAttending) =>
    isAttending
      ? sendRequest('PUT /rides/{rideId}/attendance', { path: { rideId } })
      : sendRequest('DELETE /rides/{rideId}/attendance', { path: { rideId } }),
  );
}
