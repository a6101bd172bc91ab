import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import useAdapters from '../hooks/useAdapters';
import { readQrSeed, writeQrSeed } from '../stores/qrSeed';
import { useSession } from '../stores/session';

export const QR_SEED_KEY = ['qrSeed'];

const RENEWAL_INTERVAL_MS = 60 * 60 * 1000;
// The persisted query cache is not encrypted; the seed is kept in the secure store instead.
const MEMORY_ONLY = { isPersisted: false };

async function renewQrSeed(secureStore, userId) {
  /** @type {import('./schema').QrSeedPublic} */
  const { serverTime, ...fields } = await sendRequest('POST /me/qr-seed');
  const qrSeed = { ...fields, userId, clockOffsetMs: Date.parse(serverTime) - Date.now() };
  if (useSession.getState().userId === userId) await writeQrSeed(secureStore, qrSeed);
  return qrSeed;
}

/** The query that fetches the seed, which restarts its 24 hours of offline use. */
export function useQrSeedRenewal(options) {
  const { secureStore } = useAdapters();
  const userId = useSession((session) => session.userId);
  return useQuery({
    queryKey: [...QR_SEED_KEY, 'renewed'],
    queryFn: () => renewQrSeed(secureStore, userId),
    enabled: Boolean(userId),
    staleTime: RENEWAL_INTERVAL_MS,
    meta: MEMORY_ONLY,
    ...options,
  });
}

/** `data` is the seed that the device last fetched, or null. */
export function useStoredQrSeed() {
  const { secureStore } = useAdapters();
  const userId = useSession((session) => session.userId);
  return useQuery({
    queryKey: [...QR_SEED_KEY, 'stored'],
    queryFn: () => readQrSeed(secureStore, userId),
    networkMode: 'always',
    meta: MEMORY_ONLY,
  });
}
