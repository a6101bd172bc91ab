import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import LegendRow, { useCostColors } from './LegendRow';
import SpendingChart from './SpendingChart';
import Card from '../../components/Card';
import Divider from '../../components/Divider';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import Text from '../../components/Text';
import { formatMonth } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

export default function SpendingCard({ months, spendingBRL }) {
  const { t } = useTranslation();
  const colors = useCostColors();
  const [selectedIndex, setSelectedIndex] = useState(months.length - 1);
  const month = months[selectedIndex];
  const moveSelection = (offset) =>
    setSelectedIndex((selectedIndex + offset + months.length) % months.length);

  if (Number(spendingBRL) === 0) {
    return (
      <Card>
        <EmptyState
          icon="chart-bar"
          title={t('costs.noSpendingTitle')}
          message={t('costs.noSpendingMessage')}
        />
      </Card>
    );
  }
  return (
    <Card>
      <Row gap="none">
        <Stack grows gap="none" aria-live="polite">
          <Text variant="label" tone="neutral">
            {t('costs.spendingIn', { month: formatMonth(month.month) })}
          </Text>
          <Text variant="subtitle">{formatMoney(month.totalBRL)}</Text>
        </Stack>
        <IconButton
          isPlain
          icon="chevron-left"
          label={t('costs.previousMonth')}
          onPress={() => moveSelection(-1)}
        />
        <IconButton
          isPlain
          icon="chevron-right"
          label={t('costs.nextMonth')}
          onPress={() => moveSelection(1)}
        />
      </Row>
      <SpendingChart months={months} selectedIndex={selectedIndex} onSelect={setSelectedIndex} />
      <Stack gap="xs">
        <LegendRow
          color={colors.fuel}
          label={t('costs.components.fuel')}
          value={formatMoney(month.fuelBRL)}
        />
        <LegendRow
          color={colors.maintenance}
          label={t('costs.components.maintenance')}
          value={formatMoney(month.maintenanceBRL)}
        />
      </Stack>
      <Divider />
      <Row wraps gap="xs" justify="space-between">
        <Text tone="neutral">{t('costs.yearTotal')}</Text>
        <Text variant="heading">{formatMoney(spendingBRL)}</Text>
      </Row>
    </Card>
  );
}
