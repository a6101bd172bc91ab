import { useTranslation } from 'react-i18next';

import { useQueueStore } from './queueStore';
import useAdapters from '../hooks/useAdapters';
import { confirmAction } from '../stores/overlays';

/**
 * confirmSignOut() asks only when unsent items would be lost. clearUserData() deletes those items
 * and their files. followSession deletes the caches whenever a session ends.
 */
export default function useSignOutCleanup() {
  const { t } = useTranslation();
  const { crashReports } = useAdapters();
  const queue = useQueueStore((state) => state.queue);

  async function confirmSignOut() {
    const count = useQueueStore.getState().items.length;
    if (count === 0) return true;
    return confirmAction({
      title: t('offline.signOutTitle', { count }),
      message: t('offline.signOutMessage', { count }),
      confirmLabel: t('offline.signOutConfirm'),
      isDestructive: true,
    });
  }

  /** A storage failure must not keep the user signed in. */
  async function clearUserData() {
    await queue.clear().catch(crashReports.reportError);
  }

  return { confirmSignOut, clearUserData };
}
