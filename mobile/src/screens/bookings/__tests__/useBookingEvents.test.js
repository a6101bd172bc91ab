import { screen } from '@testing-library/react-native';

import { buildBooking, receiveEvent, withBookingEvents } from '../../../../test/bookingFixtures';
import { buildBike } from '../../../../test/garageFixtures';
import { buildPage } from '../../../../test/mockApi';
import renderScreen from '../../../../test/renderScreen';
import GarageScreen from '../../garage/GarageScreen';

test('a completion missed while disconnected updates the km of the bike', async () => {
  const { api } = await renderScreen(withBookingEvents(GarageScreen), {
    api: {
      'GET /bikes': buildPage([buildBike({ currentKm: 12_000 })]),
      'GET /me/open-bookings': buildPage([buildBooking({ status: 'ready' })]),
    },
  });
  await screen.findByText('Oil change');
  api.handlers['GET /bikes'] = buildPage([buildBike({ currentKm: 12_500 })]);
  api.handlers['GET /me/open-bookings'] = buildPage([]);
  await receiveEvent('connected');
  expect(await screen.findByText(/12.500/)).toBeOnTheScreen();
});
