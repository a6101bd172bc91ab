import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import { describeRemaining, HEALTH_TONES, MAINTENANCE_ICONS } from '../../utils/maintenance';

/** The bike's most urgent item that is overdue or nearly due, and not yet booked. */
export default function DueBanner({ bike, openBookings }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookedTypes = openBookings
    .filter((booking) => booking.bikeId === bike.id)
    .flatMap((booking) => booking.maintenanceTypes);
  const item = bike.health.items.find(({ type }) => !bookedTypes.includes(type));
  if (item?.status !== 'overdue' && item?.status !== 'due_soon') return null;

  return (
    <Banner
      icon={MAINTENANCE_ICONS[item.type]}
      tone={HEALTH_TONES[item.status]}
      title={t(`health.${item.status}.${item.type}`)}
      message={describeRemaining(item)}
      action={{
        label: t('bookings.book'),
        onPress: () =>
          navigation.navigate('ServiceSearch', { bikeId: bike.id, maintenanceType: item.type }),
      }}
    />
  );
}
