import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isExists } from 'date-fns/isExists';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import i18n from '../i18n';

// A calendar date is a "YYYY-MM-DD" string. It has no time zone, and strings compare by date.

const EASTERNMOST_UTC_OFFSET_MS = -2 * 60 * 60 * 1000;
const ISO_DATE = /^(\d{4})-(\d{2})-(\d{2})$/;
const SEPARATED_DATE = /^(\d{1,2})[/.\s-]+(\d{1,2})[/.\s-]+(\d{4}|\d{2})$/;
const COMPACT_DATE = /^(\d{2})(\d{2})(\d{4}|\d{2})$/;

export function convertToCalendarDate(localDate) {
  return lightFormat(localDate, 'yyyy-MM-dd');
}

export function convertToLocalDate(calendarDate) {
  return parseISO(calendarDate);
}

/** Returns the latest date that is today anywhere in Brazil; the server refuses later ones. */
export function getLatestAllowedDate() {
  return new Date(Date.now() + EASTERNMOST_UTC_OFFSET_MS).toISOString().slice(0, 10);
}

export function getToday() {
  return [convertToCalendarDate(new Date()), getLatestAllowedDate()].sort()[0];
}

export function countDaysBetween(earlierDate, laterDate) {
  return differenceInCalendarDays(parseISO(laterDate), parseISO(earlierDate));
}

/** Parses a typed day, month and year, or an ISO date, into a calendar date or null. */
export function parseDate(text) {
  const trimmed = text.trim();
  const parts =
    ISO_DATE.exec(trimmed)?.slice(1).reverse() ??
    (SEPARATED_DATE.exec(trimmed) ?? COMPACT_DATE.exec(trimmed))?.slice(1);
  if (!parts) return null;
  const [day, month] = parts.map(Number);
  const year = Number(parts[2].padStart(4, '20'));
  return isExists(year, month - 1, day)
    ? convertToCalendarDate(new Date(year, month - 1, day))
    : null;
}

/** Inserts slashes while digits are typed, since the number pad has no slash key. */
export function maskDate(text) {
  const match = /^(\d{2})\/?(\d{1,2})(?:\/?(\d{1,4}))?$/.exec(text);
  return match ? match.slice(1).filter(Boolean).join('/') : text;
}

export function formatDate(calendarDate) {
  return calendarDate.split('-').reverse().join('/');
}

/** Formats "2027-01" as "jan". */
export function formatMonthName(month) {
  return i18n.t('common.shortMonths').split(' ')[Number(month.slice(5, 7)) - 1];
}

/** Formats "2027-01" as "jan/2027". */
export function formatMonth(month) {
  return `${formatMonthName(month)}/${month.slice(0, 4)}`;
}
