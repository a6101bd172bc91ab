import { act, screen } from '@testing-library/react-native';

import { buildScan } from '../../../../test/identityFixtures';
import { respondNever, respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import { emitEvent } from '../../../realtime/events';
import ScanResultScreen from '../ScanResultScreen';

const BENEFIT_ROUTE = 'POST /scans/benefit';
const DISCOUNT_LABEL = 'Discount amount (optional)';
const BOOKING = {
  id: 'booking-1',
  code: '7K42QD',
  status: 'confirmed',
  serviceName: 'Oil change',
  slotStart: '2026-06-15T17:30:00Z',
  utcOffsetMin: -180,
};

const echoBenefit = ({ body }) => ({ id: 'use-1', discountBRL: body.discountBRL });

function renderResult(fields, handler = echoBenefit) {
  const params = { scan: buildScan(fields) };
  return renderScreen(ScanResultScreen, { params, api: { [BENEFIT_ROUTE]: handler } });
}

test('the result shows the rider and the plate', async () => {
  await renderResult();
  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
  expect(screen.getByText('ABC1D23')).toBeOnTheScreen();
});

test('applying sends the discount and confirms it', async () => {
  const { api } = await renderResult();
  await fillField(DISCOUNT_LABEL, '12,5');
  await tap('Apply benefit');
  expect(api.listBodies(BENEFIT_ROUTE)).toEqual([
    { scanToken: 'scan-token', discountBRL: '12.50' },
  ]);
  expect(screen.getByText(/Benefit applied · R\$\s12,50/)).toBeOnTheScreen();
});

test('tapping Apply twice makes one request', async () => {
  const { api } = await renderResult({}, respondNever);
  await tap('Apply benefit');
  await tap('Apply benefit');
  expect(api.listRequests(BENEFIT_ROUTE)).toHaveLength(1);
});

test('a refused benefit shows the reason and keeps the amount', async () => {
  await renderResult({}, respondWithError(409, 'benefit_used_today'));
  await fillField(DISCOUNT_LABEL, '10');
  await tap('Apply benefit');
  expect(screen.getByText(/already used the benefit here today/)).toBeOnTheScreen();
  expect(screen.getByLabelText(DISCOUNT_LABEL)).toHaveDisplayValue('10');
});

test.each([
  ['not_offered', /has not set a benefit/],
  ['not_subscriber', /is for subscribers/],
  ['used_today', /already used the benefit/],
  ['code_used', /code was already used/],
])('benefit status %s is explained in place of the form', async (benefitStatus, expectedText) => {
  await renderResult({ benefitStatus, benefitText: null });
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Apply benefit' })).toBeNull();
});

test('a booking opens in the queue', async () => {
  const { destinations } = await renderResult({ bookings: [BOOKING] });
  await tap(/Oil change/);
  expect(destinations).toEqual([{ name: 'QueueBooking', params: { bookingId: 'booking-1' } }]);
});

test('a booking follows its live status', async () => {
  await renderResult({ bookings: [BOOKING] });
  act(() => emitEvent('booking.status', { bookingId: 'booking-1', status: 'completed' }));
  expect(screen.getByText('Completed')).toBeOnTheScreen();
});
