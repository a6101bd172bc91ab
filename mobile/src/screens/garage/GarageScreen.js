import { useTranslation } from 'react-i18next';

import BikeCard from './BikeCard';
import DueBanner from './DueBanner';
import EmptyGarage from './EmptyGarage';
import { useBikes } from '../../api/bikes';
import IconButton from '../../components/IconButton';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import NotificationBell from '../notifications/NotificationBell';
import ConsoleEntry from '../partners/ConsoleEntry';

export default function GarageScreen({ navigation }) {
  const { t } = useTranslation();
  const bikes = useBikes();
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
        query={bikes}
        skeletonHeights={[330, 64, 330]}
        empty={<EmptyGarage onAdd={addBike} />}
        renderItem={({ item: bike }) => (
          <Stack>
            <BikeCard bike={bike} />
            <DueBanner bike={bike} />
          </Stack>
        )}
      />
    </Screen>
  );
}
