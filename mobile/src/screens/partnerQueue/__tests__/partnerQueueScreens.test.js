import { screen } from '@testing-library/react-native';

import {
  buildBooking,
  OIL_CHANGE,
  receiveEvent,
  withBookingEvents,
} from '../../../../test/bookingFixtures';
import { respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import CompletionFormScreen from '../CompletionFormScreen';
import DeclineFormScreen from '../DeclineFormScreen';
import PartnerConsoleScreen from '../PartnerConsoleScreen';
import TimeBlockFormScreen from '../TimeBlockFormScreen';

const DAY_ROUTE = 'GET /queue/days/{date}';
const STATUS_ROUTE = 'POST /queue/bookings/{bookingId}/status';
const DECLINE_ROUTE = 'POST /queue/bookings/{bookingId}/decline';
const COMPLETE_ROUTE = 'POST /queue/bookings/{bookingId}/complete';
const SUMMARY = {
  partnerId: 'partner-1',
  partnerName: 'Ponto Morto',
  ratingAvg: null,
  ratingCount: 0,
  requestCount: 0,
  today: '2026-06-15',
  utcOffsetMin: -180,
  days: [
    { date: '2026-06-15', bookingCount: 1 },
    { date: '2026-06-16', bookingCount: 0 },
  ],
};

describe('the console', () => {
  function renderConsole(bookings, blocks = []) {
    return renderScreen(withBookingEvents(PartnerConsoleScreen), {
      api: {
        'GET /queue/summary': SUMMARY,
        [DAY_ROUTE]: { bookings, blocks },
        [STATUS_ROUTE]: buildBooking(),
      },
    });
  }

  test.each([
    ['requested', 'Confirm', 'confirmed'],
    ['confirmed', 'Start service', 'in_progress'],
    ['in_progress', 'Mark as ready', 'ready'],
  ])('moves a booking one step from %s', async (status, label, expectedStatus) => {
    const { api } = await renderConsole([buildBooking({ status, date: SUMMARY.today })]);
    await tap(label);
    expect(api.listBodies(STATUS_ROUTE)).toEqual([{ status: expectedStatus }]);
  });

  test('asks before starting a booking of a later day', async () => {
    const { api } = await renderConsole([buildBooking({ status: 'confirmed' })]);
    await tap('Start service');
    expect(api.listBodies(STATUS_ROUTE)).toEqual([]);
    await tap('Start now');
    expect(api.listBodies(STATUS_ROUTE)).toEqual([{ status: 'in_progress' }]);
  });

  test('lists a time block before a later booking', async () => {
    const block = {
      id: 'block-1',
      serviceName: 'Tyre change',
      startsAt: '2026-06-15T13:00:00Z',
      endsAt: '2026-06-15T14:00:00Z',
      utcOffsetMin: -180,
      note: '',
    };
    await renderConsole([buildBooking()], [block]);
    const [firstItem] = await screen.findAllByText(/^(Oil|Tyre) change$/);
    expect(firstItem).toHaveTextContent('Tyre change');
  });

  test('shows a new request when its event arrives', async () => {
    const { api } = await renderConsole([]);
    await screen.findByText('Nothing booked on this day');
    api.handlers[DAY_ROUTE] = { bookings: [buildBooking()], blocks: [] };
    await receiveEvent('booking.status', { bookingId: 'booking-1', status: 'requested' });
    expect(await screen.findByText('Oil change')).toBeOnTheScreen();
  });

  test('offers no no-show before the slot', async () => {
    await renderConsole([buildBooking({ status: 'confirmed' })]);
    await screen.findByText('Start service');
    expect(screen.queryByRole('button', { name: 'No-show' })).toBeNull();
  });

  test('records a no-show after a confirmation', async () => {
    const times = { slotStart: '2026-06-15T11:45:00Z', noShowDeadline: '2026-06-15T12:15:00Z' };
    const { api } = await renderConsole([buildBooking({ status: 'confirmed', ...times })]);
    await tap('No-show');
    await tap('Record no-show');
    expect(api.listBodies(STATUS_ROUTE)).toEqual([{ status: 'no_show' }]);
  });

  test('loads the day chosen in the schedule', async () => {
    const { api } = await renderConsole([]);
    await tap('Schedule', 'tab');
    await tap('Tomorrow', 'radio');
    expect(api.listRequests(DAY_ROUTE).at(-1).url).toBe('/queue/days/2026-06-16');
  });

  test('hides the queue from a user who is no longer staff', async () => {
    const { api } = await renderConsole([buildBooking()]);
    await screen.findByText('Oil change');
    api.handlers['GET /queue/summary'] = respondWithError(403, 'forbidden');
    await receiveEvent('connected');
    expect(screen.queryByText('Oil change')).toBeNull();
  });
});

describe('the decline form', () => {
  const options = { params: { booking: buildBooking() }, api: { [DECLINE_ROUTE]: buildBooking() } };

  test('requires a reason', async () => {
    const { api } = await renderScreen(DeclineFormScreen, options);
    await tap('Decline request');
    expect(screen.getByRole('alert')).toBeOnTheScreen();
    expect(api.listBodies(DECLINE_ROUTE)).toEqual([]);
  });

  test('sends a common reason', async () => {
    const { api } = await renderScreen(DeclineFormScreen, options);
    await tap('Fully booked', 'radio');
    await tap('Decline request');
    expect(api.listBodies(DECLINE_ROUTE)).toEqual([{ reason: 'Fully booked' }]);
  });
});

describe('the completion form', () => {
  const refuseKm = respondWithError(422, 'km_lower_than_entry', { date: '2026-06-01', km: 13_000 });

  async function submitCompletion(kmText, handler = buildBooking()) {
    const { api } = await renderScreen(CompletionFormScreen, {
      params: { booking: buildBooking({ status: 'ready' }) },
      api: { [COMPLETE_ROUTE]: handler },
    });
    await fillField('Km on the odometer', kmText);
    await tap('Complete');
    return api;
  }

  test('sends the booked price and the typed km', async () => {
    const api = await submitCompletion('12.500');
    expect(api.listBodies(COMPLETE_ROUTE)).toEqual([{ finalPriceBRL: '120.00', km: 12_500 }]);
  });

  test('completes without the entry after a km conflict', async () => {
    const api = await submitCompletion('12.500', refuseKm);
    api.handlers[COMPLETE_ROUTE] = buildBooking();
    await tap('Complete without an entry');
    expect(api.listBodies(COMPLETE_ROUTE).at(-1)).toMatchObject({ writesEntry: false });
  });

  test('asks about a km with an extra digit', async () => {
    const api = await submitCompletion('125.000');
    expect(screen.getByRole('heading', { name: /125\.000/ })).toBeOnTheScreen();
    expect(api.listBodies(COMPLETE_ROUTE)).toEqual([]);
  });
});

describe('the time block form', () => {
  function renderForm() {
    return renderScreen(TimeBlockFormScreen, {
      params: { date: '2026-06-16' },
      api: {
        'GET /queue/summary': SUMMARY,
        'GET /me/partner': { services: [{ ...OIL_CHANGE, durationMin: 45 }] },
        'POST /queue/blocks': {},
      },
    });
  }

  test('blocks the duration of the chosen service', async () => {
    const { api } = await renderForm();
    await tap('Oil change', 'radio');
    await fillField('Start', '930');
    await tap('Block');
    expect(api.listBodies('POST /queue/blocks')).toMatchObject([
      { date: '2026-06-16', startTime: '09:30', durationMin: 45, serviceId: OIL_CHANGE.id },
    ]);
  });

  test('refuses an impossible time', async () => {
    await renderForm();
    await fillField('Start', '2560');
    await tap('Block');
    expect(screen.getByText('Use a time such as 14:30')).toBeOnTheScreen();
  });
});
