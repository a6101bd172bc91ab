import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import RouteSketch from './RouteSketch';
import { formatRouteDistance, formatTravelTime, formatTripDate } from './routeText';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatPlace } from '../../utils/places';

const SKETCH_SIZE = 64;

export default function TripCard({ trip }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = trip.chosenRoute;
  const details = joinDetails(
    formatRouteDistance(route.distanceKm),
    formatTravelTime(route.minutes),
    formatTripDate(trip),
  );
  return (
    <Card style={styles.card}>
      <ListRow
        leading={<RouteSketch route={route} height={SKETCH_SIZE} width={SKETCH_SIZE} />}
        title={formatPlace(trip.dest)}
        subtitle={`${t('trips.from', { place: formatPlace(trip.origin) })}\n${details}`}
        onPress={() => navigation.navigate('TripDetail', { trip })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: spacing.sm } });
