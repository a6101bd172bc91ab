import { useTranslation } from 'react-i18next';

import TripCard from './TripCard';
import { useTrips } from '../../api/trips';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';

export default function TripsScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen title={t('trips.savedTitle')} isScrollable={false}>
      <QueryList
        query={useTrips()}
        empty={
          <EmptyState
            icon="routes"
            title={t('trips.emptyTitle')}
            message={t('trips.emptyMessage')}
            action={{
              label: t('trips.plannerTitle'),
              onPress: () => navigation.popTo('TripPlanner'),
            }}
          />
        }
        renderItem={({ item }) => <TripCard trip={item} />}
      />
    </Screen>
  );
}
