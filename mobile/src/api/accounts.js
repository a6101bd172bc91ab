import { useQuery } from '@tanstack/react-query';

import { sendRequest } from './client';
import { startSession } from '../stores/session';

/** @param {import('./schema').Registration} body */
export async function signUp(body) {
  startSession(await sendRequest('POST /auth/register', { body }));
}

/** @param {import('./schema').Credentials} body */
export async function signIn(body) {
  startSession(await sendRequest('POST /auth/login', { body }));
}

/** `data` is a {@link import('./schema').UserPublic}. */
export function useProfile() {
  return useQuery({ queryKey: ['me'], queryFn: () => sendRequest('GET /me') });
}
