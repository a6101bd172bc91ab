import { screen } from '@testing-library/react-native';

import { buildBooking } from '../../../../test/bookingFixtures';
import { buildGarageApi, OVERDUE_OIL } from '../../../../test/garageFixtures';
import { buildPage, failToConnect } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import GarageScreen from '../GarageScreen';

test('a skeleton shows while the bikes load', async () => {
  await renderScreen(GarageScreen);
  expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
});

test('the empty garage leads to the bike form', async () => {
  const { destinations } = await renderScreen(GarageScreen, {
    api: { 'GET /bikes': buildPage([]) },
  });
  await tap('Add motorcycle');
  expect(destinations).toEqual([{ name: 'BikeForm' }]);
});

test('a failed load can be retried', async () => {
  const { api } = await renderScreen(GarageScreen, { api: { 'GET /bikes': failToConnect } });
  await screen.findByText('Could not load');
  Object.assign(api.handlers, buildGarageApi());
  await tap('Try again');
  expect(await screen.findByText('CG 160')).toBeOnTheScreen();
});

test('a card shows the score and the FIPE value', async () => {
  await renderScreen(GarageScreen, { api: buildGarageApi() });
  expect(await screen.findByLabelText('Health: 100 of 100')).toBeOnTheScreen();
  expect(screen.getByText('R$ 19.602')).toBeOnTheScreen();
});

test('the model year 32000 shows as 0 km', async () => {
  await renderScreen(GarageScreen, { api: buildGarageApi({ year: 32000 }) });
  expect(await screen.findByText('Honda · 0 km')).toBeOnTheScreen();
});

test('an overdue item leads to the workshops that offer it', async () => {
  const api = buildGarageApi({ healthItem: OVERDUE_OIL });
  const { destinations } = await renderScreen(GarageScreen, { api });
  await tap('Book');
  expect(destinations).toEqual([
    { name: 'ServiceSearch', params: { bikeId: 'bike-1', maintenanceType: 'oil' } },
  ]);
});

test('an open booking leads to its detail', async () => {
  const api = { ...buildGarageApi(), 'GET /me/open-bookings': buildPage([buildBooking()]) };
  const { destinations } = await renderScreen(GarageScreen, { api });
  await tap(/Oil change/);
  expect(destinations).toEqual([{ name: 'BookingDetail', params: { bookingId: 'booking-1' } }]);
});

test('an overdue item that is already booked has no banner', async () => {
  const api = {
    ...buildGarageApi({ healthItem: OVERDUE_OIL }),
    'GET /me/open-bookings': buildPage([buildBooking()]),
  };
  await renderScreen(GarageScreen, { api });
  await screen.findByText('Oil change');
  expect(screen.queryByRole('button', { name: 'Book' })).toBeNull();
});
