import { addDays, addMonths } from 'date-fns';

import { convertToCalendarDate, convertToLocalDate } from '../../utils/dates';

// An estimate further away than this says nothing useful.
const MAX_ESTIMATE_DAYS = 5 * 365;

/**
 * Returns `{ type, dueKm, kmRemaining, date, isEstimated }` for each enabled health item of `bike`,
 * soonest first. `date` is the earlier of the time limit and the day on which `kmPerDay` reaches
 * `dueKm`, or null with neither. `queuedRecords` are the bike's unsent entries and readings.
 */
export default function forecastMaintenance(bike, kmPerDay, queuedRecords = []) {
  const odometer = queuedRecords.reduce(
    (highest, record) => (record.km > highest.km ? record : highest),
    { km: bike.currentKm, date: bike.currentKmDate },
  );
  return bike.health.items
    .filter((item) => item.status !== 'disabled')
    .map((item) => forecastItem(queuedRecords.reduce(applyQueuedRecord, item), odometer, kmPerDay))
    .sort(compareDates);
}

/** Restarts the interval of `item` from `record`, if that is a later service of its type. */
function applyQueuedRecord(item, record) {
  const coversItem = record.type === item.type || record.additionalTypes?.includes(item.type);
  if (!coversItem || (item.hasRecord && record.date < item.lastDate)) return item;
  const { km, months } = item.interval;
  return {
    ...item,
    hasRecord: true,
    lastDate: record.date,
    dueKm: km ? record.km + km : null,
    dueDate: months
      ? convertToCalendarDate(addMonths(convertToLocalDate(record.date), months))
      : null,
  };
}

function forecastItem({ type, dueKm, dueDate }, odometer, kmPerDay) {
  const kmRemaining = dueKm === null ? null : dueKm - odometer.km;
  const kmDate = dueKm === null ? null : estimateDate(odometer.date, kmRemaining, kmPerDay);
  const isEstimated = kmDate !== null && (dueDate === null || kmDate < dueDate);
  return { type, dueKm, kmRemaining, date: isEstimated ? kmDate : dueDate, isEstimated };
}

function estimateDate(odometerDate, kmRemaining, kmPerDay) {
  if (!kmPerDay) return kmRemaining <= 0 ? odometerDate : null;
  const dayCount = Math.max(Math.ceil(kmRemaining / kmPerDay), -MAX_ESTIMATE_DAYS);
  if (dayCount > MAX_ESTIMATE_DAYS) return null;
  return convertToCalendarDate(addDays(convertToLocalDate(odometerDate), dayCount));
}

function compareDates(first, second) {
  if (first.date && second.date) return first.date.localeCompare(second.date);
  return Number(!first.date) - Number(!second.date);
}
