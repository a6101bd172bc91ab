import { fireEvent, render, screen } from '@testing-library/react-native';

import datePicker from '../datePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

test('the calendar reports the chosen date without the native event', () => {
  const onSelect = jest.fn();
  const chosenDate = new Date(2026, 2, 1);
  render(<datePicker.Calendar value={new Date()} theme={{ colors: {} }} onSelect={onSelect} />);
  fireEvent(screen.root, 'valueChange', { nativeEvent: {} }, chosenDate);
  expect(onSelect).toHaveBeenCalledWith(chosenDate);
});
