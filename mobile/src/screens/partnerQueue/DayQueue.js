import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import QueueCard from './QueueCard';
import TimeBlockCard from './TimeBlockCard';
import { useQueueDay } from '../../api/partnerQueue';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import { spacing } from '../../theme';

/** The bookings and time blocks of `date`. */
export default function DayQueue({ header, date, today }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <QueryList
      query={useQueueDay(date)}
      header={header}
      skeletonHeights={[156, 156]}
      empty={
        <EmptyState
          icon="calendar-blank-outline"
          title={t('partnerQueue.emptyDayTitle')}
          message={t('partnerQueue.emptyDayMessage')}
        />
      }
      getItemType={(item) => (item.status ? 'booking' : 'block')}
      renderItem={({ item }) =>
        item.status ? (
          <QueueCard booking={item} listDate={date} today={today} />
        ) : (
          <TimeBlockCard block={item} />
        )
      }
      ListFooterComponentStyle={styles.footer}
      ListFooterComponent={
        date >= today ? (
          <Button
            variant="outline"
            icon="calendar-lock-outline"
            label={t('partnerQueue.blockTime')}
            onPress={() => navigation.navigate('TimeBlockForm', { date })}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: spacing.md } });
