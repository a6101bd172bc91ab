import i18n from '../../i18n';
import { convertToCalendarDate, countDaysBetween, formatDate } from '../../utils/dates';

const MINUTE_MS = 60_000;
const MAX_RELATIVE_DAYS = 6;

/** Formats the time since `instant` as "agora", "há 5 min", "há 3 h", "ontem" or a date. */
export default function formatAge(instant, now = new Date()) {
  const minuteCount = Math.floor((now - new Date(instant)) / MINUTE_MS);
  if (minuteCount < 1) return i18n.t('notifications.age.now');
  if (minuteCount < 60) return i18n.t('notifications.age.minutes', { count: minuteCount });

  const date = convertToCalendarDate(new Date(instant));
  const dayCount = countDaysBetween(date, convertToCalendarDate(now));
  if (dayCount === 0) {
    return i18n.t('notifications.age.hours', { count: Math.floor(minuteCount / 60) });
  }
  if (dayCount > MAX_RELATIVE_DAYS) return formatDate(date);
  return i18n.t('notifications.age.days', { count: dayCount });
}
