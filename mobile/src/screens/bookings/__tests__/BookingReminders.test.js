import { buildBooking, receiveEvent } from '../../../../test/bookingFixtures';
import { buildPage } from '../../../../test/mockApi';
import renderScreen, { advanceTime } from '../../../../test/renderScreen';
import BookingReminders from '../BookingReminders';

async function renderReminders({ status = 'confirmed', notifiesReminders = true } = {}) {
  const result = await renderScreen(BookingReminders, {
    api: {
      'GET /me': { notifiesReminders },
      'GET /me/open-bookings': buildPage([buildBooking({ status })]),
    },
    adapters: { permissions: { getStatus: async () => 'granted' } },
  });
  await advanceTime(20);
  return { ...result, replaceScheduled: result.adapters.notifications.replaceScheduled };
}

test('a confirmed booking has a reminder an hour before its slot', async () => {
  const { replaceScheduled } = await renderReminders();
  expect(replaceScheduled).toHaveBeenLastCalledWith('bookings', [
    {
      id: 'booking-1',
      date: new Date('2026-06-16T16:00:00Z'),
      title: 'Your slot is at 14:00',
      body: 'Oil change at Ponto Morto',
      screen: 'BookingDetail',
      screenParams: { bookingId: 'booking-1' },
    },
  ]);
});

test('the reminder of a request says to check for the confirmation', async () => {
  const { replaceScheduled } = await renderReminders({ status: 'requested' });
  expect(replaceScheduled).toHaveBeenLastCalledWith('bookings', [
    expect.objectContaining({ body: 'Check whether Ponto Morto confirmed it.' }),
  ]);
});

test('work in progress has no reminder', async () => {
  const { replaceScheduled } = await renderReminders({ status: 'in_progress' });
  expect(replaceScheduled).toHaveBeenLastCalledWith('bookings', []);
});

test('a cancellation removes the reminder', async () => {
  const { api, replaceScheduled } = await renderReminders();
  api.handlers['GET /me/open-bookings'] = buildPage([]);
  await receiveEvent('booking.status', { bookingId: 'booking-1', status: 'canceled' });
  expect(replaceScheduled).toHaveBeenLastCalledWith('bookings', []);
});

test('a rider who turned reminders off has none', async () => {
  const { replaceScheduled } = await renderReminders({ notifiesReminders: false });
  expect(replaceScheduled).toHaveBeenLastCalledWith('bookings', []);
});
