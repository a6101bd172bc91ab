/** A test calls `deliver(message)` as the arrival of a push. */
export default function createPushGateway() {
  const listeners = new Set();
  return {
    register: jest.fn(() => () => {}),
    onMessage(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    deliver: (message) => listeners.forEach((listener) => listener(message)),
  };
}
