import { convertToCalendarDate, convertToLocalDate, getToday, maskDate, parseDate } from '../dates';

test.each(['01/03/2026', '1/3/26', '01-03-2026', '1.3.2026', '01032026', ' 2026-03-01 '])(
  '%p is the first of March',
  (text) => expect(parseDate(text)).toBe('2026-03-01'),
);

test.each(['29/02/2026', '03/13/2026', '01/03', '1/3/202', 'ontem'])('%p is refused', (text) => {
  expect(parseDate(text)).toBeNull();
});

test('a calendar date does not shift in the calendar widget', () => {
  expect(convertToCalendarDate(convertToLocalDate('2026-03-01'))).toBe('2026-03-01');
});

test('today is the local date when UTC is already on the next day', () => {
  jest.setSystemTime(new Date('2026-04-01T01:30:00Z'));
  expect(getToday()).toBe('2026-03-31');
});

test('typed digits gain slashes', () => {
  expect([...'01032026'].reduce((text, digit) => maskDate(text + digit), '')).toBe('01/03/2026');
});
