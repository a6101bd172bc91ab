import createSockets from '../../../test/adapters/sockets';
import connectToEvents from '../connectToEvents';
import { subscribeToEvent, useRealtimeStatus } from '../events';

function connect() {
  const sockets = createSockets();
  const onUnauthenticated = jest.fn();
  const options = { sockets, url: 'wss://api.test/events', token: 'token-1', onUnauthenticated };
  return { ...connectToEvents(options), opened: sockets.opened, onUnauthenticated };
}

/** Drops the latest socket, and returns the milliseconds until the next one opens. */
function measureRetryDelay(opened) {
  const startTime = Date.now();
  opened.at(-1).drop();
  jest.advanceTimersToNextTimer();
  return Date.now() - startTime;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(1));
afterEach(() => jest.restoreAllMocks());

test('the token goes in the first frame', () => {
  const [socket] = connect().opened;
  socket.accept();
  expect(socket.send.mock.calls).toEqual([['{"token":"token-1"}']]);
});

test('an event reaches the listeners of its name only', () => {
  const listener = jest.fn();
  subscribeToEvent('booking.status', listener);
  const [socket] = connect().opened;
  socket.accept();
  socket.emit('booking.status', { status: 'ready' });
  expect(listener.mock.calls).toEqual([[{ status: 'ready' }]]);
});

test('the status is live from the acceptance until the drop', () => {
  const [socket] = connect().opened;
  socket.accept();
  expect(useRealtimeStatus.getState().isLive).toBe(true);
  socket.drop();
  expect(useRealtimeStatus.getState().isLive).toBe(false);
});

test('the retry delay doubles up to 30 s', () => {
  const { opened } = connect();
  const delays = Array.from({ length: 7 }, () => measureRetryDelay(opened));
  expect(delays).toEqual([1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
});

test('an accepted socket resets the retry delay', () => {
  const { opened } = connect();
  measureRetryDelay(opened);
  opened.at(-1).accept();
  expect(measureRetryDelay(opened)).toBe(1000);
});

test('a socket that is not accepted within 15 s is replaced', () => {
  const { opened } = connect();
  jest.advanceTimersByTime(16_000);
  expect(opened.map((socket) => socket.close.mock.calls.length)).toEqual([1, 0]);
});

test('a socket is closed 60 s after its last frame', () => {
  const [socket] = connect().opened;
  socket.accept();
  jest.advanceTimersByTime(25_000);
  socket.emit('heartbeat');
  jest.advanceTimersByTime(59_999);
  expect(socket.close).not.toHaveBeenCalled();
  jest.advanceTimersByTime(1);
  expect(socket.close).toHaveBeenCalled();
});

test.each([
  [4401, 1],
  [1013, 0],
])('close code %i reports a refused token %i times', (closeCode, expectedCallCount) => {
  const { opened, onUnauthenticated } = connect();
  opened[0].drop(closeCode);
  expect(onUnauthenticated).toHaveBeenCalledTimes(expectedCallCount);
});

test('disconnect cancels a pending retry', () => {
  const { opened, disconnect } = connect();
  opened[0].drop();
  disconnect();
  jest.advanceTimersByTime(60_000);
  expect(opened).toHaveLength(1);
});
