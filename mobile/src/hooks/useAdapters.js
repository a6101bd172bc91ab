import { createContext, use } from 'react';

export const AdaptersContext = createContext(null);

/** Returns the device capabilities that the entry point passed to App. */
export default function useAdapters() {
  return use(AdaptersContext);
}
