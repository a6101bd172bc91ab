import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useDeleteBike } from '../../api/bikes';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';

const DELETE = 'delete';

export default function BikeMenuButton({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteBike = useDeleteBike(bike.id);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('bike.deleteTitle', { model: bike.model }),
      message: t('bike.deleteMessage'),
      confirmLabel: t('bike.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteBike.mutateAsync();
    navigation.goBack();
    showToast(t('bike.deleted'));
  }

  const openMenu = useAction(async () => {
    const choice = await chooseAction({
      title: bike.model,
      actions: [
        { value: 'ReadingForm', icon: 'speedometer', label: t('maintenance.updateKm') },
        { value: 'BikeForm', icon: 'pencil-outline', label: t('bike.editTitle') },
        { value: DELETE, icon: 'trash-can-outline', label: t('bike.delete'), isDestructive: true },
      ],
    });
    if (choice === DELETE) await confirmDeletion();
    else if (choice) navigation.navigate(choice, { bikeId: bike.id });
  });

  return (
    <IconButton icon="dots-horizontal" label={t('common.moreOptions')} onPress={openMenu.run} />
  );
}
