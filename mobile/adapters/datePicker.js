import DateTimePicker from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

/** value, minimumDate, maximumDate and the argument of onSelect are local Date objects. */
function Calendar({ value, minimumDate, maximumDate, language, theme, onSelect, onDismiss }) {
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === 'ios' ? 'inline' : 'default'}
      value={value}
      minimumDate={minimumDate}
      maximumDate={maximumDate}
      locale={language}
      themeVariant={theme.scheme}
      accentColor={theme.colors.accentText}
      onValueChange={(_event, date) => onSelect(date)}
      onDismiss={onDismiss}
    />
  );
}

export default {
  Calendar,
  /** True when Calendar opens a system dialog; false when the caller must present it. */
  isDialog: Platform.OS === 'android',
};
