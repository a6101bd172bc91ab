import { useQueryClient } from '@tanstack/react-query';

import { BIKES_KEY } from '../../api/bikes';
import { BOOKINGS_KEY, OPEN_BOOKINGS_KEY } from '../../api/bookings';
import { HISTORY_KEY } from '../../api/history';
import { QUEUE_KEY } from '../../api/partnerQueue';
import useRealtimeEvent from '../../realtime/useRealtimeEvent';

/** Refetches what a booking event makes stale. Call it once, while a user is signed in. */
export default function useBookingEvents() {
  const queryClient = useQueryClient();

  function refreshQueries(...queryKeys) {
    for (const queryKey of queryKeys) queryClient.invalidateQueries({ queryKey });
  }

  function refreshBookings({ mayBeCompleted }) {
    // A completion also changes the km, score and entries of the bike.
    refreshQueries(BOOKINGS_KEY, QUEUE_KEY, mayBeCompleted ? BIKES_KEY : HISTORY_KEY);
  }

  useRealtimeEvent('booking.status', ({ status }) =>
    refreshBookings({ mayBeCompleted: status === 'completed' }),
  );
  useRealtimeEvent('queue.changed', () => refreshQueries(QUEUE_KEY));
  useRealtimeEvent('connected', () =>
    refreshBookings({ mayBeCompleted: queryClient.getQueryData(OPEN_BOOKINGS_KEY)?.length > 0 }),
  );
}
