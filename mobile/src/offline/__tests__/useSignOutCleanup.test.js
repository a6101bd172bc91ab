import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { enqueueEntry, listQueuedItems, LOCAL_FILES, OFFLINE } from '../../../test/offlineFixtures';
import { renderApp, tap } from '../../../test/renderScreen';
import Button from '../../components/Button';
import useSignOutCleanup from '../useSignOutCleanup';

function SignOutButton() {
  const { confirmSignOut, clearUserData } = useSignOutCleanup();
  return <Button label="Leave" onPress={async () => (await confirmSignOut()) && clearUserData()} />;
}

const renderButton = () => renderApp({ adapters: OFFLINE, children: <SignOutButton /> });

test('an empty queue needs no confirmation', async () => {
  const { adapters } = await renderButton();
  await tap('Leave');
  expect(adapters.fileStore.deleteCachedFiles).toHaveBeenCalled();
});

test('a canceled sign-out keeps the unsent item', async () => {
  await renderButton();
  await enqueueEntry();
  await tap('Leave');
  await screen.findByText('Sign out with 1 unsent record?');
  await tap('Cancel');
  expect(listQueuedItems()).toHaveLength(1);
});

test('a confirmed sign-out deletes the item and its files', async () => {
  const { adapters } = await renderButton();
  await enqueueEntry({ files: LOCAL_FILES });
  for (const name of ['Leave', 'Sign out and delete']) await tap(name);
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('queue:'))).toEqual([]);
  expect(adapters.fileStore.countFiles()).toBe(0);
});
