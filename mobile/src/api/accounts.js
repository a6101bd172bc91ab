import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { buildApiUrl, buildAuthHeaders, sendRequest } from './client';
import i18n from '../i18n';

const PROFILE_KEY = ['me'];

/** `data` is a {@link import('./schema').UserPublic}. */
export function useProfile() {
  return useQuery({ queryKey: PROFILE_KEY, queryFn: () => sendRequest('GET /me') });
}

function useProfileMutation(route) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (body) => sendRequest(route, { body }),
    // Changes run in order, so that an older profile never replaces a newer one.
    scope: { id: 'profile' },
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_KEY, profile),
  });
}

/** Takes a {@link import('./schema').ProfileUpdate}. */
export function useUpdateProfile() {
  return useProfileMutation('PATCH /me');
}

/** Takes a {@link import('./schema').VerifiedPhone}. */
export function useSetPhone() {
  return useProfileMutation('PUT /me/phone');
}

/** Takes a {@link import('./schema').VerifiedEmail}. */
export function useSetEmail() {
  return useProfileMutation('PUT /me/email');
}

export function sendPhoneChangeCode(phone) {
  return sendRequest('POST /me/phone-code', { body: { phone, language: i18n.language } });
}

export function sendEmailChangeCode(email) {
  return sendRequest('POST /me/email-code', { body: { email, language: i18n.language } });
}

export function sendIdentityCode() {
  return sendRequest('POST /me/identity-code', { body: { language: i18n.language } });
}

/** @param {import('./schema').IdentityProof} body */
export function confirmIdentity(body) {
  return sendRequest('POST /me/identity-check', { body });
}

/** @param {import('./schema').PasswordChange} body */
export function changePassword(body) {
  return sendRequest('PUT /me/password', { body });
}

/** @param {import('./schema').IdentityProof} body */
export function deleteAccount(body) {
  return sendRequest('DELETE /me', { body });
}

/** Returns the local URI of a ZIP archive of the user's data. */
export function downloadDataExport(sharing) {
  const url = buildApiUrl('/me/export');
  return sharing.downloadFile({ url, headers: buildAuthHeaders(), name: 'guidao.zip' });
}

/** page is "privacy" or "terms". */
export function buildLegalUrl(page) {
  return buildApiUrl(`/legal/${page}?language=${i18n.language}`);
}
