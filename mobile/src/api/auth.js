import { buildAuthHeaders, sendRequest } from './client';
import i18n from '../i18n';
import { endSession, replaceToken, startSession, useSession } from '../stores/session';

/** @param {import('./schema').Registration} body */
export async function signUp(body) {
  startSession(await sendRequest('POST /auth/register', { body }));
}

/** @param {import('./schema').Credentials} body */
export async function signIn(body) {
  startSession(await sendRequest('POST /auth/login', { body }));
}

/** @returns {Promise<import('./schema').CodeDelivery>} */
export function sendSignInCode(phone) {
  return sendRequest('POST /auth/phone-code', { body: { phone, language: i18n.language } });
}

/** @param {import('./schema').PhoneSignIn} body */
export async function signInByPhone(body) {
  startSession(await sendRequest('POST /auth/verify', { body }));
}

/** @returns {Promise<import('./schema').CodeDelivery>} */
export function sendPasswordResetCode(email) {
  return sendRequest('POST /auth/password-reset-code', {
    body: { email, language: i18n.language },
  });
}

/** @param {import('./schema').PasswordReset} body */
export async function resetPassword(body) {
  startSession(await sendRequest('POST /auth/password-reset', { body }));
}

export async function renewSession() {
  const previousToken = useSession.getState().token;
  const { token } = await sendRequest('POST /auth/renew');
  replaceToken(previousToken, token);
}

/** Ends the session at once. If the server is unreachable, its session row expires unused. */
export function signOut() {
  const headers = buildAuthHeaders();
  endSession();
  sendRequest('POST /auth/logout', { headers }).catch(() => {});
}
