import { useEffect, useEffectEvent } from 'react';

import { subscribeToEvent } from './events';

/**
 * Calls handler(payload) for each server event called `name`. Events are not replayed, so refetch
 * on "connected", which fires on every connection, including each return to the foreground.
 */
export default function useRealtimeEvent(name, handler) {
  const handleEvent = useEffectEvent(handler);
  useEffect(() => subscribeToEvent(name, (payload) => handleEvent(payload)), [name]);
}
