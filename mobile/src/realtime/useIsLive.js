import { useRealtimeStatus } from './events';

/** Returns whether server events are arriving. */
export default function useIsLive() {
  return useRealtimeStatus((status) => status.isLive);
}
