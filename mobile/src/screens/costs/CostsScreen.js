import { useTranslation } from 'react-i18next';

import CostPerKmCard from './CostPerKmCard';
import SpendingCard from './SpendingCard';
import { useBike } from '../../api/bikes';
import { useCosts } from '../../api/costs';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { formatConsumption } from '../../utils/fuel';
import LogFillButton from '../fuel/LogFillButton';

const SKELETON_HEIGHTS = [220, 76, 280];

/** Params: `bikeId`. */
export default function CostsScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { bikeId } = route.params;
  const bike = useBike(bikeId).data;
  const costsQuery = useCosts(bikeId);

  return (
    <Screen
      title={t('costs.title')}
      subtitle={bike?.model}
      footer={<LogFillButton bikeId={bikeId} />}
      onRefresh={costsQuery.refetch}
    >
      <QueryView query={costsQuery} skeletonHeights={SKELETON_HEIGHTS}>
        {(costs) => (
          <>
            <CostPerKmCard costs={costs} />
            <Card>
              <ListRow
                icon="gas-station"
                title={
                  costs.kmPerLitre
                    ? t('costs.average', { consumption: formatConsumption(costs.kmPerLitre) })
                    : t('fuel.noAverage')
                }
                subtitle={t('costs.viewFills')}
                onPress={() => navigation.navigate('FuelLog', { bikeId })}
              />
            </Card>
            <SpendingCard months={costs.months} spendingBRL={costs.spendingBRL} />
            <Text variant="caption" tone="neutral">
              {t('costs.explanation')}
            </Text>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
