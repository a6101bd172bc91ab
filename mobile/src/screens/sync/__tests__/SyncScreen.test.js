import { screen } from '@testing-library/react-native';

import { buildEntry, PDF_FILE } from '../../../../test/garageFixtures';
import { failToConnect, respondNever, respondWithError } from '../../../../test/mockApi';
import {
  buildQueueApi,
  CREATE_ENTRY,
  enqueueEntry,
  LOCAL_FILES,
  OFFLINE,
  setConnected,
  UPLOAD,
} from '../../../../test/offlineFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import SyncScreen from '../SyncScreen';

async function renderWithItem(handlers, fields) {
  const result = await renderScreen(SyncScreen, {
    api: buildQueueApi(handlers),
    adapters: OFFLINE,
  });
  await enqueueEntry(fields);
  return result;
}

async function renderWithRejectedItem() {
  const conflict = respondWithError(422, 'km_lower_than_entry', { date: '2026-01-10' });
  const result = await renderWithItem({ [CREATE_ENTRY]: conflict });
  await setConnected(result.adapters, true);
  return result;
}

test('a waiting item names its bike, date and km', async () => {
  await renderWithItem();
  expect(await screen.findByText('CG 160 · 01/03/2026 · 11.000 km')).toBeOnTheScreen();
});

test('a fuel fill is not titled as an odometer reading', async () => {
  await renderWithItem(
    {},
    { kind: 'reading', body: { date: '2026-03-01', km: 11000, litres: '8.5' } },
  );
  expect(await screen.findByText('Fill-up')).toBeOnTheScreen();
});

test('each file shows its own progress', async () => {
  const upload = jest.fn(respondNever).mockResolvedValueOnce(PDF_FILE);
  const { adapters } = await renderWithItem({ [UPLOAD]: upload }, { files: LOCAL_FILES });
  await setConnected(adapters, true);
  const statuses = screen.getAllByText(/^(Sent|\d+%|Queued)$/).map(({ props }) => props.children);
  expect(statuses).toEqual(['Sent', '0%', 'Queued']);
});

test('a rejected item shows the reason', async () => {
  await renderWithRejectedItem();
  expect(await screen.findByText('Km lower than the entry on 10/01/2026')).toBeOnTheScreen();
});

test('Fix opens the form with the item', async () => {
  const { destinations } = await renderWithRejectedItem();
  await tap('Fix');
  expect(destinations).toMatchObject([
    { name: 'EntryForm', params: { bikeId: 'bike-1', queuedItem: { id: 'entry-1' } } },
  ]);
});

test('Send now retries a rejected item', async () => {
  const { api } = await renderWithRejectedItem();
  api.handlers[CREATE_ENTRY] = buildEntry();
  await tap('Send now');
  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Send now without a connection says so', async () => {
  await renderWithItem({ [CREATE_ENTRY]: failToConnect });
  await tap('Send now');
  expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
});

test('a discarded item is never sent', async () => {
  const { api, adapters } = await renderWithItem();
  for (const name of ['Discard record', 'Discard']) await tap(name);
  await setConnected(adapters, true);
  expect(api.listRequests(CREATE_ENTRY)).toEqual([]);
});
