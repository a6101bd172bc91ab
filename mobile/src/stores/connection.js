import { create } from 'zustand';

/** `isConnected` comes from the device; `isServerReachable` from the latest request. */
export const useConnection = create(() => ({ isConnected: true, isServerReachable: true }));
