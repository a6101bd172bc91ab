import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import HistoryRow from './HistoryRow';
import { useBikes } from '../../api/bikes';
import { useHistory, useHistoryTotals } from '../../api/history';
import ChipBar from '../../components/ChipBar';
import DarkCard from '../../components/DarkCard';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Stack from '../../components/Stack';
import Stat from '../../components/Stat';
import Text from '../../components/Text';
import { formatMoney, formatNumber } from '../../utils/numbers';

/** Params: optionally the `bikeId` to filter by. */
export default function HistoryScreen({ route, navigation }) {
  const { t } = useTranslation();
  const [bikeId, setBikeId] = useState(route.params?.bikeId);
  const bikes = useBikes().data ?? [];
  const history = useHistory(bikeId);
  const totals = useHistoryTotals(bikeId);
  const hasSeveralBikes = bikes.length > 1;

  function findBikeName({ entry, booking }) {
    if (!hasSeveralBikes || bikeId) return null;
    return bikes.find((bike) => bike.id === (entry ?? booking).bikeId)?.model;
  }

  return (
    <Screen
      isScrollable={false}
      title={t('bookings.history.title')}
      toolbar={
        hasSeveralBikes && (
          <ChipBar
            label={t('bookings.history.filter')}
            options={[
              { value: undefined, label: t('bookings.history.allBikes') },
              ...bikes.map((bike) => ({ value: bike.id, label: bike.model })),
            ]}
            value={bikeId}
            onChange={setBikeId}
          />
        )
      }
    >
      <QueryList
        key={bikeId}
        query={{ ...history, refetch: () => Promise.all([history.refetch(), totals.refetch()]) }}
        header={totals.data?.serviceCount > 0 ? <TotalsCard totals={totals.data} /> : null}
        skeletonHeights={[120, 120, 120]}
        empty={
          <EmptyState
            icon="history"
            title={t('bookings.history.emptyTitle')}
            message={t('bookings.history.emptyMessage')}
            action={{
              label: t('bookings.history.findWorkshop'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Workshops' }),
            }}
          />
        }
        renderItem={({ item }) => <HistoryRow item={item} bikeName={findBikeName(item)} />}
      />
    </Screen>
  );
}

function TotalsCard({ totals }) {
  const { t } = useTranslation();
  return (
    <DarkCard hasGradient>
      <Stack gap="none">
        <Text variant="label" tone="neutral">
          {t('maintenance.totalCost')}
        </Text>
        <Text variant="figure">{formatMoney(totals.costBRL)}</Text>
      </Stack>
      <Row>
        <Stat
          label={t('bookings.history.lastTwelveMonths')}
          value={formatMoney(totals.yearCostBRL)}
        />
        <Stat
          label={t('bookings.history.serviceCount')}
          value={formatNumber(totals.serviceCount)}
        />
      </Row>
    </DarkCard>
  );
}
