import { create } from 'zustand';

const listenersByName = new Map();

/** `isLive` is true while the WebSocket is authenticated. */
export const useRealtimeStatus = create(() => ({ isLive: false }));

/** Calls listener(payload) for each event called `name`. Returns the unsubscribe function. */
export function subscribeToEvent(name, listener) {
  if (!listenersByName.has(name)) listenersByName.set(name, new Set());
  const listeners = listenersByName.get(name);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}

export function emitEvent(name, payload = {}) {
  listenersByName.get(name)?.forEach((listener) => listener(payload));
}
