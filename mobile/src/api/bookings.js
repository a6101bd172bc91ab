import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { sendRequest } from './client';
import { HISTORY_KEY } from './history';
import { PARTNERS_KEY } from './partners';
import usePagedQuery from './usePagedQuery';
import useIsLive from '../realtime/useIsLive';

export const BOOKINGS_KEY = ['bookings'];
export const OPEN_BOOKINGS_KEY = [...BOOKINGS_KEY, 'open'];
const POLL_INTERVAL_MS = 20_000;
const SLOT_REFRESH_INTERVAL_MS = 60_000;

const buildBookingKey = (bookingId) => [...BOOKINGS_KEY, bookingId];

/** Returns the query options that poll while the WebSocket is down. */
export function usePollingFallback() {
  return { refetchInterval: useIsLive() ? false : POLL_INTERVAL_MS };
}

/** `data` is a {@link import('./schema').SlotCalendar}. */
export function useSlotCalendar(serviceId) {
  return useQuery({
    queryKey: [...BOOKINGS_KEY, 'slots', serviceId],
    queryFn: () => sendRequest('GET /services/{serviceId}/slots', { path: { serviceId } }),
    enabled: Boolean(serviceId),
    gcTime: 0,
    refetchInterval: SLOT_REFRESH_INTERVAL_MS,
    meta: { isPersisted: false },
  });
}

/** `data` is an array of {@link import('./schema').BookingPublic}, earliest slot first. */
export function useOpenBookings() {
  return useQuery({
    queryKey: OPEN_BOOKINGS_KEY,
    queryFn: async () => (await sendRequest('GET /me/open-bookings')).items,
  });
}

/** Starts from the copy among the open bookings, so it opens offline and without a wait. */
export function useBooking(bookingId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: buildBookingKey(bookingId),
    queryFn: () => sendRequest('GET /bookings/{bookingId}', { path: { bookingId } }),
    initialData: () =>
      queryClient.getQueryData(OPEN_BOOKINGS_KEY)?.find((booking) => booking.id === bookingId),
    initialDataUpdatedAt: 0,
    ...usePollingFallback(),
  });
}

function useBookingMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (booking) => queryClient.setQueryData(buildBookingKey(booking.id), booking),
    // A refusal means that the cached slots or status are out of date too.
    onSettled() {
      for (const queryKey of [BOOKINGS_KEY, HISTORY_KEY, PARTNERS_KEY]) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  });
}

/** Takes a {@link import('./schema').BookingCreate}. */
export function useCreateBooking() {
  return useBookingMutation((body) => sendRequest('POST /bookings', { body }));
}

export function useCancelBooking(bookingId) {
  return useBookingMutation(() =>
    sendRequest('POST /bookings/{bookingId}/cancel', { path: { bookingId } }),
  );
}

/** Takes a {@link import('./schema').ReviewCreate}. */
export function useReviewBooking(bookingId) {
  return useBookingMutation((body) =>
    sendRequest('POST /bookings/{bookingId}/review', { path: { bookingId }, body }),
  );
}

/** `data` is an array of {@link import('./schema').PartnerReviewPublic}. */
export function usePartnerReviews(partnerId) {
  return usePagedQuery({
    queryKey: [...PARTNERS_KEY, partnerId, 'reviews'],
    route: 'GET /partners/{partnerId}/reviews',
    path: { partnerId },
    staleTime: 0,
  });
}
