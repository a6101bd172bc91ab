import persistCache from './persistCache';
import UploadQueue from './UploadQueue';
import { useSession } from '../stores/session';

function openUserData(userId, adapters, queryClient) {
  const { reportError } = adapters.crashReports;
  const cache = persistCache(queryClient, userId);
  const queue = new UploadQueue(userId, adapters, queryClient);
  return {
    loading: Promise.all([cache.restoration.catch(reportError), queue.open()]),
    close() {
      cache.stop();
      queue.close();
    },
    eraseCache() {
      queryClient.clear();
      cache.erase().catch(reportError);
      adapters.fileStore.deleteCachedFiles().catch(reportError);
    },
  };
}

/**
 * Keeps the cache and the upload queue of the signed-in user open, and those of nobody else.
 * Returns `{ loading, stop() }`; `loading` resolves when the current user's data is in memory.
 */
export default function followSession(adapters, queryClient) {
  const openFor = (userId) => (userId ? openUserData(userId, adapters, queryClient) : null);
  let userData = openFor(useSession.getState().userId);

  const unsubscribe = useSession.subscribe(({ userId }, previous) => {
    if (userId === previous.userId) return;
    userData?.close();
    userData?.eraseCache();
    userData = openFor(userId);
  });

  function stop() {
    unsubscribe();
    userData?.close();
  }

  return { loading: userData?.loading, stop };
}
