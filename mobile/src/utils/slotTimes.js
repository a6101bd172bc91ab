import i18n from '../i18n';
import { convertToLocalDate, countDaysBetween, formatDate } from './dates';

// Slots display in the partner's time zone, whose offset the server sends as `utcOffsetMin`.

export const MINUTE_MS = 60_000;
const RELATIVE_DAY_KEYS = { '-1': 'yesterday', 0: 'today', 1: 'tomorrow' };

function convertToPartnerTime(instant, utcOffsetMin) {
  return new Date(new Date(instant).getTime() + utcOffsetMin * MINUTE_MS).toISOString();
}

export function getPartnerDate(instant, utcOffsetMin) {
  return convertToPartnerTime(instant, utcOffsetMin).slice(0, 10);
}

/** False for null, and for the expired slot of a cached response. */
export function isSlotInFuture(slotStart) {
  return Date.parse(slotStart) > Date.now();
}

/** Formats as "14:30". */
export function formatTime(instant, utcOffsetMin) {
  return convertToPartnerTime(instant, utcOffsetMin).slice(11, 16);
}

export function formatWeekday(date) {
  return i18n.t('bookings.shortWeekdays').split(' ')[convertToLocalDate(date).getDay()];
}

/** Formats a calendar date as "Tomorrow" or "Tue 16/06", or in full in another year. */
export function formatDay(date, today) {
  const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
  if (relativeKey) return i18n.t(`bookings.${relativeKey}`);
  if (date.slice(0, 4) !== today.slice(0, 4)) return formatDate(date);
  return `${formatWeekday(date)} ${formatDate(date).slice(0, 5)}`;
}

/** Formats as "Tomorrow, 14:30". */
export function formatDayAndTime(instant, utcOffsetMin) {
  const today = getPartnerDate(Date.now(), utcOffsetMin);
  const day = formatDay(getPartnerDate(instant, utcOffsetMin), today);
  return `${day}, ${formatTime(instant, utcOffsetMin)}`;
}

/** Formats as "45 min", "2 h" or "1 h 30 min". */
export function formatDuration(durationMin) {
  const hours = Math.floor(durationMin / 60);
  const minutes = durationMin % 60;
  return [hours && `${hours}\u00A0h`, minutes && `${minutes}\u00A0min`].filter(Boolean).join(' ');
}
