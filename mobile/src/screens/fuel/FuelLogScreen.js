import { useTranslation } from 'react-i18next';

import ConsumptionCard from './ConsumptionCard';
import FillRow from './FillRow';
import LogFillButton from './LogFillButton';
import { useBike } from '../../api/bikes';
import { useCosts } from '../../api/costs';
import { useFills, useQueuedFills } from '../../api/fuel';
import EmptyState from '../../components/EmptyState';
import QueryList from '../../components/QueryList';
import Screen from '../../components/Screen';

/** Params: `bikeId`. */
export default function FuelLogScreen({ route }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const bike = useBike(bikeId).data;
  const costs = useCosts(bikeId);
  const fills = useFills(bikeId);
  const queuedFills = useQueuedFills(bikeId);
  // After a lost response, a fill is both stored and queued.
  const storedFills = fills.data?.filter((fill) => !queuedFills.some(({ id }) => id === fill.id));
  const refetch = () => Promise.all([fills.refetch(), costs.refetch()]);

  return (
    <Screen
      title={t('fuel.title')}
      subtitle={bike?.model}
      isScrollable={false}
      footer={<LogFillButton bikeId={bikeId} />}
    >
      <QueryList
        query={{ ...fills, data: storedFills, refetch }}
        header={
          <>
            {costs.data && storedFills?.length > 0 && <ConsumptionCard costs={costs.data} />}
            {queuedFills.map((fill) => (
              <FillRow key={fill.id} fill={fill} />
            ))}
          </>
        }
        empty={
          queuedFills.length === 0 && (
            <EmptyState
              icon="gas-station"
              title={t('fuel.emptyTitle')}
              message={t('fuel.emptyMessage')}
            />
          )
        }
        renderItem={({ item }) => <FillRow fill={item} />}
      />
    </Screen>
  );
}
