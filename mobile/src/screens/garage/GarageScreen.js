import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import BikeCard from './BikeCard';
import DueBanner from './DueBanner';
import EmptyGarage from './EmptyGarage';
import OpenBookingCard from './OpenBookingCard';
import { useBikes } from '../../api/bikes';
import { useOpenBookings } from '../../api/bookings';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import { spacing } from '../../theme';
import NotificationBell from '../notifications/NotificationBell';
import ConsoleEntry from '../partners/ConsoleEntry';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const bikes = useBikes();
  const bookings = useOpenBookings();
  const openBookings = bookings.data ?? [];
  const bikeCount = bikes.data?.length;
  const addBike = () => navigation.navigate('BikeForm');

  return (
    <Screen
      isTab
      isScrollable={false}
      toolbar={<ConsoleEntry />}
      title={t('garage.title')}
      subtitle={bikes.data && t('garage.bikeCount', { count: bikeCount })}
      actions={
        <>
          <NotificationBell />
          {bikeCount > 0 && <IconButton icon="plus" label={t('garage.add')} onPress={addBike} />}
        </>
      }
    >
      <QueryList
        query={{ ...bikes, refetch: () => Promise.all([bikes.refetch(), bookings.refetch()]) }}
        header={
          openBookings.length > 0
            ? openBookings.map((booking) => <OpenBookingCard key={booking.id} booking={booking} />)
            : null
        }
        skeletonHeights={[330, 64, 330]}
        empty={<EmptyGarage onAdd={addBike} />}
        renderItem={({ item: bike }) => (
          <Stack>
            <BikeCard bike={bike} />
            <DueBanner bike={bike} openBookings={openBookings} />
          </Stack>
        )}
        ListFooterComponentStyle={styles.footer}
        ListFooterComponent={
          bikeCount > 0 ? (
            <Button
              variant="outline"
              icon="history"
              label={t('garage.history')}
              onPress={() => navigation.navigate('History')}
            />
          ) : null
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
