import { useTranslation } from 'react-i18next';

import { useQueueStore } from './queueStore';
import useAction from '../hooks/useAction';
import { confirmAction, showToast } from '../stores/overlays';

/** Returns a function that asks, deletes the queue item `itemId`, and calls onDiscarded(). */
export default function useDiscardItem(itemId, onDiscarded) {
  const { t } = useTranslation();
  const queue = useQueueStore((state) => state.queue);
  return useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('offline.discardTitle'),
      message: t('offline.discardMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const isDiscarded = await queue.discard(itemId);
    onDiscarded?.();
    if (isDiscarded) showToast(t('offline.discarded'));
    else showToast(t('offline.alreadySent'), 'warning');
  }).run;
}
