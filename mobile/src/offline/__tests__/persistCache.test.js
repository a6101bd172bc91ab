import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildEntry, buildQuote } from '../../../test/garageFixtures';
import { buildPage, failToConnect, respondNever, respondWithError } from '../../../test/mockApi';
import { buildQueueApi, closeApp, switchUser } from '../../../test/offlineFixtures';
import renderScreen, { advanceTime, renderApp, tap, USER_ID } from '../../../test/renderScreen';
import createQueryClient from '../../api/createQueryClient';
import BikeDetailScreen from '../../screens/bikeDetail/BikeDetailScreen';
import persistCache, { MAX_CACHE_LENGTH } from '../persistCache';

const CACHE_KEY = `cache:${USER_ID}`;
const WORKING_API = buildQueueApi({
  'GET /bikes/{bikeId}/maintenance': buildPage([buildEntry()]),
  'GET /fipe/quotes': { items: [buildQuote('2026-06', '19602.00')], projection: null },
});
const STOPPED_API = Object.fromEntries(
  Object.keys(WORKING_API).map((route) => [route, failToConnect]),
);

const renderBike = (api) =>
  renderScreen(BikeDetailScreen, { api: { ...api }, params: { bikeId: 'bike-1' } });

async function visitBikeAndClose(api) {
  await renderBike(api);
  await tap('Maintenance', 'tab');
  await closeApp();
  jest.setSystemTime(Date.now() + 30 * 24 * 60 * 60 * 1000);
}

async function listRestoredKeys(fillCache) {
  const [writer, reader] = [createQueryClient(), createQueryClient()];
  await persistCache(writer, USER_ID).restoration;
  await fillCache(writer);
  await jest.advanceTimersByTimeAsync(3000);
  await persistCache(reader, USER_ID).restoration;
  return reader
    .getQueryCache()
    .getAll()
    .map((query) => query.queryKey[0]);
}

test('with the server stopped, the last FIPE value shows with its month', async () => {
  await visitBikeAndClose(WORKING_API);
  await renderBike(STOPPED_API);
  expect(await screen.findByText(/19\.602/)).toBeOnTheScreen();
  expect(screen.getByText(/Jun\/2026/)).toBeOnTheScreen();
});

test('entries survive a second start with the server stopped', async () => {
  await visitBikeAndClose(WORKING_API);
  await visitBikeAndClose(STOPPED_API);
  await renderBike(STOPPED_API);
  await tap('Maintenance', 'tab');
  expect(await screen.findByText('01/03/2026 · 11.000 km')).toBeOnTheScreen();
});

test('a second user does not see the cache of the first', async () => {
  const { api } = await renderApp({ api: { ...WORKING_API } });
  await screen.findByText(/CG 160/);
  api.handlers['GET /bikes'] = respondNever;
  await switchUser('user-2');
  await advanceTime(2000);
  expect(screen.queryByText(/CG 160/)).toBeNull();
  expect(await AsyncStorage.getItem(CACHE_KEY)).toBeNull();
});

test('a 401 deletes the downloaded files', async () => {
  const { adapters } = await renderApp({
    api: { 'GET /bikes': respondWithError(401, 'unauthenticated') },
  });
  await advanceTime(20);
  expect(adapters.fileStore.deleteCachedFiles).toHaveBeenCalled();
});

test.each(['not JSON', '{"buster":"1","timestamp":1,"clientState":{"queries":[7]}}'])(
  'the stored cache %s is ignored',
  async (text) => {
    await AsyncStorage.setItem(CACHE_KEY, text);
    await renderBike(WORKING_API);
    expect(await screen.findByText('CG 160')).toBeOnTheScreen();
  },
);

test('a query with isPersisted false is not stored', async () => {
  const keys = await listRestoredKeys(async (client) => {
    await client.fetchQuery({ queryKey: ['public'], queryFn: () => 1 });
    await client.fetchQuery({
      queryKey: ['secret'],
      queryFn: () => 2,
      meta: { isPersisted: false },
    });
  });
  expect(keys).toEqual(['public']);
});

test('a cache over the size limit drops its oldest query', async () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.6);
  const keys = await listRestoredKeys((client) => {
    client.setQueryData(['older'], data, { updatedAt: 1 });
    client.setQueryData(['newer'], data, { updatedAt: 2 });
  });
  expect(keys).toEqual(['newer']);
});
