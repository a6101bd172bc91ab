import { buildBike } from '../../../../test/garageFixtures';
import { convertToCalendarDate } from '../../../utils/dates';
import forecastMaintenance from '../forecastMaintenance';
import planReminders, { MAX_REMINDER_COUNT } from '../planReminders';

const NOW = new Date(2026, 5, 15, 12);
const buildForecast = (bike) => ({ bike, items: forecastMaintenance(bike, 100) });
const listDays = (reminders) => reminders.map(({ date }) => convertToCalendarDate(date));

test('a service reminds before, on and after its date', () => {
  const reminders = planReminders([buildForecast(buildBike())], [], NOW);
  expect(listDays(reminders)).toEqual(['2026-06-25', '2026-06-30', '2026-07-07']);
});

test('a document skips the reminders that have passed', () => {
  const reminders = planReminders([], [{ kind: 'cnh', bikeId: null, date: '2026-06-25' }], NOW);
  expect(listDays(reminders)).toEqual(['2026-06-18', '2026-06-25', '2026-07-02']);
});

test('the document of a deleted bike has no reminder', () => {
  expect(planReminders([], [{ kind: 'ipva', bikeId: 'gone', date: '2026-08-01' }], NOW)).toEqual(
    [],
  );
});

test('a full garage keeps only the soonest reminders', () => {
  const forecasts = Array.from({ length: 30 }, (_, id) => buildForecast(buildBike({ id })));
  const expectedDays = Array(MAX_REMINDER_COUNT).fill('2026-06-25');
  expect(listDays(planReminders(forecasts, [], NOW))).toEqual(expectedDays);
});

test('an estimated date that has passed is not called overdue', () => {
  const [first, , followUp] = planReminders([buildForecast(buildBike())], [], NOW);
  expect(followUp.title).toBe(first.title);
});
