import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { usePollingFallback } from './bookings';
import { sendRequest } from './client';
import usePagedQuery from './usePagedQuery';
import { isBookingOpen } from '../utils/bookings';

export const QUEUE_KEY = ['partnerQueue'];
// No event announces that the date has changed.
const SUMMARY_REFRESH_INTERVAL_MS = 60_000;

/** `data` is a {@link import('./schema').QueueSummary}. */
export function useQueueSummary() {
  return useQuery({
    queryKey: [...QUEUE_KEY, 'summary'],
    queryFn: () => sendRequest('GET /queue/summary'),
    refetchInterval: SUMMARY_REFRESH_INTERVAL_MS,
  });
}

function listDayItems({ blocks, bookings }) {
  const getStart = (item) => Date.parse(item.slotStart ?? item.startsAt);
  const openItems = [...bookings.filter(isBookingOpen), ...blocks];
  return [
    ...openItems.sort((first, second) => getStart(first) - getStart(second)),
    ...bookings.filter((booking) => !isBookingOpen(booking)),
  ];
}

/**
 * `data` is the open bookings and time blocks of a {@link import('./schema').QueueDay} by start
 * time, followed by its finished bookings.
 */
export function useQueueDay(date) {
  return useQuery({
    queryKey: [...QUEUE_KEY, 'day', date],
    queryFn: () => sendRequest('GET /queue/days/{date}', { path: { date } }),
    select: listDayItems,
    ...usePollingFallback(),
  });
}

/** `data` is an array of {@link import('./schema').BookingPublic}. */
export function useQueueRequests() {
  return usePagedQuery({
    queryKey: [...QUEUE_KEY, 'requests'],
    route: 'GET /queue/requests',
    ...usePollingFallback(),
  });
}

export function useQueueBooking(bookingId) {
  return useQuery({
    queryKey: [...QUEUE_KEY, 'booking', bookingId],
    queryFn: () => sendRequest('GET /queue/bookings/{bookingId}', { path: { bookingId } }),
    ...usePollingFallback(),
  });
}

/** Resolves only after the queue is refetched, so a button never reappears with its old status. */
function useQueueMutation(mutationFn) {
  const queryClient = useQueryClient();
  const refreshQueue = () => queryClient.invalidateQueries({ queryKey: QUEUE_KEY });
  return useMutation({
    mutationFn,
    onSuccess: refreshQueue,
    onError(error) {
      if (!error.isTransient) refreshQueue();
    },
  });
}

/** Takes "confirmed", "in_progress", "ready" or "no_show". */
export function useMoveBooking(bookingId) {
  return useQueueMutation((status) =>
    sendRequest('POST /queue/bookings/{bookingId}/status', {
      path: { bookingId },
      body: { status },
    }),
  );
}

/** Takes a {@link import('./schema').BookingDecline}. */
export function useDeclineBooking(bookingId) {
  return useQueueMutation((body) =>
    sendRequest('POST /queue/bookings/{bookingId}/decline', { path: { bookingId }, body }),
  );
}

/** Takes a {@link import('./schema').BookingCompletion}. */
export function useCompleteBooking(bookingId) {
  return useQueueMutation((body) =>
    sendRequest('POST /queue/bookings/{bookingId}/complete', { path: { bookingId }, body }),
  );
}

/** Takes a {@link import('./schema').TimeBlockCreate}. */
export function useCreateTimeBlock() {
  return useQueueMutation((body) => sendRequest('POST /queue/blocks', { body }));
}

export function useDeleteTimeBlock(blockId) {
  return useQueueMutation(() =>
    sendRequest('DELETE /queue/blocks/{blockId}', { path: { blockId } }),
  );
}
