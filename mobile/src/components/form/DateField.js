import { useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import useAdapters from '../../hooks/useAdapters';
import { useTheme } from '../../theme';
import {
  convertToCalendarDate,
  convertToLocalDate,
  formatDate,
  getToday,
  maskDate,
  parseDate,
} from '../../utils/dates';
import Button from '../Button';
import IconButton from '../IconButton';
import Sheet from '../Sheet';
import TextField from './TextField';

/** A date to type or to pick. Pairs with pastDateField, or with dateField when `allowsFuture`. */
export default function DateField({ name, label, allowsFuture, ...props }) {
  const { t, i18n } = useTranslation();
  const theme = useTheme();
  const { Calendar, isDialog } = useAdapters().datePicker;
  const { getValues, setValue } = useFormContext();
  // Null while the calendar is closed.
  const [calendarDate, setCalendarDate] = useState(null);

  function openCalendar() {
    setCalendarDate(convertToLocalDate(parseDate(getValues(name)) ?? getToday()));
  }

  function closeCalendar() {
    setCalendarDate(null);
  }

  function applyDate(date) {
    closeCalendar();
    const text = formatDate(convertToCalendarDate(date));
    setValue(name, text, { shouldDirty: true, shouldValidate: true });
  }

  const calendar = calendarDate && (
    <Calendar
      value={calendarDate}
      maximumDate={allowsFuture ? undefined : convertToLocalDate(getToday())}
      language={i18n.language}
      theme={theme}
      onSelect={isDialog ? applyDate : setCalendarDate}
      onDismiss={closeCalendar}
    />
  );

  return (
    <>
      <TextField
        name={name}
        label={label}
        inputMode="numeric"
        maxLength={10}
        placeholder={t('common.datePlaceholder')}
        mask={maskDate}
        leadingButton={
          <IconButton
            isPlain
            icon="calendar-blank-outline"
            label={t('common.openCalendar')}
            onPress={openCalendar}
          />
        }
        {...props}
      />
      {isDialog && calendar}
      {!isDialog && calendar && (
        <Sheet title={label} onClose={closeCalendar}>
          {calendar}
          <Button label={t('common.confirm')} onPress={() => applyDate(calendarDate)} />
        </Sheet>
      )}
    </>
  );
}
