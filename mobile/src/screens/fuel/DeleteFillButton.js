import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteFill } from '../../api/fuel';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { confirmAction, showToast } from '../../stores/overlays';

export default function DeleteFillButton({ fillId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteFill = useDeleteFill(fillId);
  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('fuel.deleteTitle'),
      message: t('fuel.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteFill.mutateAsync();
    navigation.goBack();
    showToast(t('fuel.deleted'));
  });
  return (
    <IconButton icon="trash-can-outline" label={t('fuel.delete')} onPress={confirmDeletion.run} />
  );
}
