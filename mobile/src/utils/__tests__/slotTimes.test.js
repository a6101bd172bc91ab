import i18n from '../../i18n';
import { formatDay, formatDayAndTime, formatDuration } from '../slotTimes';

beforeEach(() => i18n.changeLanguage('en'));

test.each([
  [-180, 'Tomorrow, 00:30'],
  [-240, 'Today, 23:30'],
])('an instant shows in the time zone with utcOffsetMin=%i', (utcOffsetMin, expected) => {
  expect(formatDayAndTime('2026-06-16T03:30:00Z', utcOffsetMin)).toBe(expected);
});

test.each([
  ['2026-06-14', 'Yesterday'],
  ['2026-06-17', 'Wed 17/06'],
  ['2025-06-17', '17/06/2025'],
])('the date %s shows as %s', (date, expected) => {
  expect(formatDay(date, '2026-06-15')).toBe(expected);
});

test.each([
  [45, '45\u00A0min'],
  [120, '2\u00A0h'],
  [90, '1\u00A0h 30\u00A0min'],
])('%i minutes show as %s', (durationMin, expected) => {
  expect(formatDuration(durationMin)).toBe(expected);
});
