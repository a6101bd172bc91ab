import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { buildProfile, PHONE_ONLY_PROFILE } from '../../../../test/accountFixtures';
import { failToConnect, respondNever } from '../../../../test/mockApi';
import {
  enqueueEntry,
  listQueuedItems,
  listStoredQueueKeys,
  LOCAL_FILES,
  OFFLINE,
} from '../../../../test/offlineFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import SettingsScreen from '../SettingsScreen';

function renderSettings(handlers) {
  return renderScreen(SettingsScreen, { api: { 'GET /me': buildProfile(), ...handlers } });
}

async function startSignOutWithQueuedEntry() {
  const result = await renderScreen(SettingsScreen, { adapters: OFFLINE });
  await enqueueEntry({ files: LOCAL_FILES });
  await tap('Sign out');
  await screen.findByText('Sign out with 1 unsent record?');
  return result;
}

test('a phone-only account has no password to change', async () => {
  await renderSettings({ 'GET /me': PHONE_ONLY_PROFILE });
  await screen.findByText('(11) 98765-4321');
  expect(screen.queryByText('Change password')).toBeNull();
});

test('a notification switch sends only its preference', async () => {
  const { api } = await renderSettings({ 'PATCH /me': buildProfile({ notifiesClubs: false }) });
  await tap('Clubs', 'switch');
  expect(api.listBodies('PATCH /me')).toEqual([{ notifiesClubs: false }]);
});

test('a notification switch moves before the response', async () => {
  await renderSettings({ 'PATCH /me': respondNever });
  await tap('Clubs', 'switch');
  expect(screen.getByRole('switch', { name: 'Clubs' })).not.toBeChecked();
});

test('a notification switch moves back after a failure', async () => {
  await renderSettings({ 'PATCH /me': failToConnect });
  await tap('Clubs', 'switch');
  await screen.findByText(/No connection\. Check/);
  expect(screen.getByRole('switch', { name: 'Clubs' })).toBeChecked();
});

test('a chosen language applies at once', async () => {
  await renderSettings();
  await tap('Português', 'radio');
  expect(await screen.findByText('Ajustes')).toBeOnTheScreen();
});

test('a chosen theme is stored', async () => {
  await renderSettings();
  await tap('Dark', 'radio');
  expect(JSON.parse(await AsyncStorage.getItem('preferences')).state.theme).toBe('dark');
});

test('sign-out works without a connection', async () => {
  const { adapters } = await renderSettings({
    'GET /me': failToConnect,
    'POST /auth/logout': failToConnect,
  });
  await tap('Sign out');
  expect(await adapters.secureStore.getItem('session')).toBeNull();
});

test('a canceled sign-out keeps the unsent item', async () => {
  await startSignOutWithQueuedEntry();
  await tap('Cancel');
  expect(listQueuedItems()).toHaveLength(1);
});

test('a confirmed sign-out deletes the unsent item and its files', async () => {
  const { adapters } = await startSignOutWithQueuedEntry();
  await tap('Sign out and delete');
  expect(await listStoredQueueKeys()).toEqual([]);
  expect(adapters.fileStore.countFiles()).toBe(0);
});
