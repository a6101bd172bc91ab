import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { BORDER_WIDTH, createStyles, radii, spacing } from '../../theme';
import { joinDetails } from '../../utils/bikes';
import { formatMonthName } from '../../utils/dates';
import { formatDay, formatWeekday } from '../../utils/slotTimes';

const DAY_WIDTH = 60;

/**
 * A single choice among `days` of `{ date, detail, detailLabel, isDisabled }`.
 * `detail` replaces the month, and `detailLabel` is what a screen reader says for it.
 */
export default function DayStrip({ days, today, value, onChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollRef = useRef(null);

  function scrollToSelection() {
    const previousIndex = Math.max(0, days.findIndex((day) => day.date === value) - 1);
    scrollRef.current?.scrollTo({ x: previousIndex * (DAY_WIDTH + spacing.sm), animated: false });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label={t('bookings.day')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.days}
      onContentSizeChange={scrollToSelection}
    >
      {days.map(({ date, detail, detailLabel, isDisabled = false }) => {
        const isSelected = date === value;
        const textProps = { maxFontSizeMultiplier: 1.2, style: isSelected && styles.selectedText };
        return (
          <Touchable
            key={date}
            role="radio"
            aria-label={joinDetails(formatDay(date, today), detailLabel)}
            aria-checked={isSelected}
            disabled={isDisabled}
            style={[styles.day, isSelected && styles.selected, isDisabled && styles.disabled]}
            onPress={() => onChange(date)}
          >
            <Text variant="caption" tone="neutral" {...textProps}>
              {date === today ? t('bookings.today') : formatWeekday(date)}
            </Text>
            <Text variant="subtitle" {...textProps}>
              {Number(date.slice(8))}
            </Text>
            <Text
              variant={detail ? 'captionStrong' : 'caption'}
              tone={detail ? 'accent' : 'neutral'}
              {...textProps}
            >
              {detail || formatMonthName(date)}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    width: DAY_WIDTH,
    alignItems: 'center',
    paddingVertical: 6,
    borderRadius: radii.button,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.textPrimary, backgroundColor: colors.textPrimary },
  selectedText: { color: colors.background },
  disabled: { opacity: 0.45, backgroundColor: colors.surfaceMuted },
}));
