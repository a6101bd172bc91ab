import i18n from '../../i18n';
import { countDaysBetween, getToday } from '../../utils/dates';
import { describeRemaining } from '../../utils/maintenance';

const SOON_DAYS = 30;
const MAX_DAYS_IN_MONTHS = 730;
const DAYS_PER_YEAR = 365.25;

/** Returns the `{ label, tone }` of a calendar date that is a deadline. */
export function describeDeadline(date) {
  const daysRemaining = countDaysBetween(getToday(), date);
  if (daysRemaining === 0) return { label: i18n.t('reminders.dueToday'), tone: 'warning' };
  if (daysRemaining > MAX_DAYS_IN_MONTHS) {
    const count = Math.floor(daysRemaining / DAYS_PER_YEAR);
    return { label: i18n.t('reminders.leftYears', { count }), tone: 'success' };
  }
  const label = describeRemaining({ limitedBy: 'time', daysRemaining });
  if (daysRemaining < 0) return { label, tone: 'danger' };
  return { label, tone: daysRemaining <= SOON_DAYS ? 'warning' : 'success' };
}

/** Returns the `{ label, tone }` of an item of forecastMaintenance. */
export function describeForecast({ date, isEstimated, kmRemaining }) {
  if (date && !isEstimated) return describeDeadline(date);
  const kmLabel = describeRemaining({ limitedBy: 'km', kmRemaining });
  if (kmRemaining <= 0) return { label: kmLabel, tone: 'danger' };
  if (!date) return { label: kmLabel, tone: 'neutral' };
  // An estimate alone never makes an item overdue: the rider may have ridden less.
  if (date <= getToday()) return { label: i18n.t('reminders.checkOdometer'), tone: 'warning' };
  return describeDeadline(date);
}
