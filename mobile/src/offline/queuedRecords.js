import useQueuedItems from './useQueuedItems';

/** Returns the entry or reading of a queue item in the shape of a stored one, with `queuedItem`. */
export function buildQueuedRecord(item) {
  return {
    ...item.body,
    id: item.id,
    bikeId: item.path.bikeId,
    attachments: item.files,
    queuedItem: item,
  };
}

/** Returns the bike's queued records of `kind`, which is "entry" or "reading". */
export function useQueuedRecords(kind, bikeId) {
  return useQueuedItems(kind)
    .filter((item) => item.path.bikeId === bikeId)
    .map(buildQueuedRecord);
}

/** Returns the bike's `currentKm` and `currentKmDate` as they will be once the queue is sent. */
export function useLatestKm({ id, currentKm, currentKmDate }) {
  const records = [...useQueuedRecords('entry', id), ...useQueuedRecords('reading', id)];
  const [highest] = records
    .filter((record) => !record.queuedItem.error && record.km > currentKm)
    .sort((first, second) => second.km - first.km);
  return highest
    ? { currentKm: highest.km, currentKmDate: highest.date }
    : { currentKm, currentKmDate };
}
