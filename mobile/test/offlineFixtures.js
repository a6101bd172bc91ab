import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { buildEntry, buildGarageApi, PDF_FILE } from './garageFixtures';
import { buildPage, failToConnect } from './mockApi';
import { advanceTime } from './renderScreen';
import { useQueueStore } from '../src/offline/queueStore';
import { startSession } from '../src/stores/session';

export const UPLOAD = 'POST /media';
export const CREATE_ENTRY = 'POST /bikes/{bikeId}/maintenance';
export const UPDATE_ENTRY = 'PATCH /maintenance/{entryId}';
export const OFFLINE = { network: { isConnected: false } };

export const LOCAL_FILES = [
  { id: 'file-1', kind: 'pdf', name: 'nota-1.pdf', uri: 'file:///cache/1.pdf' },
  { id: 'file-2', kind: 'pdf', name: 'nota-2.pdf', uri: 'file:///cache/2.pdf' },
  { id: 'file-3', kind: 'image', name: 'foto.jpg', uri: 'file:///cache/3.jpg' },
];

export function buildEntryRequest(fields) {
  const { id, bikeId, attachments, createdAt, updatedAt, ...body } = buildEntry();
  return {
    kind: 'entry',
    id,
    route: CREATE_ENTRY,
    path: { bikeId },
    body,
    filesField: 'attachmentIds',
    editRoute: { name: 'EntryForm', params: { bikeId } },
    ...fields,
  };
}

export function buildQueueApi(handlers) {
  return {
    ...buildGarageApi(),
    'GET /bikes/{bikeId}/maintenance': buildPage([]),
    'GET /bikes/{bikeId}/maintenance/totals': { entryCount: 0, costBRL: '0.00' },
    'GET /bikes/{bikeId}/readings': buildPage([]),
    [UPLOAD]: PDF_FILE,
    [CREATE_ENTRY]: buildEntry(),
    [UPDATE_ENTRY]: buildEntry(),
    ...handlers,
  };
}

/** Returns a handler whose call number `callNumber` gets no response. */
export function dropResponse(callNumber, response) {
  let callCount = 0;
  return () => {
    callCount += 1;
    return callCount === callNumber ? failToConnect() : response;
  };
}

export const listQueuedItems = () => useQueueStore.getState().items;

export async function listStoredQueueKeys() {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue:'));
}

export function enqueueEntry(fields) {
  return act(() => useQueueStore.getState().queue.enqueue(buildEntryRequest(fields)));
}

export async function setConnected(adapters, isConnected) {
  await act(async () => adapters.network.setConnected(isConnected));
  await advanceTime(20);
}

export async function switchUser(userId) {
  await act(async () => startSession({ token: `token-of-${userId}`, user: { id: userId } }));
  await advanceTime(20);
}

/** Waits for the throttled write of the cache, and unmounts the app. */
export async function closeApp() {
  await advanceTime(2000);
  screen.unmount();
}
