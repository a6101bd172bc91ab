import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import RouteMap from './RouteMap';
import { formatRouteDistance, formatTravelTime, formatTripDate } from './routeText';
import { useDeleteTrip } from '../../api/trips';
import Badge from '../../components/Badge';
import Button from '../../components/Button';
import DarkCard from '../../components/DarkCard';
import Divider from '../../components/Divider';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { confirmAction, showToast } from '../../stores/overlays';
import { buildGoogleMapsUrl, buildWazeUrl } from '../../utils/directions';
import { formatPlace } from '../../utils/places';
import GpxButton from '../rides/GpxButton';

const MAP_HEIGHT = 300;

/** Params: the whole `trip`, which never changes, so the screen needs no connection. */
export default function TripDetailScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { links } = useAdapters();
  const { trip } = route.params;
  const routes = useMemo(() => [trip.chosenRoute], [trip]);
  const deleteTrip = useDeleteTrip(trip.id);
  const openUrl = useAction(links.openUrl);
  const wazeUrl = buildWazeUrl(trip.dest) + (trip.avoidsTolls ? '&avoid_tolls=true' : '');

  const confirmDeletion = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: t('trips.deleteTitle'),
      message: t('trips.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteTrip.mutateAsync();
    navigation.goBack();
    showToast(t('trips.deleted'));
  });

  return (
    <Screen
      title={t('trips.title')}
      subtitle={t('trips.savedOn', { date: formatTripDate(trip) })}
      actions={
        <IconButton
          icon="trash-can-outline"
          label={t('trips.delete')}
          onPress={confirmDeletion.run}
        />
      }
      footer={
        <Row wraps gap="sm" align="stretch">
          <Button grows icon="waze" label="Waze" onPress={() => openUrl.run(wazeUrl)} />
          <Button
            grows
            variant="outline"
            icon="google-maps"
            label="Google Maps"
            onPress={() => openUrl.run(buildGoogleMapsUrl(trip.dest, trip.origin))}
          />
        </Row>
      }
    >
      <TripSummary trip={trip} />
      <RouteMap routes={routes} height={MAP_HEIGHT} />
      <GpxButton path={`/trips/${trip.id}/gpx`} trip={trip} />
      <Stack gap="xs">
        <Text variant="caption" tone="neutral">
          {t('trips.navigationHint')}
        </Text>
        <Text variant="caption" tone="neutral">
          {t('trips.attribution')}
        </Text>
      </Stack>
    </Screen>
  );
}

function TripSummary({ trip }) {
  const { t } = useTranslation();
  const { distanceKm, minutes, hasToll, hasFerry } = trip.chosenRoute;
  return (
    <DarkCard hasGradient>
      <Stack gap="none">
        <Text tone="neutral">{t('trips.from', { place: formatPlace(trip.origin) })}</Text>
        <Text variant="subtitle">{formatPlace(trip.dest)}</Text>
      </Stack>
      <Divider />
      <Row>
        <Stat variant="subtitle" label={t('trips.time')} value={formatTravelTime(minutes)} />
        <Stat
          variant="subtitle"
          label={t('trips.distance')}
          value={formatRouteDistance(distanceKm)}
        />
      </Row>
      <Row wraps gap="sm">
        <Badge
          icon="boom-gate-outline"
          label={t(hasToll ? 'trips.withToll' : 'trips.withoutToll')}
        />
        {hasFerry && <Badge icon="ferry" label={t('trips.withFerry')} />}
      </Row>
    </DarkCard>
  );
}
