import socketPushGateway from '@guidao/mobile/adapters/pushGateway';

const listeners = new Set();

/** Every delivered message, oldest first. Playwright reads it. */
globalThis.deliveredPushes = [];

/** Fires a local push. From the debugger: firePush({ title, body, screen, screenParams }). */
globalThis.firePush = (message) => {
  globalThis.deliveredPushes.push(message);
  listeners.forEach((listener) => listener(message));
};

socketPushGateway.onMessage(globalThis.firePush);

/** Delivers local pushes as well as the server's. */
export default {
  register: socketPushGateway.register,
  onMessage(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
