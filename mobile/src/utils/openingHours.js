import i18n from '../i18n';
import { formatDate } from './dates';

// A time is a count of minutes after midnight, and weekday 0 is Monday, as in the API.

export const WEEKDAYS = [0, 1, 2, 3, 4, 5, 6];
const MINUTES_PER_DAY = 24 * 60;
const TYPED_TIME = /^(\d{1,2})(?:[:h.]?(\d{2})|[:h])?$/i;

export function formatWeekday(weekday) {
  return i18n.t('partners.weekdays').split(' ')[weekday];
}

export function formatMinuteOfDay(minutes) {
  return [Math.floor(minutes / 60), minutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

/** Parses "8", "830", "8h30" or "08:30". Returns null unless it is on the 30-minute grid. */
export function parseMinuteOfDay(text) {
  const match = TYPED_TIME.exec(text.trim());
  if (!match) return null;
  const [hour, minute] = [Number(match[1]), Number(match[2] ?? 0)];
  const minutes = hour * 60 + minute;
  return [0, 30].includes(minute) && minutes <= MINUTES_PER_DAY ? minutes : null;
}

/** Inserts the colon while digits are typed, since the number pad has no colon key. */
export function maskTime(text) {
  const match = /^([01]\d|2[0-4]|[3-9]):?(\d{1,2})$/.exec(text);
  return match ? `${match[1]}:${match[2]}` : text;
}

export function listPeriodsOfWeekday(weeklyHours, weekday) {
  return weeklyHours.filter((period) => period.weekday === weekday);
}

/** Returns `{ days, periods }` texts for each run of consecutive weekdays with the same hours. */
export function describeWeeklyHours(weeklyHours) {
  const runs = [];
  for (const weekday of WEEKDAYS) {
    const periods = listPeriodsOfWeekday(weeklyHours, weekday).map(
      ({ opensMin, closesMin }) =>
        `${formatMinuteOfDay(opensMin)} – ${formatMinuteOfDay(closesMin)}`,
    );
    const lastRun = runs[runs.length - 1];
    if (lastRun?.periods.join() === periods.join()) lastRun.last = weekday;
    else runs.push({ first: weekday, last: weekday, periods });
  }
  return runs.map(({ first, last, periods }) => ({ days: describeDays(first, last), periods }));
}

function describeDays(first, last) {
  if (first === last) return formatWeekday(first);
  if (last - first === 6) return i18n.t('partners.everyDay');
  const lastName = i18n.t('partners.weekdaysInSentence').split(' ')[last];
  const key = last - first === 1 ? 'partners.dayPair' : 'partners.dayRange';
  return i18n.t(key, { first: formatWeekday(first), last: lastName });
}

export function formatClosureDates({ startDate, endDate }) {
  if (startDate === endDate) return formatDate(startDate);
  return i18n.t('partners.dayRange', { first: formatDate(startDate), last: formatDate(endDate) });
}
