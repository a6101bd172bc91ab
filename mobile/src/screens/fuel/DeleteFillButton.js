import { useTranslation } from 'react-i18next';

import { useDeleteFill } from '../../api/fuel';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import useDiscardItem from '../../offline/useDiscardItem';
import { confirmAction, showToast } from '../../stores/overlays';

/** Deletes a stored `fill`, or discards a queued one, and then calls onDeleted(). */
export default function DeleteFillButton({ fill, onDeleted }) {
  const { t } = useTranslation();
  const deleteFill = useDeleteFill(fill.id);
  const discardItem = useDiscardItem(fill.id, onDeleted);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('fuel.deleteTitle'),
      message: t('fuel.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFill.mutateAsync();
    onDeleted();
    showToast(t('fuel.deleted'));
  });
  return (
    <IconButton
      icon="trash-can-outline"
      label={t(fill.queuedItem ? 'offline.discard' : 'fuel.delete')}
      onPress={fill.queuedItem ? discardItem : confirmDeletion.run}
    />
  );
}
