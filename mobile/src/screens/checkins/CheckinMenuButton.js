import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteCheckin } from '../../api/checkins';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';

/** Edits or deletes a stored check-in. */
export default function CheckinMenuButton({ checkin }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteCheckin = useDeleteCheckin(checkin.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('checkins.deleteTitle'),
      message: t('checkins.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteCheckin.mutateAsync();
    navigation.goBack();
    showToast(t('checkins.deleted'));
  }

  const openMenu = useAction(async () => {
    const action = await chooseAction({
      title: t('checkins.title'),
      actions: [
        { value: 'edit', icon: 'pencil-outline', label: t('checkins.editTitle') },
        {
          value: 'delete',
          icon: 'trash-can-outline',
          label: t('checkins.delete'),
          isDestructive: true,
        },
      ],
    });
    if (action === 'edit') navigation.navigate('CheckinForm', { checkin });
    if (action === 'delete') await confirmDeletion();
  });

  return (
    <IconButton icon="dots-horizontal" label={t('common.moreOptions')} onPress={openMenu.run} />
  );
}
