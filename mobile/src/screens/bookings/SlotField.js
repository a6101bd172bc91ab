import { useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import DayStrip from './DayStrip';
import useNow from './useNow';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import Field from '../../components/form/Field';
import FieldError from '../../components/form/FieldError';
import Grid from '../../components/Grid';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import useAdapters from '../../hooks/useAdapters';
import { BORDER_WIDTH, createStyles, MIN_TOUCH_SIZE, radii } from '../../theme';
import { formatDuration, formatTime, MINUTE_MS } from '../../utils/slotTimes';

/** The day and time pickers, bound to the form value `slotStart`. */
export default function SlotField({ calendar }) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const { clearErrors } = useFormContext();
  const { field, fieldState } = useController({ name: 'slotStart' });
  const [chosenDate, setChosenDate] = useState(null);
  const now = useNow();

  const { days, utcOffsetMin, cancelCutoffMin } = calendar;
  const openDays = days.filter((day) => day.slots.length > 0);
  const selectedDay = openDays.find((day) => day.date === chosenDate) ?? openDays[0];
  const isInsideCutoff = field.value && Date.parse(field.value) - now < cancelCutoffMin * MINUTE_MS;

  function selectDate(date) {
    setChosenDate(date);
    field.onChange(null);
  }

  function selectSlot(slotStart) {
    haptics.playSelection();
    clearErrors('root');
    field.onChange(slotStart);
  }

  if (!selectedDay) {
    return (
      <EmptyState
        icon="calendar-remove-outline"
        title={t('bookings.noSlotsTitle')}
        message={t('bookings.noSlotsMessage')}
      />
    );
  }

  return (
    <>
      <Field label={t('bookings.day')}>
        <DayStrip
          days={days.map(({ date, slots }) => ({ date, isDisabled: slots.length === 0 }))}
          today={days[0].date}
          value={selectedDay.date}
          onChange={selectDate}
        />
      </Field>
      <Field label={t('bookings.time')} hint={t('bookings.paymentHint')}>
        <FieldError error={fieldState.error} />
        {isInsideCutoff && (
          <Banner
            role="alert"
            message={t('bookings.insideCutoff', { duration: formatDuration(cancelCutoffMin) })}
          />
        )}
        <Grid columnCount={4} role="radiogroup" aria-label={t('bookings.time')}>
          {selectedDay.slots.map((slotStart) => (
            <SlotButton
              key={slotStart}
              label={formatTime(slotStart, utcOffsetMin)}
              isSelected={slotStart === field.value}
              onPress={() => selectSlot(slotStart)}
            />
          ))}
        </Grid>
      </Field>
    </>
  );
}

function SlotButton({ label, isSelected, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[styles.slot, isSelected && styles.selected]}
      onPress={onPress}
    >
      <Text
        variant="bodyStrong"
        tone={isSelected ? 'accent' : undefined}
        maxFontSizeMultiplier={1.3}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  slot: {
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    borderWidth: BORDER_WIDTH,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentSurface },
}));
