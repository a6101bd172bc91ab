import { emitEvent, useRealtimeStatus } from './events';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const HANDSHAKE_TIMEOUT_MS = 15_000;
// The server sends a heartbeat after 25 s without an event.
const IDLE_TIMEOUT_MS = 60_000;
const MIN_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff. The jitter spreads the clients of a restarted worker over time. */
function computeRetryDelay(failureCount) {
  const ceiling = Math.min(MIN_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
  return (ceiling * (1 + Math.random())) / 2;
}

/**
 * Keeps one WebSocket open and emits its events, until the returned `disconnect` is called.
 * `reconnect` replaces the socket at once, and `retryLater` after the backoff delay.
 * `onUnauthenticated` runs when `token` is refused.
 */
export default function connectToEvents({ sockets, url, token, onUnauthenticated }) {
  let socket = null;
  // Either the timeout of the open socket or the delay before the next one.
  let timer = null;
  let failureCount = 0;

  function restartTimer(callback, delayMs) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect() {
    restartTimer(retryLater, HANDSHAKE_TIMEOUT_MS);
    socket = sockets.open(url, {
      onOpen: () => socket.send(JSON.stringify({ token })),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  function handleMessage(text) {
    const { name, payload } = JSON.parse(text);
    restartTimer(retryLater, IDLE_TIMEOUT_MS);
    if (name === 'connected') {
      failureCount = 0;
      useRealtimeStatus.setState({ isLive: true });
    }
    emitEvent(name, payload);
  }

  function handleClose(closeCode) {
    retryLater();
    if (closeCode === UNAUTHENTICATED_CLOSE_CODE) onUnauthenticated();
  }

  function retryLater() {
    disconnect();
    restartTimer(connect, computeRetryDelay(failureCount));
    failureCount += 1;
  }

  function disconnect() {
    clearTimeout(timer);
    socket?.close();
    socket = null;
    useRealtimeStatus.setState({ isLive: false });
  }

  function reconnect() {
    disconnect();
    failureCount = 0;
    connect();
  }

  connect();
  return { disconnect, reconnect, retryLater };
}
