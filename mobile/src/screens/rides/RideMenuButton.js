import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useCancelRide } from '../../api/rides';
import IconButton from '../../components/IconButton';
import useAction from '../../hooks/useAction';
import { chooseAction, confirmAction, showToast } from '../../stores/overlays';

/** The admin's actions on an upcoming ride. */
export default function RideMenuButton({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const cancelRide = useCancelRide(ride.id);

  async function confirmCancellation() {
    const isConfirmed = await confirmAction({
      title: t('rides.cancelTitle'),
      message: t('rides.cancelMessage'),
      confirmLabel: t('rides.cancel'),
      cancelLabel: t('rides.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelRide.mutateAsync();
    navigation.goBack();
    showToast(t('rides.canceled'));
  }

  const openMenu = useAction(async () => {
    const action = await chooseAction({
      title: ride.title,
      actions: [
        { value: 'edit', icon: 'pencil-outline', label: t('rides.edit') },
        { value: 'cancel', icon: 'calendar-remove', label: t('rides.cancel'), isDestructive: true },
      ],
    });
    if (action === 'edit') navigation.navigate('RideForm', { clubId: ride.clubId, ride });
    if (action === 'cancel') await confirmCancellation();
  });

  return <IconButton icon="dots-vertical" label={t('common.moreOptions')} onPress={openMenu.run} />;
}
