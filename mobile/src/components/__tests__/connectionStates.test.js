import { screen } from '@testing-library/react-native';

import { buildGarageApi } from '../../../test/garageFixtures';
import { failToConnect, respondNever } from '../../../test/mockApi';
import { enqueueEntry, OFFLINE, setConnected } from '../../../test/offlineFixtures';
import renderScreen, { advanceTime, tap } from '../../../test/renderScreen';
import { useBikes } from '../../api/bikes';
import QueryView from '../QueryView';
import Screen from '../Screen';
import Text from '../Text';

function BikesScreen() {
  return (
    <Screen title="Bikes">
      <QueryView query={useBikes()}>{([bike]) => <Text>{bike.model}</Text>}</QueryView>
    </Screen>
  );
}

const renderBikes = (handler, adapters) =>
  renderScreen(BikesScreen, { api: { 'GET /bikes': handler, 'GET /ready': {} }, adapters });

test('the indicator follows the connection', async () => {
  const { adapters } = await renderBikes(respondNever, OFFLINE);
  expect(screen.getByText('No signal')).toBeOnTheScreen();
  await setConnected(adapters, true);
  expect(screen.queryByText('No signal')).toBeNull();
});

test('the indicator counts the queued items and opens Sync', async () => {
  const { destinations } = await renderBikes(respondNever, OFFLINE);
  await enqueueEntry();
  await tap('No signal · 1 record to send');
  expect(destinations).toEqual([{ name: 'Sync' }]);
});

test('offline, a query without cached data fails at once', async () => {
  await renderBikes(failToConnect, OFFLINE);
  await advanceTime(20);
  expect(screen.getByText('Could not load')).toBeOnTheScreen();
});

test('a failed query reloads by itself when the server is back', async () => {
  const { api } = await renderBikes(failToConnect);
  await screen.findByText('Could not load');
  Object.assign(api.handlers, buildGarageApi());
  await advanceTime(10_000);
  expect(await screen.findByText('CG 160')).toBeOnTheScreen();
});

test('a request says that it is slow after 5 seconds', async () => {
  await renderBikes(respondNever);
  await advanceTime(4900);
  expect(screen.queryByText(/Still trying/)).toBeNull();
  await advanceTime(100);
  expect(screen.getByText(/Still trying/)).toBeOnTheScreen();
});

test('a timeout offers a retry without a second wait', async () => {
  await renderBikes(() => Promise.reject({ code: 'ETIMEDOUT', message: 'timeout' }));
  await advanceTime(20);
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
