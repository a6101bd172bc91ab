import { useCallback } from 'react';

import planReminders from './planReminders';
import useForecasts from './useForecasts';
import useLatestDueDates from './useLatestDueDates';
import useScheduledGroup from './useScheduledGroup';

/** Keeps the maintenance and document reminders scheduled on the device. Renders nothing. */
export default function DueReminders() {
  const forecasts = useForecasts();
  const dueDates = useLatestDueDates().data;
  const planNotifications = useCallback(
    () => (forecasts && dueDates ? planReminders(forecasts, dueDates) : null),
    [forecasts, dueDates],
  );
  useScheduledGroup('due', planNotifications);
  return null;
}
