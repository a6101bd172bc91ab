import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Banner from '../../components/Banner';
import { describeRemaining, HEALTH_TONES, MAINTENANCE_ICONS } from '../../utils/maintenance';

/** The bike's most urgent item, if it is overdue or nearly due. */
export default function DueBanner({ bike }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [item] = bike.health.items;
  if (item.status !== 'overdue' && item.status !== 'due_soon') return null;

  return (
    <Banner
      icon={MAINTENANCE_ICONS[item.type]}
      tone={HEALTH_TONES[item.status]}
      title={t(`health.${item.status}.${item.type}`)}
      message={describeRemaining(item)}
      action={{
        label: t('garage.log'),
        onPress: () => navigation.navigate('EntryForm', { bikeId: bike.id, type: item.type }),
      }}
    />
  );
}
