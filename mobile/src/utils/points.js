import { convertToCalendarDate, formatDate } from './dates';
import { formatNumber } from './numbers';
import i18n from '../i18n';

/** Returns the translation options of a text that shows and is pluralized by `count`. */
export function buildCountOptions(count) {
  return { count, amount: formatNumber(count) };
}

export function formatPoints(points) {
  return i18n.t('passport.pointCount', buildCountOptions(points));
}

export function formatPointChange(points) {
  if (points === 0) return '0';
  return `${points < 0 ? '−' : '+'}${formatNumber(Math.abs(points))}`;
}

/** Formats the date of an ISO instant in the device's time zone. */
export function formatDateOfInstant(instant) {
  return formatDate(convertToCalendarDate(new Date(instant)));
}
