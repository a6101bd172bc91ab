import { lightFormat } from 'date-fns';

import { convertToCalendarDate } from '../../utils/dates';
import { formatDay } from '../../utils/slotTimes';

// Rides display in the time zone of the device.

export const getRideDate = (ride) => convertToCalendarDate(new Date(ride.startsAt));

export const formatRideTime = (ride) => lightFormat(new Date(ride.startsAt), 'HH:mm');

export const hasRideStarted = (ride) => Date.parse(ride.startsAt) <= Date.now();

/** Formats as "Tomorrow, 07:00" or "Sun 21/06, 07:00". */
export function formatRideStart(ride) {
  const day = formatDay(getRideDate(ride), convertToCalendarDate(new Date()));
  return `${day}, ${formatRideTime(ride)}`;
}
