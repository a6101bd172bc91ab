import { useShallow } from 'zustand/react/shallow';

import { useQueueStore } from './queueStore';

/**
 * Returns the user's unconfirmed items of `kind`, oldest first. An item is its QueueRequest with
 * `createdAt` in milliseconds and `error`, which is `{ code, params }` once it is rejected.
 */
export default function useQueuedItems(kind) {
  return useQueueStore(useShallow(({ items }) => items.filter((item) => item.kind === kind)));
}
