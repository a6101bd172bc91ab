import i18n from '../../i18n';
import { convertToCalendarDate, formatDate } from '../../utils/dates';

/** Formats an ISO instant as the time since then, or as its date after a week. */
export default function formatAge(instant) {
  const date = new Date(instant);
  const minuteCount = Math.floor((Date.now() - date.getTime()) / 60_000);
  const hourCount = Math.floor(minuteCount / 60);
  const dayCount = Math.floor(hourCount / 24);
  if (minuteCount < 1) return i18n.t('clubs.age.now');
  if (hourCount < 1) return i18n.t('clubs.age.minutes', { minuteCount });
  if (dayCount < 1) return i18n.t('clubs.age.hours', { hourCount });
  if (dayCount < 7) return i18n.t('clubs.age.days', { count: dayCount });
  return formatDate(convertToCalendarDate(date));
}
