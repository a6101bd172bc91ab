import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import DateTile from './DateTile';
import GpxButton from './GpxButton';
import { formatRideStart } from './rideTimes';
import Badge from '../../components/Badge';
import Card from '../../components/Card';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { joinDetails } from '../../utils/bikes';
import { formatPlace } from '../../utils/places';
import RouteMap from '../trips/RouteMap';
import { formatRouteDetails, formatTravelTime } from '../trips/routeText';

const MAP_HEIGHT = 160;

/** When and where a ride starts, its notes and its route. */
export default function RideOverview({ ride }) {
  const { t } = useTranslation();
  return (
    <>
      <DarkCard hasGradient>
        <Row>
          <DateTile ride={ride} />
          <Stack grows gap="none">
            <Text variant="subtitle" role="heading">
              {ride.title}
            </Text>
            <Text tone="neutral">{formatRideStart(ride)}</Text>
          </Stack>
        </Row>
        <Divider />
        <Stack gap="none">
          <Text variant="caption" tone="neutral">
            {t('rides.meetingPoint')}
          </Text>
          <Text selectable variant="bodyStrong">
            {ride.meetingPoint}
          </Text>
        </Stack>
        {Boolean(ride.notes) && <Text tone="neutral">{ride.notes}</Text>}
        {ride.isAttending && (
          <Row>
            <Badge tone="success" icon="check" label={t('rides.attending')} />
          </Row>
        )}
      </DarkCard>
      {ride.trip && <RouteCard rideId={ride.id} trip={ride.trip} />}
    </>
  );
}

function RouteCard({ rideId, trip }) {
  const { t } = useTranslation();
  const route = trip.chosenRoute;
  const routes = useMemo(() => [route], [route]);
  return (
    <Card>
      <Stack gap="none">
        <Text variant="bodyStrong">{formatPlace(trip.dest)}</Text>
        <Text variant="caption" tone="neutral">
          {joinDetails(formatTravelTime(route.minutes), formatRouteDetails(route))}
        </Text>
      </Stack>
      <RouteMap routes={routes} height={MAP_HEIGHT} />
      <GpxButton path={`/rides/${rideId}/gpx`} trip={trip} />
      <Text variant="caption" tone="neutral">
        {t('trips.attribution')}
      </Text>
    </Card>
  );
}
