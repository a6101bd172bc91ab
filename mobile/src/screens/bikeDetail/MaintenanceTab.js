import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import EntryRow from './EntryRow';
import mergeTimelines from './mergeTimelines';
import ReadingRow from './ReadingRow';
import { useEntries, useMaintenanceTotals } from '../../api/maintenance';
import { useReadings } from '../../api/readings';
import ChipBar from '../../components/ChipBar';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { MAINTENANCE_ICONS, MAINTENANCE_TYPES } from '../../utils/maintenance';
import { formatMoney } from '../../utils/numbers';

const ALL = 'all';
const READINGS = 'readings';

export default function MaintenanceTab({ bike }) {
  const { t } = useTranslation();
  const [filter, setFilter] = useState(ALL);
  const type = MAINTENANCE_TYPES.includes(filter) ? filter : undefined;
  const entries = useEntries(bike.id, type);
  const readings = useReadings(bike.id);
  const totals = useMaintenanceTotals(bike.id, type);
  const queries = { [ALL]: [entries, readings], [READINGS]: [readings] }[filter] ?? [entries];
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
      query={mergeTimelines(queries)}
      header={
        <>
          <ChipBar
            label={t('maintenance.filter')}
            options={filterOptions}
            value={filter}
            onChange={setFilter}
          />
          {filter !== READINGS && totals.data && <TotalsCard totals={totals.data} />}
        </>
      }
      empty={
        <EmptyState
          icon={MAINTENANCE_ICONS[type] ?? 'wrench-outline'}
          title={t('maintenance.emptyTitle')}
          message={t('maintenance.emptyMessage')}
        />
      }
      getItemType={(record) => (record.type ? 'entry' : 'reading')}
      renderItem={({ item }) =>
        item.type ? <EntryRow entry={item} /> : <ReadingRow reading={item} />
      }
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
