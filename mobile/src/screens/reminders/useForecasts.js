import { useMemo } from 'react';

import forecastMaintenance from './forecastMaintenance';
import { useBikes } from '../../api/bikes';
import { useRidingPaces } from '../../api/reminders';
import { useQueueStore } from '../../offline/queueStore';

/** Returns `{ bike, kmPerDay, items }` for each bike, or undefined until the bikes have loaded. */
export default function useForecasts() {
  const bikes = useBikes().data;
  const paces = useRidingPaces().data;
  const queuedItems = useQueueStore((state) => state.items);

  return useMemo(
    () =>
      bikes?.map((bike) => {
        const kmPerDay = paces?.find(({ bikeId }) => bikeId === bike.id)?.kmPerDay;
        const queuedRecords = queuedItems
          .filter(({ path, body, error }) => path?.bikeId === bike.id && 'km' in body && !error)
          .map(({ body }) => body);
        return { bike, kmPerDay, items: forecastMaintenance(bike, kmPerDay, queuedRecords) };
      }),
    [bikes, paces, queuedItems],
  );
}
