import AsyncStorage from '@react-native-async-storage/async-storage';
import { act } from '@testing-library/react-native';

import { buildEntry, PDF_FILE } from '../../../test/garageFixtures';
import { failToConnect, respondNever, respondWithError } from '../../../test/mockApi';
import {
  buildEntryRequest,
  buildQueueApi,
  closeApp,
  CREATE_ENTRY,
  dropResponse,
  enqueueEntry,
  listQueuedItems,
  LOCAL_FILES,
  OFFLINE,
  setConnected,
  switchUser,
  UPLOAD,
} from '../../../test/offlineFixtures';
import { advanceTime, renderApp, USER_ID } from '../../../test/renderScreen';
import { useQueueStore } from '../queueStore';
import { computeRetryDelay } from '../UploadQueue';

const KM_CONFLICT = respondWithError(422, 'km_lower_than_entry', { date: '2026-01-10' });

function startApp(handlers, adapters) {
  return renderApp({ api: buildQueueApi(handlers), adapters, children: null });
}

/** Queues an entry with two PDFs and a photo while offline, and starts the app again online. */
async function restartWithQueuedEntry(handlers, overrides) {
  const { adapters } = await startApp({}, OFFLINE);
  await enqueueEntry({ files: LOCAL_FILES });
  await closeApp();
  return startApp(handlers, { fileStore: { ...adapters.fileStore, ...overrides } });
}

function listUploadedIds({ uploads }) {
  return uploads.createFilePart.mock.calls.map(([file]) => file.id);
}

test('an entry saved offline is sent once after a restart, with its files', async () => {
  const { api } = await restartWithQueuedEntry();
  await advanceTime(60_000);
  expect(api.listBodies(CREATE_ENTRY)).toMatchObject([
    { id: 'entry-1', attachmentIds: ['file-1', 'file-2', 'file-3'] },
  ]);
  expect(listQueuedItems()).toEqual([]);
});

test('an entry saved offline is sent when the connection returns', async () => {
  const { api, adapters } = await startApp({}, OFFLINE);
  await enqueueEntry();
  await setConnected(adapters, true);
  expect(api.listRequests(CREATE_ENTRY)).toHaveLength(1);
});

test.each([
  [1, ['file-1', 'file-1', 'file-2', 'file-3']],
  [2, ['file-1', 'file-2', 'file-2', 'file-3']],
  [3, ['file-1', 'file-2', 'file-3', 'file-3']],
])('a dropped response to upload %i repeats only that upload', async (callNumber, expected) => {
  const { adapters } = await restartWithQueuedEntry({
    [UPLOAD]: dropResponse(callNumber, PDF_FILE),
  });
  await advanceTime(2000);
  expect(listUploadedIds(adapters)).toEqual(expected);
});

test('a dropped response to the entry repeats the request with the same id', async () => {
  const { api } = await restartWithQueuedEntry({ [CREATE_ENTRY]: dropResponse(1, buildEntry()) });
  await advanceTime(60_000);
  expect(api.listBodies(CREATE_ENTRY).map(({ id }) => id)).toEqual(['entry-1', 'entry-1']);
});

test('an upload that times out at a proxy is retried', async () => {
  const upload = jest.fn(() => PDF_FILE).mockRejectedValueOnce({ response: { status: 408 } });
  const { api } = await restartWithQueuedEntry({ [UPLOAD]: upload });
  await advanceTime(2000);
  expect(api.listRequests(CREATE_ENTRY)).toHaveLength(1);
});

test('a restart resumes after the last confirmed file', async () => {
  const first = await restartWithQueuedEntry({
    [UPLOAD]: jest.fn(failToConnect).mockResolvedValueOnce(PDF_FILE),
  });
  await closeApp();
  const { adapters } = await startApp({}, { fileStore: first.adapters.fileStore });
  expect(listUploadedIds(adapters)).toEqual(['file-2', 'file-3']);
});

test('an entry survives a 401 and is sent after the next sign-in', async () => {
  const { api } = await restartWithQueuedEntry({
    [UPLOAD]: respondWithError(401, 'unauthenticated'),
  });
  api.handlers[UPLOAD] = PDF_FILE;
  await switchUser(USER_ID);
  expect(api.listRequests(CREATE_ENTRY)).toHaveLength(1);
});

