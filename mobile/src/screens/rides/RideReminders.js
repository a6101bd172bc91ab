import { useCallback } from 'react';

import planRideReminders from './planRideReminders';
import { useAttendedRides } from '../../api/rides';
import useLiveCommunity from '../community/useLiveCommunity';
import useScheduledGroup from '../reminders/useScheduledGroup';

/** Keeps the reminders of the rider's confirmed rides scheduled on the device. Renders nothing. */
export default function RideReminders() {
  const rides = useAttendedRides().data;
  const planNotifications = useCallback(() => (rides ? planRideReminders(rides) : null), [rides]);
  useLiveCommunity();
  useScheduledGroup('rides', planNotifications);
  return null;
}
