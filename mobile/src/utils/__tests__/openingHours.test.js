import { applyLanguage } from '../../i18n';
import { describeWeeklyHours, maskTime, parseMinuteOfDay } from '../openingHours';

test.each([
  ['8', 480],
  ['830', 510],
  ['8h30', 510],
  ['18h', 1080],
  ['08:30', 510],
  ['24:00', 1440],
  ['24:30', null],
  ['08:15', null],
  ['08:3', null],
  ['', null],
])('parseMinuteOfDay(%j) is %j', (text, expected) => {
  expect(parseMinuteOfDay(text)).toBe(expected);
});

test.each([
  ['0830', '08:30'],
  ['830', '8:30'],
  ['1800', '18:00'],
])('typing %s one digit at a time gives %s', (digits, expected) => {
  expect([...digits].reduce((text, digit) => maskTime(text + digit), '')).toBe(expected);
});

test('consecutive days with the same hours share a line', () => {
  applyLanguage('pt-BR');
  const hours = [0, 1, 2, 3, 4].map((weekday) => ({ weekday, opensMin: 480, closesMin: 1080 }));
  expect(describeWeeklyHours(hours)).toEqual([
    { days: 'Segunda a sexta', periods: ['08:00 – 18:00'] },
    { days: 'Sábado e domingo', periods: [] },
  ]);
});
