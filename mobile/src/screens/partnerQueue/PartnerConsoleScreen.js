import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ConsoleSummary from './ConsoleSummary';
import DayQueue from './DayQueue';
import RequestQueue from './RequestQueue';
import { useQueueSummary } from '../../api/partnerQueue';
import IconButton from '../../components/IconButton';
import RecordLoader from '../../components/RecordLoader';
import Screen from '../../components/Screen';
import SegmentedControl from '../../components/SegmentedControl';
import { joinDetails } from '../../utils/bikes';
import DayStrip from '../bookings/DayStrip';

export default function PartnerConsoleScreen() {
  const { t } = useTranslation();
  const query = useQueueSummary();
  // Former staff must not keep reading the cached queue.
  const accessibleQuery = query.error?.code === 'forbidden' ? { ...query, data: undefined } : query;
  return (
    <RecordLoader query={accessibleQuery} title={t('partnerQueue.title')}>
      {(summary) => <PartnerConsole summary={summary} />}
    </RecordLoader>
  );
}

function PartnerConsole({ summary }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today, requestCount } = summary;
  const [tab, setTab] = useState('today');
  const [agendaDate, setAgendaDate] = useState(today);

  const header = (
    <>
      <ConsoleSummary summary={summary} />
      <SegmentedControl
        options={[
          { value: 'today', label: t('bookings.today') },
          { value: 'requests', label: joinDetails(t('partnerQueue.requests'), requestCount) },
          { value: 'agenda', label: t('partnerQueue.agenda') },
        ]}
        value={tab}
        onChange={setTab}
      />
      {tab === 'agenda' && (
        <DayStrip
          days={summary.days.map(({ date, bookingCount: count }) => ({
            date,
            detail: count > 0 && `● ${count}`,
            detailLabel: count > 0 && t('partnerQueue.bookingCount', { count }),
          }))}
          today={today}
          value={agendaDate}
          onChange={setAgendaDate}
        />
      )}
    </>
  );

  return (
    <Screen
      isScrollable={false}
      title={summary.partnerName}
      subtitle={t('partnerQueue.title')}
      actions={
        <IconButton
          icon="tune"
          label={t('partnerQueue.settings')}
          onPress={() => navigation.navigate('PartnerSettings')}
        />
      }
    >
      {tab === 'requests' ? (
        <RequestQueue header={header} today={today} />
      ) : (
        <DayQueue header={header} today={today} date={tab === 'agenda' ? agendaDate : today} />
      )}
    </Screen>
  );
}
