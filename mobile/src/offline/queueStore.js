import { create } from 'zustand';

/**
 * The upload queue of the signed-in user, for display. Only UploadQueue writes to it.
 * `progress` maps the id of each item in flight to `{ fileId, fraction }`.
 * `awaitedIds` are the items whose form is still waiting for the server's response.
 */
export const useQueueStore = create(() => ({
  queue: null,
  items: [],
  progress: {},
  awaitedIds: [],
}));
