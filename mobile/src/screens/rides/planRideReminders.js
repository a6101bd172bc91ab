import { setHours, startOfDay, subDays, subHours } from 'date-fns';

import { formatRideTime } from './rideTimes';
import i18n from '../../i18n';

// The share of the operating system's limit; see planReminders.
export const MAX_RIDE_REMINDER_COUNT = 10;
const EVE_HOUR = 19;

/** Returns the soonest notifications: on the evening before each ride, and an hour before it. */
export default function planRideReminders(rides, now = new Date()) {
  return rides
    .flatMap((ride) => {
      const start = new Date(ride.startsAt);
      return [
        buildReminder(ride, 'eve', setHours(startOfDay(subDays(start, 1)), EVE_HOUR)),
        buildReminder(ride, 'soon', subHours(start, 1)),
      ];
    })
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_RIDE_REMINDER_COUNT);
}

function buildReminder(ride, stage, date) {
  return {
    id: `${ride.id}:${stage}`,
    date,
    title: i18n.t(`rides.alerts.${stage}`, { title: ride.title, time: formatRideTime(ride) }),
    body: i18n.t('rides.alerts.body', { meetingPoint: ride.meetingPoint }),
    screen: 'RideDetail',
    screenParams: { rideId: ride.id },
  };
}
