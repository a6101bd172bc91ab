import { useConnection } from '../stores/connection';

/** Returns whether the device has a connection. A request can still fail while it does. */
export default function useIsOnline() {
  return useConnection((connection) => connection.isConnected);
}
