import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCostColors } from './LegendRow';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { createStyles, spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatMonth, formatMonthName } from '../../utils/dates';
import { formatMoney } from '../../utils/numbers';

const PLOT_HEIGHT = 112;

/** One stacked bar per month. At least one of `months` has spending. */
export default function SpendingChart({ months, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const colors = useCostColors();
  const highestTotal = Math.max(...months.map((month) => Number(month.totalBRL)));
  const buildSegmentStyle = (amount, backgroundColor) => ({
    height: (Number(amount) / highestTotal) * PLOT_HEIGHT,
    backgroundColor,
  });

  return (
    <View role="radiogroup" aria-label={t('costs.chart')} style={styles.chart}>
      {months.map((month, index) => {
        const isSelected = index === selectedIndex;
        return (
          <Touchable
            key={month.month}
            role="radio"
            aria-label={joinDetails(formatMonth(month.month), formatMoney(month.totalBRL))}
            aria-checked={isSelected}
            style={[styles.column, isSelected && styles.selected]}
            onPress={() => onSelect(index)}
          >
            <View style={styles.plot}>
              <View style={styles.bar}>
                <View style={buildSegmentStyle(month.maintenanceBRL, colors.maintenance)} />
                <View style={buildSegmentStyle(month.fuelBRL, colors.fuel)} />
              </View>
            </View>
            <Text
              isCentered
              variant="tab"
              tone={isSelected ? undefined : 'neutral'}
              allowFontScaling={false}
            >
              {formatMonthName(month.month)[0].toUpperCase()}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: spacing.xs, padding: spacing.xs, borderRadius: spacing.sm },
  selected: { backgroundColor: colors.surfaceMuted },
  plot: { height: PLOT_HEIGHT, justifyContent: 'flex-end' },
  bar: { minHeight: 2, overflow: 'hidden', borderRadius: 4, backgroundColor: colors.border },
}));
