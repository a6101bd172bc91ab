import { screen } from '@testing-library/react-native';

import { buildBooking, receiveEvent, withBookingEvents } from '../../../../test/bookingFixtures';
import renderScreen, { advanceTime, fillField, tap } from '../../../../test/renderScreen';
import BookingDetailScreen from '../BookingDetailScreen';
import ReviewFormScreen from '../ReviewFormScreen';

const BOOKING_ROUTE = 'GET /bookings/{bookingId}';
const CANCEL_ROUTE = 'POST /bookings/{bookingId}/cancel';
const REVIEW_ROUTE = 'POST /bookings/{bookingId}/review';

async function renderDetail(fields) {
  const result = await renderScreen(withBookingEvents(BookingDetailScreen), {
    params: { bookingId: 'booking-1' },
    api: {
      [BOOKING_ROUTE]: buildBooking(fields),
      [CANCEL_ROUTE]: buildBooking({ status: 'canceled', cancelCause: 'rider' }),
    },
  });
  await screen.findByText('Code 7K4-2QD');
  return result;
}

test.each(['booking.status', 'connected'])('the event %s advances the timeline', async (name) => {
  const { api } = await renderDetail();
  expect(screen.getByLabelText('Confirmed · pending')).toBeOnTheScreen();
  api.handlers[BOOKING_ROUTE] = buildBooking({ status: 'confirmed' });
  await receiveEvent(name, { bookingId: 'booking-1', status: 'confirmed' });
  expect(screen.getByLabelText('Confirmed · Today, 08:30')).toBeOnTheScreen();
});

test('the booking is polled while the socket is down', async () => {
  const { api } = await renderDetail();
  api.handlers[BOOKING_ROUTE] = buildBooking({ status: 'confirmed' });
  await advanceTime(21_000);
  expect(screen.getByRole('heading', { name: 'Confirmed' })).toBeOnTheScreen();
});

test('work in progress shows its expected end', async () => {
  await renderDetail({ status: 'in_progress' });
  expect(screen.getByText('Expected: Today, 09:30')).toBeOnTheScreen();
});

test('canceling asks first', async () => {
  const { api } = await renderDetail();
  await tap('Cancel booking');
  expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(0);
  await tap('Yes, cancel');
  expect(api.listRequests(CANCEL_ROUTE)).toHaveLength(1);
});

test('the cancel button gives way to an explanation at the deadline', async () => {
  await renderDetail({ cancelDeadline: '2026-06-15T12:00:30Z' });
  expect(screen.getByRole('button', { name: 'Cancel booking' })).toBeOnTheScreen();
  await advanceTime(45_000);
  expect(screen.queryByRole('button', { name: 'Cancel booking' })).toBeNull();
  expect(screen.getByText(/too late to cancel/)).toBeOnTheScreen();
});

test('a declined booking shows the reason', async () => {
  await renderDetail({ status: 'canceled', cancelCause: 'partner', cancelReason: 'Sem a peça' });
  expect(screen.getByText('Sem a peça')).toBeOnTheScreen();
});

test('a star of the prompt opens the review form', async () => {
  const { destinations } = await renderDetail({ status: 'completed' });
  await tap('4 stars', 'radio');
  expect(destinations).toEqual([
    { name: 'ReviewForm', params: { bookingId: 'booking-1', stars: 4 } },
  ]);
});

test('staff are not asked to rate their own workshop', async () => {
  await renderDetail({ status: 'completed', isStaffBooking: true });
  expect(screen.queryByText('How was the service?')).toBeNull();
});

test('the review form sends the stars and the comment', async () => {
  const { api } = await renderScreen(ReviewFormScreen, {
    params: { bookingId: 'booking-1', stars: 4 },
    api: { [REVIEW_ROUTE]: buildBooking({ status: 'completed' }) },
  });
  await tap('5 stars', 'radio');
  await fillField('Comment (optional)', ' Rápido ');
  await tap('Send review');
  expect(api.listBodies(REVIEW_ROUTE)).toEqual([{ stars: 5, comment: 'Rápido' }]);
});
