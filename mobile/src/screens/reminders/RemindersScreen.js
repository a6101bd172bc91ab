import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import DueDatesCard from './DueDatesCard';
import NextServiceCard from './NextServiceCard';
import ReminderNotice from './ReminderNotice';
import ServiceRow from './ServiceRow';
import useForecasts from './useForecasts';
import { BIKES_KEY, useBike } from '../../api/bikes';
import { useRidingPaces } from '../../api/reminders';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RecordLoader from '../../components/RecordLoader';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import SectionHeading from '../../components/SectionHeading';
import { formatKm } from '../../utils/numbers';

/** Params: `bikeId`, and optionally the `maintenanceType` to feature instead of the soonest. */
export default function RemindersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bikeId, maintenanceType } = route.params;
  const bikeQuery = useBike(bikeId);
  const forecast = useForecasts()?.find(({ bike }) => bike.id === bikeId);

  return (
    <RecordLoader query={bikeQuery} title={t('reminders.title')}>
      {() =>
        forecast && (
          <BikeReminders {...forecast} featuredType={maintenanceType} navigation={navigation} />
        )
      }
    </RecordLoader>
  );
}

function BikeReminders({ bike, kmPerDay, items, featuredType, navigation }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const arePacesLoaded = useRidingPaces().data !== undefined;
  const bikeId = bike.id;
  const featuredItem = items.find(({ type }) => type === featuredType) ?? items[0];
  const otherItems = items.filter((item) => item !== featuredItem);

  const openLog = (type) => navigation.navigate('EntryForm', { bikeId, type });
  const openBooking = (maintenanceType) =>
    navigation.navigate('ServiceSearch', { bikeId, maintenanceType });

  return (
    <Screen
      title={t('reminders.title')}
      subtitle={`${bike.brand} ${bike.model}`}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: BIKES_KEY })}
      footer={
        featuredItem && (
          <Row wraps gap="sm" align="stretch">
            <Button
              grows
              icon="plus"
              label={t('reminders.log')}
              onPress={() => openLog(featuredItem.type)}
            />
            <Button
              grows
              variant="outline"
              icon="calendar-check-outline"
              label={t('maintenance.book')}
              onPress={() => openBooking(featuredItem.type)}
            />
          </Row>
        )
      }
    >
      {featuredItem && <NextServiceCard item={featuredItem} />}
      <ReminderNotice />
      {arePacesLoaded && (
        <PaceCard
          kmPerDay={kmPerDay}
          onPress={() => navigation.navigate('ReadingForm', { bikeId })}
        />
      )}
      <SectionHeading title={t('reminders.documents')} />
      <DueDatesCard bikeId={bikeId} />
      {otherItems.length > 0 && (
        <>
          <SectionHeading title={t('reminders.otherServices')} />
          <Card>
            {otherItems.map((item) => (
              <ServiceRow key={item.type} item={item} onLog={openLog} onBook={openBooking} />
            ))}
          </Card>
        </>
      )}
    </Screen>
  );
}

function PaceCard({ kmPerDay, onPress }) {
  const { t } = useTranslation();
  const title = kmPerDay
    ? t('reminders.pace', { km: formatKm(Math.max(1, Math.round(kmPerDay))) })
    : t('reminders.noPace');
  return (
    <Card>
      <ListRow
        icon="speedometer"
        title={title}
        subtitle={t(kmPerDay ? 'reminders.paceHint' : 'reminders.noPaceHint')}
        onPress={onPress}
      />
    </Card>
  );
}
