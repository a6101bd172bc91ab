import { screen } from '@testing-library/react-native';

import { BOOKING_PARTNER, buildBooking, OIL_CHANGE } from '../../../../test/bookingFixtures';
import { buildBike } from '../../../../test/garageFixtures';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import BookingFormScreen from '../BookingFormScreen';

const SLOTS_ROUTE = 'GET /services/{serviceId}/slots';
const FULL_SERVICE = {
  ...OIL_CHANGE,
  id: 'service-2',
  name: 'Full service',
  maintenanceTypes: ['oil', 'revision'],
};

function buildCalendar(todaySlots, tomorrowSlots = []) {
  return {
    utcOffsetMin: -180,
    cancelCutoffMin: 120,
    days: [
      { date: '2026-06-15', slots: todaySlots.map((time) => `2026-06-15T${time}:00Z`) },
      { date: '2026-06-16', slots: tomorrowSlots.map((time) => `2026-06-16T${time}:00Z`) },
    ],
  };
}

function renderForm(handlers, adapters) {
  return renderScreen(BookingFormScreen, {
    adapters,
    params: { partnerId: 'partner-1', bikeId: 'bike-2', maintenanceType: 'oil' },
    api: {
      'GET /bikes': buildPage([buildBike(), buildBike({ id: 'bike-2', model: 'PCX' })]),
      'GET /partners/{partnerId}': { ...BOOKING_PARTNER, services: [FULL_SERVICE, OIL_CHANGE] },
      [SLOTS_ROUTE]: buildCalendar(['13:00', '17:00'], ['18:00']),
      'POST /bookings': buildBooking(),
      ...handlers,
    },
  });
}

test('a due item preselects its bike and the most specific service', async () => {
  const { api } = await renderForm();
  await tap('14:00', 'radio');
  await tap('Book · Today, 14:00');
  expect(api.listBodies('POST /bookings')).toMatchObject([
    { bikeId: 'bike-2', serviceId: OIL_CHANGE.id, slotStart: '2026-06-15T17:00:00Z' },
  ]);
});

test('a booking leads to its detail', async () => {
  const { destinations } = await renderForm();
  await tap('14:00', 'radio');
  await tap(/^Book/);
  expect(destinations).toEqual([{ name: 'BookingDetail', params: { bookingId: 'booking-1' } }]);
});

test('a taken slot refreshes the slots and keeps the bike and day', async () => {
  const { api } = await renderForm({ 'POST /bookings': respondWithError(409, 'slot_taken') });
  await tap('Tomorrow', 'radio');
  await tap('15:00', 'radio');
  api.handlers[SLOTS_ROUTE] = buildCalendar(['13:00'], ['19:00']);
  await tap(/^Book/);

  expect(screen.getByText('Slot taken')).toBeOnTheScreen();
  expect(await screen.findByRole('radio', { name: '16:00' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: '15:00' })).toBeNull();
  expect(screen.getByRole('radio', { name: 'PCX' })).toBeChecked();
});

test('a retry after a lost response sends the same request', async () => {
  const { api } = await renderForm({ 'POST /bookings': failToConnect });
  await tap('14:00', 'radio');
  await tap(/^Book/);
  await tap(/^Book/);
  const [firstBody, secondBody] = api.listBodies('POST /bookings');
  expect(secondBody).toEqual({ ...firstBody, id: expect.any(String) });
  expect(secondBody.id).toBe(firstBody.id);
});

test.each([
  ['the chosen slot has no warning', '2026-06-15T17:00:00Z', 0],
  ['an earlier request has a warning', '2026-06-15T13:00:00Z', 1],
])('a response with %s', async (_name, slotStart, warningCount) => {
  await renderForm({ 'POST /bookings': buildBooking({ bikeId: 'bike-2', slotStart }) });
  await tap('14:00', 'radio');
  await tap(/^Book/);
  expect(screen.queryAllByText(/had already been sent/)).toHaveLength(warningCount);
});

test('changing the service clears the slot', async () => {
  await renderForm();
  await tap('14:00', 'radio');
  await tap(/Change/);
  await tap(/Full service/, 'radio');
  await tap('Book');
  expect(await screen.findByText('Choose a time')).toBeOnTheScreen();
});

test('a slot inside the cancellation cutoff shows a warning', async () => {
  await renderForm();
  await tap('10:00', 'radio');
  expect(screen.getByText(/not be able to cancel/)).toBeOnTheScreen();
});

test('the first day with an open slot is preselected', async () => {
  await renderForm({ [SLOTS_ROUTE]: buildCalendar([], ['18:00']) });
  expect(await screen.findByRole('radio', { name: 'Tomorrow' })).toBeChecked();
});

test('a full calendar says so', async () => {
  await renderForm({ [SLOTS_ROUTE]: buildCalendar([]) });
  expect(await screen.findByText('No open slot in the next 30 days')).toBeOnTheScreen();
});

test('offline, the form says that booking needs a connection', async () => {
  await renderForm({}, { network: { isConnected: false } });
  expect(await screen.findByText('Booking needs an internet connection.')).toBeOnTheScreen();
});

test('an empty garage leads to the bike form', async () => {
  const { destinations } = await renderForm({ 'GET /bikes': buildPage([]) });
  await tap('Add motorcycle');
  expect(destinations).toEqual([{ name: 'BikeForm' }]);
});
