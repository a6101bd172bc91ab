import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import DateTile from './DateTile';
import { formatRideStart } from './rideTimes';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Row from '../../components/Row';
import { formatRouteDistance } from '../trips/routeText';

export default function RideCard({ ride }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card onPress={() => navigation.navigate('RideDetail', { rideId: ride.id })}>
      <ListRow
        leading={<DateTile ride={ride} />}
        title={ride.title}
        subtitle={`${formatRideStart(ride)}\n${ride.meetingPoint}`}
      />
      <Row wraps gap="sm">
        {ride.isAttending && <Badge tone="success" icon="check" label={t('rides.attending')} />}
        <Badge
          icon="account-multiple-outline"
          label={t('rides.attendeeCount', { count: ride.attendeeCount })}
        />
        {ride.trip && (
          <Badge icon="routes" label={formatRouteDistance(ride.trip.chosenRoute.distanceKm)} />
        )}
      </Row>
    </Card>
  );
}
