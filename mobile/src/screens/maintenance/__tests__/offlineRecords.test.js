import { screen } from '@testing-library/react-native';

import { buildEntry, READING } from '../../../../test/garageFixtures';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import {
  buildEntryRequest,
  buildQueueApi,
  CREATE_ENTRY,
  enqueueEntry,
  listQueuedItems,
  OFFLINE,
  setConnected,
  UPDATE_ENTRY,
} from '../../../../test/offlineFixtures';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import BikeDetailScreen from '../../bikeDetail/BikeDetailScreen';
import EntryFormScreen from '../EntryFormScreen';
import ReadingFormScreen from '../ReadingFormScreen';

const LIST_ENTRIES = 'GET /bikes/{bikeId}/maintenance';
const CREATE_READING = 'POST /bikes/{bikeId}/readings';
const CONFLICT = { code: 'km_lower_than_entry', params: { date: '2026-01-10' } };

function renderForBike(ScreenComponent, { handlers, adapters, ...params }) {
  const api = buildQueueApi(handlers);
  return renderScreen(ScreenComponent, { api, adapters, params: { bikeId: 'bike-1', ...params } });
}

describe('forms', () => {
  const queuedItem = buildEntryRequest({ files: [] });

  test('an entry saved offline says that it is on the phone', async () => {
    await renderForBike(EntryFormScreen, { adapters: OFFLINE, type: 'oil' });
    await tap('Save');
    expect(await screen.findByText(/^Saved on your phone/)).toBeOnTheScreen();
  });

  test('a reading saved offline is sent when the connection returns', async () => {
    const handlers = { [CREATE_READING]: READING };
    const { api, adapters } = await renderForBike(ReadingFormScreen, {
      handlers,
      adapters: OFFLINE,
    });
    await fillField('Km on the odometer', '12.500');
    await tap('Save');
    await setConnected(adapters, true);
    expect(api.listBodies(CREATE_READING)).toMatchObject([{ km: 12_500 }]);
  });

  test('an edit of a queued entry also updates a copy that the server may have', async () => {
    const { api } = await renderForBike(EntryFormScreen, { queuedItem });
    await fillField('Cost', '120');
    await tap('Save');
    expect(api.listRequests(UPDATE_ENTRY)).toMatchObject([
      { url: '/maintenance/entry-1', body: { costBRL: '120.00' } },
    ]);
  });

  test('a refused edit leaves the earlier version in the queue', async () => {
    const handlers = { [CREATE_ENTRY]: failToConnect };
    const { api } = await renderForBike(EntryFormScreen, { handlers, queuedItem });
    await enqueueEntry();
    api.handlers[CREATE_ENTRY] = respondWithError(422, CONFLICT.code, CONFLICT.params);
    await fillField('Odometer', '10');
    await tap('Save');
    expect(listQueuedItems()).toMatchObject([{ body: { km: 11_000 } }]);
  });

  test('a rejected entry opens with the reason', async () => {
    await renderForBike(EntryFormScreen, { queuedItem: { ...queuedItem, error: CONFLICT } });
    expect(await screen.findByText('Km lower than the entry on 10/01/2026')).toBeOnTheScreen();
  });

  test('a full disk keeps the form open with a message', async () => {
    const fileStore = { saveFile: () => Promise.reject(new Error('No space left on device')) };
    const pickers = {
      pickPhotos: async () => [{ kind: 'image', uri: 'file:///a', name: 'a.jpg' }],
    };
    await renderForBike(EntryFormScreen, { adapters: { fileStore, pickers }, type: 'oil' });
    for (const name of ['Attach', /Choose from the gallery/, 'Save']) await tap(name);
    expect(await screen.findByText(/^Could not save on your phone/)).toBeOnTheScreen();
  });
});

describe('bike detail', () => {
  const renderTimeline = (handlers) =>
    renderForBike(BikeDetailScreen, { handlers, adapters: OFFLINE, tab: 'maintenance' });

  test('a queued entry is marked, even when the list could not load', async () => {
    await renderTimeline({ [LIST_ENTRIES]: failToConnect });
    await enqueueEntry();
    expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
  });

  test('an entry that is both stored and queued shows once', async () => {
    await renderTimeline({ [LIST_ENTRIES]: buildPage([buildEntry()]) });
    await screen.findByText('01/03/2026 · 11.000 km');
    await enqueueEntry();
    expect(screen.getAllByText('01/03/2026 · 11.000 km')).toHaveLength(1);
  });

  test('the header shows the km of a queued entry', async () => {
    await renderTimeline();
    await enqueueEntry({ body: { ...buildEntryRequest().body, km: 12_400 } });
    expect(await screen.findByText('Honda · 2021 · 12.400 km')).toBeOnTheScreen();
  });

  test('an entry that a workshop wrote is marked as verified', async () => {
    await renderTimeline({ [LIST_ENTRIES]: buildPage([buildEntry({ isVerified: true })]) });
    expect(await screen.findByText('Verified by the workshop')).toBeOnTheScreen();
  });

  test('Book searches for workshops that offer the health item', async () => {
    const { destinations } = await renderForBike(BikeDetailScreen, {});
    for (const name of [/Oil/, /Book/]) await tap(name);
    expect(destinations).toEqual([
      { name: 'ServiceSearch', params: { bikeId: 'bike-1', maintenanceType: 'oil' } },
    ]);
  });
});
