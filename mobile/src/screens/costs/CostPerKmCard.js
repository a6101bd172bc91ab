import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import LegendRow, { useCostColors } from './LegendRow';
import DarkCard from '../../components/DarkCard';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { radii } from '../../theme';
import { formatKm, formatMoney } from '../../utils/numbers';

const COMPONENT_NAMES = ['fuel', 'maintenance', 'depreciation'];

export default function CostPerKmCard({ costs }) {
  const { t } = useTranslation();
  const hasTotal = costs.perKmBRL !== null;
  return (
    <DarkCard>
      <Stack gap="none">
        <Text variant="label" tone="neutral">
          {t('costs.perKm')}
        </Text>
        <Text variant={hasTotal ? 'figure' : 'subtitle'}>
          {hasTotal ? formatMoney(costs.perKmBRL) : t('costs.incomplete')}
        </Text>
        {hasTotal && (
          <Text variant="caption" tone="neutral">
            {t('costs.distance', { km: formatKm(costs.distanceKm) })}
          </Text>
        )}
      </Stack>
      {hasTotal && <ShareBar costs={costs} />}
      <Stack gap="sm">
        {COMPONENT_NAMES.map((name) => (
          <ComponentRow key={name} name={name} component={costs[name]} />
        ))}
      </Stack>
    </DarkCard>
  );
}

function ShareBar({ costs }) {
  const colors = useCostColors();
  const total = Number(costs.perKmBRL);
  return (
    <View style={styles.bar}>
      {COMPONENT_NAMES.filter((name) => Number(costs[name].perKmBRL) > 0).map((name) => (
        <View
          key={name}
          style={{ flex: Number(costs[name].perKmBRL) / total, backgroundColor: colors[name] }}
        />
      ))}
    </View>
  );
}

function ComponentRow({ name, component: { perKmBRL, missing } }) {
  const { t } = useTranslation();
  return (
    <LegendRow
      color={useCostColors()[name]}
      label={t(`costs.components.${name}`)}
      value={perKmBRL && formatMoney(perKmBRL)}
      hint={missing && t(`costs.missing.${missing}`)}
    />
  );
}

const styles = StyleSheet.create({
  bar: { height: 12, flexDirection: 'row', gap: 2, overflow: 'hidden', borderRadius: radii.pill },
});
