import { z } from 'zod';

const STORAGE_KEY = 'qrSeed';

const storedSeedSchema = z.object({
  userId: z.string(),
  seed: z.string(),
  validUntil: z.string(),
  /** Server time minus device time, when the seed was fetched. */
  clockOffsetMs: z.number(),
  rider: z.object({ name: z.string(), level: z.number(), isSubscriber: z.boolean() }),
});

/** Resolves to null when nothing readable is stored for userId. */
export async function readQrSeed(secureStore, userId) {
  try {
    const stored = storedSeedSchema.parse(JSON.parse(await secureStore.getItem(STORAGE_KEY)));
    return stored.userId === userId ? stored : null;
  } catch {
    return null;
  }
}

/** After a failed write the seed still lasts until the app closes. */
export function writeQrSeed(secureStore, qrSeed) {
  return secureStore.setItem(STORAGE_KEY, JSON.stringify(qrSeed)).catch(() => {});
}

/** After a failed removal, readQrSeed still withholds the seed from other users. */
export function removeQrSeed(secureStore) {
  return secureStore.removeItem(STORAGE_KEY).catch(() => {});
}
