import { screen } from '@testing-library/react-native';

import { buildBooking } from '../../../../test/bookingFixtures';
import { buildBike, buildEntry } from '../../../../test/garageFixtures';
import { buildPage } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import HistoryScreen from '../HistoryScreen';

const ITEMS = [
  {
    id: 'entry-2',
    date: '2026-06-15',
    booking: buildBooking({ status: 'completed' }),
    entry: buildEntry({ id: 'entry-2', isVerified: true }),
  },
  { id: 'entry-1', date: '2026-03-01', booking: null, entry: buildEntry({ type: 'tyres' }) },
];

function renderHistory(items = ITEMS) {
  return renderScreen(HistoryScreen, {
    api: {
      'GET /bikes': buildPage([buildBike(), buildBike({ id: 'bike-2', model: 'PCX' })]),
      'GET /history': ({ query }) => buildPage(query.bikeId === 'bike-2' ? [] : items),
      'GET /history/totals': { serviceCount: 2, costBRL: '1179.80', yearCostBRL: '179.80' },
    },
  });
}

test('the totals show above the list', async () => {
  await renderHistory();
  expect(await screen.findByText('R$ 1.179,80')).toBeOnTheScreen();
});

test('a verified service opens its booking', async () => {
  const { destinations } = await renderHistory();
  await tap(/Verified by the workshop/);
  expect(destinations).toEqual([{ name: 'BookingDetail', params: { bookingId: 'booking-1' } }]);
});

test('an entry of the rider opens its detail', async () => {
  const { destinations } = await renderHistory();
  await tap(/Tyres/);
  expect(destinations).toEqual([
    { name: 'EntryDetail', params: { bikeId: 'bike-1', entryId: 'entry-1' } },
  ]);
});

test('a bike without services shows the empty state', async () => {
  await renderHistory();
  await tap('PCX', 'radio');
  expect(await screen.findByText('No services yet')).toBeOnTheScreen();
});
