import { screen } from '@testing-library/react-native';

import {
  autofillCode,
  buildProfile,
  CODE_DELIVERY,
  PHONE_ONLY_PROFILE,
} from '../../../../test/accountFixtures';
import { respondWithError } from '../../../../test/mockApi';
import {
  enqueueEntry,
  listStoredQueueKeys,
  LOCAL_FILES,
  setConnected,
} from '../../../../test/offlineFixtures';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import { useSession } from '../../../stores/session';
import DataExportScreen from '../DataExportScreen';
import DeleteAccountScreen from '../DeleteAccountScreen';
import EmailFormScreen from '../EmailFormScreen';
import PasswordFormScreen from '../PasswordFormScreen';
import PhoneFormScreen from '../PhoneFormScreen';
import ProfileFormScreen from '../ProfileFormScreen';

const WRONG_PASSWORD = respondWithError(403, 'wrong_password');

function renderAccountScreen(ScreenComponent, handlers) {
  const api = {
    'GET /me': buildProfile(),
    'POST /me/identity-code': CODE_DELIVERY,
    'POST /me/identity-check': null,
    'DELETE /me': null,
    ...handlers,
  };
  return renderScreen(ScreenComponent, { api });
}

async function changePassword(handler) {
  const result = await renderAccountScreen(PasswordFormScreen, { 'PUT /me/password': handler });
  await fillField('Current password', 'correct horse');
  await fillField('New password', 'battery staple');
  await tap('Save');
  return result;
}

async function startDeletion(handlers) {
  const result = await renderAccountScreen(DeleteAccountScreen, handlers);
  await fillField('Current password', 'correct horse');
  await tap('Delete my account');
  return result;
}

test('the profile form saves the name with the current city', async () => {
  const { api } = await renderAccountScreen(ProfileFormScreen, { 'PATCH /me': buildProfile() });
  await fillField('Name', 'New Name');
  await tap('Save');
  expect(api.listBodies('PATCH /me')).toEqual([{ name: 'New Name', cityCode: 3550308 }]);
});

test('a password change returns to the previous screen', async () => {
  const { destinations } = await changePassword(null);
  expect(destinations).toEqual([PREVIOUS_SCREEN]);
});

test('a wrong current password is reported', async () => {
  await changePassword(WRONG_PASSWORD);
  expect(await screen.findByText('Wrong password')).toBeOnTheScreen();
});

test('a phone is added after the password and its code', async () => {
  const { api } = await renderAccountScreen(PhoneFormScreen, {
    'POST /me/phone-code': CODE_DELIVERY,
    'PUT /me/phone': buildProfile({ phone: '+5511987654321' }),
  });
  await fillField('Current password', 'correct horse');
  await tap('Continue');
  await fillField('Mobile number with area code', '11987654321');
  await tap('Send code');
  await autofillCode();
  expect(api.listBodies('PUT /me/phone')).toEqual([{ phone: '+5511987654321', code: '123456' }]);
});

test('a phone-only account adds an e-mail with a new password', async () => {
  const { api } = await renderAccountScreen(EmailFormScreen, {
    'GET /me': PHONE_ONLY_PROFILE,
    'POST /me/email-code': CODE_DELIVERY,
    'PUT /me/email': buildProfile(),
  });
  await tap('Send code');
  await autofillCode('111111');
  await fillField('E-mail', 'rider@example.com');
  await tap('Send code');
  await autofillCode('222222');
  await fillField('New password', 'battery staple');
  await tap('Confirm');
  expect(api.listBodies('PUT /me/email')).toEqual([
    { email: 'rider@example.com', code: '222222', password: 'battery staple' },
  ]);
});

test('the export is shared as a ZIP file', async () => {
  const { adapters } = await renderAccountScreen(DataExportScreen);
  await tap('Download and share');
  expect(adapters.sharing.shareFile).toHaveBeenCalledWith({
    uri: 'file:///cache/guidao.zip',
    mimeType: 'application/zip',
  });
});

test('a failed export is reported', async () => {
  const { adapters } = await renderAccountScreen(DataExportScreen);
  adapters.sharing.downloadFile.mockRejectedValue(new Error('No space left on device'));
  await tap('Download and share');
  expect(await screen.findByText(/The download failed/)).toBeOnTheScreen();
});

test('a confirmed deletion ends the session', async () => {
  await startDeletion();
  await tap('Delete forever');
  expect(useSession.getState()).toMatchObject({ token: null, isExpired: false });
});

test('a confirmed deletion deletes the unsent item and its files', async () => {
  const { adapters } = await startDeletion();
  await setConnected(adapters, false);
  await enqueueEntry({ files: LOCAL_FILES });
  await setConnected(adapters, true);
  await tap('Delete forever');
  expect(await listStoredQueueKeys()).toEqual([]);
  expect(adapters.fileStore.countFiles()).toBe(0);
});

test('a canceled deletion sends nothing', async () => {
  const { api } = await startDeletion();
  await tap('Cancel');
  expect(api.listRequests('DELETE /me')).toEqual([]);
});

test('a deletion with a wrong password keeps the session', async () => {
  await startDeletion({ 'DELETE /me': WRONG_PASSWORD });
  await tap('Delete forever');
  await screen.findByText('Wrong password');
  expect(useSession.getState().token).toBe('token-1');
});

test('a phone-only account is deleted with a fresh code', async () => {
  const { api } = await renderAccountScreen(DeleteAccountScreen, { 'GET /me': PHONE_ONLY_PROFILE });
  await tap('Send code');
  await autofillCode();
  await tap('Delete my account');
  await tap('Delete forever');
  expect(api.listBodies('DELETE /me')).toEqual([{ code: '123456' }]);
});
