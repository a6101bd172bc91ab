import { useTranslation } from 'react-i18next';

import { useBlockUser } from '../../api/moderation';
import { confirmAction, showToast } from '../../stores/overlays';

/** Returns confirmBlock({ id, name }), which resolves to whether that rider was blocked. */
export default function useConfirmBlock() {
  const { t } = useTranslation();
  const blockUser = useBlockUser();
  return async function confirmBlock({ id, name }) {
    const isConfirmed = await confirmAction({
      title: t('moderation.block.title', { name }),
      message: t('moderation.block.message'),
      confirmLabel: t('moderation.block.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    await blockUser.mutateAsync(id);
    showToast(t('moderation.block.done', { name }));
    return true;
  };
}
