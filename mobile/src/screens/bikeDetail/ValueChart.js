import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';

import {
  computeScale,
  countMonthsBetween,
  formatAxisValue,
  SECTION_COUNT,
} from './valueChartScale';
import Text from '../../components/Text';
import { useTheme } from '../../theme';
import { formatMonth, formatMonthName } from '../../utils/dates';
import { formatWholeMoney } from '../../utils/numbers';

const PLOT_HEIGHT = 96;
// The space that gifted-charts leaves above the plot.
const PLOT_TOP = 6;
const LABEL_HEIGHT = 18;
const Y_AXIS_WIDTH = 44;
const X_AXIS_HEIGHT = 26;
const EDGE_SPACING = 6;
const MONTH_LABEL_WIDTH = 44;
// The history takes this share of the width; the projected year is compressed into the rest.
const HISTORY_SHARE = 0.76;

/** `quotes` are at least two, oldest first. */
export default function ValueChart({ quotes, projectedValue }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const description = t('fipe.chartDescription', {
    count: quotes.length,
    firstValue: formatWholeMoney(quotes[0].valueBRL),
    firstMonth: formatMonth(quotes[0].referenceMonth),
    lastValue: formatWholeMoney(quotes.at(-1).valueBRL),
    lastMonth: formatMonth(quotes.at(-1).referenceMonth),
  });
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.chart}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Plot
          quotes={quotes}
          projectedValue={Number(projectedValue)}
          width={width - Y_AXIS_WIDTH}
        />
      )}
    </View>
  );
}

function Plot({ quotes, projectedValue, width }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const values = quotes.map((quote) => Number(quote.valueBRL));
  const { minimum, step } = computeScale([...values, projectedValue]);
  const lastIndex = quotes.length - 1;
  const lineWidth = width - 2 * EDGE_SPACING;
  const monthOffsets = quotes.map((quote) =>
    countMonthsBetween(quotes[0].referenceMonth, quote.referenceMonth),
  );
  const xPositions = [
    ...monthOffsets.map((offset) => (offset / monthOffsets[lastIndex]) * lineWidth * HISTORY_SHARE),
    lineWidth,
  ];
  const points = [...values, projectedValue].map((value, index) => ({
    value: value - minimum,
    spacing: (xPositions[index + 1] ?? lineWidth) - xPositions[index],
  }));
  const history = [
    ...points.slice(0, lastIndex).map((point) => ({ ...point, dataPointRadius: 3 })),
    { ...points[lastIndex], dataPointRadius: 5 },
  ];

  return (
    <>
      <View style={styles.plot}>
        <LineChart
          areaChart1
          data={history}
          data2={points}
          startIndex2={lastIndex}
          color1={colors.accent}
          color2={colors.textSecondary}
          thickness1={2.5}
          thickness2={1.5}
          strokeDashArray2={[4, 4]}
          dataPointsColor1={colors.accent}
          hideDataPoints2
          startFillColor={colors.accent}
          endFillColor={colors.accent}
          startOpacity={0.2}
          endOpacity={0.06}
          width={width}
          height={PLOT_HEIGHT}
          // The shaded area ends at this mean spacing times the number of gaps.
          spacing={xPositions[lastIndex] / lastIndex}
          initialSpacing={EDGE_SPACING}
          endSpacing={0}
          maxValue={step * SECTION_COUNT}
          noOfSections={SECTION_COUNT}
          rulesType="solid"
          rulesColor={colors.border}
          xAxisColor={colors.border}
          yAxisThickness={0}
          yAxisLabelWidth={0}
          hideYAxisText
          disableScroll
        />
      </View>
      {Array.from({ length: SECTION_COUNT + 1 }, (_item, index) => (
        <AxisLabel
          key={index}
          style={{ top: PLOT_TOP - LABEL_HEIGHT / 2 + PLOT_HEIGHT * (1 - index / SECTION_COUNT) }}
        >
          {formatAxisValue(minimum + index * step)}
        </AxisLabel>
      ))}
      {[0, Math.round(lastIndex / 2), lastIndex].map((index) => (
        <AxisLabel
          key={index}
          style={[
            styles.monthLabel,
            { left: Y_AXIS_WIDTH + EDGE_SPACING + xPositions[index] - MONTH_LABEL_WIDTH / 2 },
          ]}
        >
          {formatMonthName(quotes[index].referenceMonth)}
        </AxisLabel>
      ))}
      <AxisLabel style={styles.projectionLabel}>{t('fipe.inOneYear')}</AxisLabel>
    </>
  );
}

function AxisLabel({ style, ...props }) {
  return (
    <Text
      variant="caption"
      tone="neutral"
      allowFontScaling={false}
      style={[styles.label, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  chart: { height: PLOT_TOP + PLOT_HEIGHT + X_AXIS_HEIGHT },
  plot: { flex: 1, marginLeft: Y_AXIS_WIDTH, overflow: 'hidden', pointerEvents: 'none' },
  label: { position: 'absolute', fontSize: 12 },
  monthLabel: { bottom: 0, width: MONTH_LABEL_WIDTH, textAlign: 'center' },
  projectionLabel: { bottom: 0, right: 0 },
});