test('a second user neither sees nor sends the entry', async () => {
  const { api, adapters } = await startApp({}, OFFLINE);
  await enqueueEntry();
  await switchUser('user-2');
  await setConnected(adapters, true);
  await advanceTime(60_000);
  expect(listQueuedItems()).toEqual([]);
  expect(api.listRequests(CREATE_ENTRY)).toEqual([]);
});

test('a change of user during an upload stops the remaining requests', async () => {
  const respondSlowly = () => new Promise((resolve) => setTimeout(resolve, 1000, PDF_FILE));
  const { api } = await restartWithQueuedEntry({ [UPLOAD]: respondSlowly });
  await switchUser('user-2');
  await advanceTime(60_000);
  expect(api.listRequests(UPLOAD)).toHaveLength(1);
});

test('a rejected item keeps its reason and does not block the next one', async () => {
  const handler = ({ body }) => (body.id === 'entry-1' ? KM_CONFLICT() : buildEntry());
  const { adapters } = await startApp({ [CREATE_ENTRY]: handler }, OFFLINE);
  await enqueueEntry();
  await enqueueEntry({ id: 'entry-2' });
  await setConnected(adapters, true);
  expect(listQueuedItems()).toMatchObject([
    { id: 'entry-1', error: { code: 'km_lower_than_entry' } },
  ]);
});

test('a rejection while the form waits leaves nothing in the queue', async () => {
  await startApp({ [CREATE_ENTRY]: KM_CONFLICT });
  const { queue } = useQueueStore.getState();
  await act(() =>
    expect(queue.enqueue(buildEntryRequest())).rejects.toMatchObject({ status: 422 }),
  );
  expect(listQueuedItems()).toEqual([]);
});

test('a slow server releases the form after 8 seconds', async () => {
  await startApp({ [CREATE_ENTRY]: respondNever });
  const result = useQueueStore.getState().queue.enqueue(buildEntryRequest());
  await advanceTime(8000);
  expect(await result).toEqual({ isSent: false });
});

test('uploads that expired on the server are sent again', async () => {
  const createEntry = jest
    .fn(() => buildEntry())
    .mockImplementationOnce(failToConnect)
    .mockImplementationOnce(respondWithError(422, 'media_unavailable'));
  const { api } = await restartWithQueuedEntry({ [CREATE_ENTRY]: createEntry });
  await advanceTime(60_000);
  expect(api.listRequests(UPLOAD)).toHaveLength(6);
  expect(listQueuedItems()).toEqual([]);
});

test('a file that is gone from the device rejects the item with its name', async () => {
  await restartWithQueuedEntry({}, { findFile: async () => null });
  expect(listQueuedItems()[0].error).toEqual({
    code: 'file_missing',
    params: { name: 'nota-1.pdf' },
  });
});

test('the files of a sent item are deleted at the next start', async () => {
  const { fileStore } = (await restartWithQueuedEntry()).adapters;
  await closeApp();
  await startApp({}, { fileStore });
  expect(fileStore.countFiles()).toBe(0);
});

test.each(['{"version":1,"item":{"id":7}}', '{"version":2}', 'not JSON'])(
  'the stored value %s does not affect a valid item',
  async (text) => {
    await AsyncStorage.setItem(`queue:${USER_ID}:other`, text);
    const { api } = await restartWithQueuedEntry();
    expect(api.listRequests(CREATE_ENTRY)).toHaveLength(1);
  },
);

test('a filesField that does not end in "Ids" takes one id', async () => {
  const { api } = await startApp();
  await enqueueEntry({ files: [LOCAL_FILES[2]], filesField: 'photoId' });
  expect(api.listBodies(CREATE_ENTRY)).toMatchObject([{ photoId: 'file-3' }]);
});

test.each([
  [1, 2000],
  [2, 4000],
  [50, 300_000],
])('the delay after %i failures is up to 25%% below %i ms', (failureCount, maxDelayMs) => {
  const delayMs = computeRetryDelay(failureCount);
  expect(delayMs).toBeGreaterThanOrEqual(maxDelayMs * 0.75);
  expect(delayMs).toBeLessThanOrEqual(maxDelayMs);
});
