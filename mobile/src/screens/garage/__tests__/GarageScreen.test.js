import { screen } from '@testing-library/react-native';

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

test('an overdue item opens the form with its type', async () => {
  const api = buildGarageApi({ healthItem: OVERDUE_OIL });
  const { destinations } = await renderScreen(GarageScreen, { api });
  await tap('Log');
  expect(destinations).toEqual([{ name: 'EntryForm', params: { bikeId: 'bike-1', type: 'oil' } }]);
});
