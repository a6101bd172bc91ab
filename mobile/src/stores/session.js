import { z } from 'zod';
import { create } from 'zustand';

const STORAGE_KEY = 'session';
const STORAGE_VERSION = 1;
const storedSessionSchema = z.object({
  version: z.literal(STORAGE_VERSION),
  token: z.string(),
  userId: z.string(),
  issuedAt: z.number().catch(() => Date.now()),
});

/**
 * `issuedAt` is when the token arrived, in epoch ms.
 * `isExpired` is true when the server, not the user, ended the last session.
 */
export const useSession = create(() => ({
  token: null,
  userId: null,
  issuedAt: 0,
  isExpired: false,
}));

export function startSession({ token, user }) {
  useSession.setState({ token, userId: user.id, issuedAt: Date.now(), isExpired: false });
}

/** Does nothing if the session of previousToken has ended meanwhile. */
export function replaceToken(previousToken, token) {
  if (useSession.getState().token !== previousToken) return;
  useSession.setState({ token, issuedAt: Date.now() });
}

export function endSession({ isExpired = false } = {}) {
  useSession.setState({ token: null, userId: null, isExpired });
}

export async function restoreSession(secureStore) {
  try {
    const stored = JSON.parse(await secureStore.getItem(STORAGE_KEY));
    const { token, userId, issuedAt } = storedSessionSchema.parse(stored);
    useSession.setState({ token, userId, issuedAt, isExpired: false });
  } catch {
    // Nothing is stored, or it cannot be decrypted, as after an Android reinstall.
    endSession();
  }
}

/** Writes each later change of the session to secureStore. Returns the unsubscribe function. */
export function persistSession(secureStore) {
  return useSession.subscribe(({ token, userId, issuedAt }, previous) => {
    if (token === previous.token) return;
    const stored = JSON.stringify({ version: STORAGE_VERSION, token, userId, issuedAt });
    const write = token
      ? secureStore.setItem(STORAGE_KEY, stored)
      : secureStore.removeItem(STORAGE_KEY);
    // After a failed write the session still lasts until the app closes.
    write.catch(() => {});
  });
}
