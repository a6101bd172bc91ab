import { convertToCalendarDate, convertToLocalDate } from '@guidao/mobile/src/utils/dates';

function Calendar({ value, minimumDate, maximumDate, theme, onSelect }) {
  return (
    <input
      type="date"
      defaultValue={convertToCalendarDate(value)}
      min={minimumDate && convertToCalendarDate(minimumDate)}
      max={maximumDate && convertToCalendarDate(maximumDate)}
      style={{ padding: 12, fontSize: 18, colorScheme: theme.scheme }}
      onChange={({ target }) => target.value && onSelect(convertToLocalDate(target.value))}
    />
  );
}

export default { Calendar, isDialog: false };
