import { useMemo } from 'react';

import { findDueDate } from './dueDateKinds';
import { useDueDates } from '../../api/reminders';
import useQueuedItems from '../../offline/useQueuedItems';

/** The query of useDueDates, in whose `data` an unsent date, with `queuedItem`, takes precedence. */
export default function useLatestDueDates() {
  const query = useDueDates();
  const storedDates = query.data;
  const queuedItems = useQueuedItems('dueDate');

  const data = useMemo(() => {
    const queuedDates = queuedItems.map((item) => ({ ...item.body, queuedItem: item }));
    const unchangedDates = storedDates?.filter(
      ({ kind, bikeId }) => !findDueDate(queuedDates, kind, bikeId),
    );
    return unchangedDates && [...unchangedDates, ...queuedDates];
  }, [storedDates, queuedItems]);
  return { ...query, data };
}
