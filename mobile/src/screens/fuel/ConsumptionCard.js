import { useTranslation } from 'react-i18next';

import DarkCard from '../../components/DarkCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatConsumption } from '../../utils/fuel';
import { formatMoney } from '../../utils/numbers';

export default function ConsumptionCard({ costs }) {
  const { t } = useTranslation();
  const hasAverage = costs.kmPerLitre !== null;
  return (
    <DarkCard hasGradient>
      <Stack gap="xs">
        <Text variant="label" tone="neutral">
          {t('fuel.averageOverYear')}
        </Text>
        <Text variant={hasAverage ? 'figure' : 'subtitle'}>
          {hasAverage ? formatConsumption(costs.kmPerLitre) : t('fuel.noAverage')}
        </Text>
        <Text tone="neutral">
          {hasAverage
            ? t('fuel.costPerKm', { amount: formatMoney(costs.fuel.perKmBRL) })
            : t('costs.missing.full_tanks')}
        </Text>
      </Stack>
    </DarkCard>
  );
}
