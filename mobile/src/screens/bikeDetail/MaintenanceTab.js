import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import mergeTimelines from './mergeTimelines';
import RecordRow from './RecordRow';
import { isFill } from '../../api/fuel';
import { useEntries, useMaintenanceTotals } from '../../api/maintenance';
import { useReadings } from '../../api/readings';
import ChipBar from '../../components/ChipBar';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { useQueuedRecords } from '../../offline/queuedRecords';
import { MAINTENANCE_ICONS, MAINTENANCE_TYPES } from '../../utils/maintenance';
import { formatMoney } from '../../utils/numbers';

const ALL = 'all';
const READINGS = 'readings';

function matchesFilter(record, filter) {
  if (filter === ALL) return true;
  return record.type
    ? [record.type, ...record.additionalTypes].includes(filter)
    : filter === READINGS;
}

export default function MaintenanceTab({ bike }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL);
  const type = MAINTENANCE_TYPES.includes(filter) ? filter : undefined;
  const entries = useEntries(bike.id, type);
  const readings = useReadings(bike.id);
  const totals = useMaintenanceTotals(bike.id, type);
  const queries = { [ALL]: [entries, readings], [READINGS]: [readings] }[filter] ?? [entries];
  const timeline = mergeTimelines(queries);
  const queuedRecords = [
    ...useQueuedRecords('entry', bike.id),
    ...useQueuedRecords('reading', bike.id).filter((record) => !isFill(record)),
  ]
    .filter((record) => matchesFilter(record, filter))
    .sort((first, second) => second.queuedItem.createdAt - first.queuedItem.createdAt);
  // After a lost response, a record is both stored and queued.
  const storedRecords = timeline.data?.filter(
    (record) => !queuedRecords.some(({ id }) => id === record.id),
  );
  const filterOptions = [
    { value: ALL, label: t('maintenance.all') },
    ...MAINTENANCE_TYPES.map((value) => ({
      value,
      icon: MAINTENANCE_ICONS[value],
      label: t(`maintenance.types.${value}`),
    })),
    { value: READINGS, icon: 'speedometer', label: t('maintenance.readings') },
  ];

  return (
    <QueryList
      query={{ ...timeline, data: storedRecords }}
      header={
        <>
          <ChipBar
            label={t('maintenance.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
          {filter !== READINGS && totals.data && <TotalsCard totals={totals.data} />}
          {queuedRecords.map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
        </>
      }
      empty={
        queuedRecords.length === 0 && (
          <EmptyState
            icon={MAINTENANCE_ICONS[type] ?? 'wrench-outline'}
            title={t('maintenance.emptyTitle')}
            message={t('maintenance.emptyMessage')}
          />
        )
      }
      getItemType={(record) => (record.type ? 'entry' : 'reading')}
      renderItem={({ item }) => <RecordRow record={item} />}
    />
  );
}

function TotalsCard({ totals }) {
  const { t } = useTranslation();
  return (
    <DarkCard>
      <Row wraps align="flex-end" justify="space-between" gap="xs">
        <Stack gap="none">
          <Text variant="label" tone="neutral">
            {t('maintenance.totalCost')}
          </Text>
          <Text variant="title">{formatMoney(totals.costBRL)}</Text>
        </Stack>
        <Text tone="neutral">{t('maintenance.entryCount', { count: totals.entryCount })}</Text>
      </Row>
    </DarkCard>
  );
}
