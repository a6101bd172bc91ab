import { addDays, setHours } from 'date-fns';

import i18n from '../../i18n';
import { joinDetails } from '../../utils/bikes';
import { convertToLocalDate, formatDate } from '../../utils/dates';
import { formatKm } from '../../utils/numbers';

// iOS keeps 64 pending notifications per app: these, 10 for rides and 30 for bookings.
export const MAX_REMINDER_COUNT = 24;
const REMINDER_HOUR = 9;
// Days from the due date. A positive offset follows up on an item that is still open.
const MAINTENANCE_OFFSETS = [-5, 0, 7];
const DOCUMENT_OFFSETS = [-30, -7, 0, 7];

/** Returns the soonest notifications for the results of useForecasts and useLatestDueDates. */
export default function planReminders(forecasts, dueDates, now = new Date()) {
  const bikes = forecasts.map(({ bike }) => bike);
  return [
    ...forecasts.flatMap(({ bike, items }) => items.flatMap((item) => planService(bike, item))),
    ...dueDates.flatMap((dueDate) => planDocument(bikes, dueDate)),
  ]
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_REMINDER_COUNT);
}

function planService(bike, { type, date, dueKm, kmRemaining, isEstimated }) {
  if (!date) return [];
  const body = isEstimated
    ? i18n.t('reminders.alerts.estimatedBody', { km: formatKm(dueKm) })
    : i18n.t('reminders.alerts.datedBody', { date: formatDate(date) });
  // An estimate alone never makes an item overdue.
  const isDateCertain = !isEstimated || kmRemaining <= 0;
  const getStatus = (offset) => (offset > 0 && isDateCertain ? 'overdue' : 'due_soon');
  return MAINTENANCE_OFFSETS.map((offset) => ({
    id: `${bike.id}:${type}:${offset}`,
    date: getReminderTime(date, offset),
    title: joinDetails(i18n.t(`health.${getStatus(offset)}.${type}`), bike.model),
    body,
    screen: 'Reminders',
    screenParams: { bikeId: bike.id, maintenanceType: type },
  }));
}

function planDocument(bikes, { kind, bikeId, date }) {
  const bike = bikes.find(({ id }) => id === bikeId);
  if (bikeId && !bike) return [];
  return DOCUMENT_OFFSETS.map((offset) => ({
    id: `${bikeId ?? 'rider'}:${kind}:${offset}`,
    date: getReminderTime(date, offset),
    title: joinDetails(describeOffset(i18n.t(`reminders.kinds.${kind}`), offset), bike?.model),
    body: i18n.t('reminders.alerts.documentBody', { date: formatDate(date) }),
    screen: 'DueDateForm',
    screenParams: { bikeId, kind },
  }));
}

function describeOffset(name, offset) {
  if (offset === 0) return i18n.t('reminders.alerts.dueToday', { name });
  const key = offset < 0 ? 'reminders.alerts.dueIn' : 'reminders.alerts.overdueBy';
  return i18n.t(key, { name, dayCount: Math.abs(offset) });
}

function getReminderTime(dueDate, offset) {
  return setHours(addDays(convertToLocalDate(dueDate), offset), REMINDER_HOUR);
}
