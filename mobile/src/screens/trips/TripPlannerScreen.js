import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import EndpointsCard from './EndpointsCard';
import PreferenceChip from './PreferenceChip';
import RouteChoices from './RouteChoices';
import TripCard from './TripCard';
import usePlacePicker from './usePlacePicker';
import useTripPlan from './useTripPlan';
import { useFeatureConfig } from '../../api/config';
import { useCreateTrip, useRoutes, useTrips } from '../../api/trips';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import PermissionNotice from '../../components/PermissionNotice';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import useAction from '../../hooks/useAction';
import useAdapters from '../../hooks/useAdapters';
import { showToast } from '../../stores/overlays';
import { buildPlaceInput } from '../../utils/places';

const RECENT_TRIP_COUNT = 3;

export default function TripPlannerScreen({ navigation }) {
  const { t } = useTranslation();
  const isDisabled = useFeatureConfig().data?.hasRouting === false;
  const screenProps = {
    title: t('trips.plannerTitle'),
    actions: (
      <IconButton
        icon="bookmark-multiple-outline"
        label={t('trips.savedTitle')}
        onPress={() => navigation.navigate('Trips')}
      />
    ),
  };
  if (!isDisabled) return <Planner navigation={navigation} {...screenProps} />;
  return (
    <Screen {...screenProps}>
      <EmptyState
        icon="map-marker-off-outline"
        tone="neutral"
        title={t('trips.disabledTitle')}
        message={t('trips.disabledMessage')}
      />
    </Screen>
  );
}

function Planner({ navigation, ...screenProps }) {
  const { t } = useTranslation();
  const { haptics, ids } = useAdapters();
  const [plan, changePlan] = useTripPlan();
  const { origin, dest, avoidsTolls, avoidsHighways } = plan;
  const { choosePlace, picker, isLocating, isLocationRefused } = usePlacePicker();
  const recentTrips = useTrips().data?.slice(0, RECENT_TRIP_COUNT) ?? [];
  const routesQuery = useRoutes(plan);
  const routes = routesQuery.data?.items ?? [];
  // A refetch may return fewer routes.
  const selectedIndex = plan.routeIndex < routes.length ? plan.routeIndex : 0;
  const createTrip = useCreateTrip();
  // Starting the same route again reuses its id, so it saves no second trip.
  const tripIdsByPolyline = useRef({});

  const start = useAction(async () => {
    const chosenRoute = routes[selectedIndex];
    tripIdsByPolyline.current[chosenRoute.polyline] ??= ids.createId();
    const trip = await createTrip.mutateAsync({
      id: tripIdsByPolyline.current[chosenRoute.polyline],
      origin: buildPlaceInput(origin),
      dest: buildPlaceInput(dest),
      chosenRoute,
      avoidsTolls,
      avoidsHighways,
    });
    haptics.playSuccess();
    showToast(t('trips.saved'));
    navigation.navigate('TripDetail', { trip });
  });

  function chooseEndpoint(name) {
    choosePlace({
      title: t(`trips.${name}`),
      mapCentre: plan[name] ?? origin ?? dest,
      onSelect: (place) => changePlan({ [name]: place }),
    });
  }

  function selectRoute(routeIndex) {
    haptics.playSelection();
    changePlan({ routeIndex });
  }

  const footer =
    origin && dest ? (
      <Button
        icon="navigation-variant"
        label={t('trips.start')}
        isDisabled={routes.length === 0}
        isLoading={start.isRunning}
        onPress={start.run}
      />
    ) : (
      <Button
        icon="map-marker-outline"
        label={t(dest ? 'trips.chooseOrigin' : 'trips.chooseDest')}
        onPress={() => chooseEndpoint(dest ? 'origin' : 'dest')}
      />
    );

  return (
    <Screen footer={footer} {...screenProps}>
      <EndpointsCard
        origin={origin}
        dest={dest}
        onChoose={chooseEndpoint}
        onSwap={() => changePlan({ origin: dest, dest: origin })}
      />
      {isLocating && (
        <Banner tone="neutral" icon="crosshairs-gps" message={t('trips.place.locating')} />
      )}
      {isLocationRefused && <PermissionNotice name="location" />}
      <Row wraps gap="sm">
        <PreferenceChip
          icon="boom-gate-outline"
          label={t('trips.avoidTolls')}
          value={avoidsTolls}
          onChange={(value) => changePlan({ avoidsTolls: value })}
        />
        <PreferenceChip
          icon="highway"
          label={t('trips.avoidHighways')}
          value={avoidsHighways}
          onChange={(value) => changePlan({ avoidsHighways: value })}
        />
      </Row>
      {origin && dest ? (
        <RouteChoices
          query={routesQuery}
          avoidsTolls={avoidsTolls}
          selectedIndex={selectedIndex}
          onSelect={selectRoute}
        />
      ) : (
        <RecentTrips trips={recentTrips} />
      )}
      {picker}
    </Screen>
  );
}

function RecentTrips({ trips }) {
  const { t } = useTranslation();
  if (trips.length === 0) {
    return (
      <EmptyState icon="routes" title={t('trips.introTitle')} message={t('trips.introMessage')} />
    );
  }
  return (
    <>
      <SectionHeading title={t('trips.recent')} />
      {trips.map((trip) => (
        <TripCard key={trip.id} trip={trip} />
      ))}
    </>
  );
}
