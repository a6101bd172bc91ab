import { screen } from '@testing-library/react-native';

import { buildCosts } from '../../../../test/costFixtures';
import { buildGarageApi } from '../../../../test/garageFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import CostsScreen from '../CostsScreen';

function renderCosts(fields) {
  const api = { ...buildGarageApi(), 'GET /bikes/{bikeId}/costs': buildCosts(fields) };
  return renderScreen(CostsScreen, { api, params: { bikeId: 'bike-1' } });
}

test.each(['R$ 0,39', 'R$ 0,20', 'R$ 0,05', 'R$ 0,14'])('the split shows %s', async (amount) => {
  await renderCosts();
  expect(await screen.findByText(amount)).toBeOnTheScreen();
});

test('a missing component replaces the total with its reason', async () => {
  await renderCosts({ perKmBRL: null, fuel: { perKmBRL: null, missing: 'full_tanks' } });
  expect(await screen.findByText('Some data is missing')).toBeOnTheScreen();
  expect(screen.getByText('Log two full tanks in a row.')).toBeOnTheScreen();
});

test('the chart starts on the current month', async () => {
  await renderCosts();
  expect(await screen.findByRole('radio', { name: /149,00/ })).toBeChecked();
});

test('the arrow selects the previous month', async () => {
  await renderCosts();
  await tap('Previous month');
  expect(screen.getByText(/^Spent in may\/2026/i)).toBeOnTheScreen();
});

test('a bar selects its month', async () => {
  await renderCosts();
  await tap(/95,00/, 'radio');
  expect(screen.getByText(/^Spent in may\/2026/i)).toBeOnTheScreen();
});

test('a year without spending has no chart', async () => {
  await renderCosts({ spendingBRL: '0.00' });
  expect(await screen.findByText('No spending in 12 months')).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio')).toEqual([]);
});
