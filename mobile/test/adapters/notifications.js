/** A test calls `tap(target)` as the user's tap on a system notification. */
export default function createNotifications() {
  const tapListeners = new Set();
  return {
    display: jest.fn(async () => true),
    replaceScheduled: jest.fn(async () => {}),
    clearAll: jest.fn(async () => {}),
    onTap(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    tap: (target) => tapListeners.forEach((listener) => listener(target)),
  };
}
