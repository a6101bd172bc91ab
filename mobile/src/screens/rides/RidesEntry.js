import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { formatRideStart } from './rideTimes';
import { useClubRides } from '../../api/rides';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';

function describeNextRide(t, rides) {
  if (!rides) return t('rides.entryHint');
  if (rides.length === 0) return t('rides.emptyTitle');
  return `${formatRideStart(rides[0])} · ${rides[0].title}`;
}

/** The club's link to its rides, which names the next one. */
export default function RidesEntry({ clubId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card>
      <ListRow
        icon="road-variant"
        title={t('rides.title')}
        subtitle={describeNextRide(t, useClubRides(clubId).data)}
        onPress={() => navigation.navigate('Rides', { clubId })}
      />
    </Card>
  );
}
