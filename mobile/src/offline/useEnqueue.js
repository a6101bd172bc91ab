import { useQueueStore } from './queueStore';

/**
 * @typedef {object} QueueRequest
 * @property {'checkin' | 'dueDate' | 'entry' | 'reading'} kind
 * @property {string} id The record's client-generated id, which is added to the body.
 * @property {string} route The route that creates the record. It must be idempotent by id.
 * @property {object} [path]
 * @property {object} body
 * @property {object[]} [files] Local files `{ id, kind, name, uri }`, uploaded first.
 * @property {string} [filesField] The body field for the file id; an array if it ends in "Ids".
 * @property {{ route: string, path: object }} [update] Pass it when the user edits a queued
 *   record: an earlier version may be on the server, so the body is also sent to this route.
 * @property {unknown[][]} [invalidates] The query keys to refetch once the record is stored.
 * @property {{ name: string, params: object }} [editRoute] The form that edits the record. It also
 *   receives the param `queuedItem`.
 */

function enqueue(request) {
  return useQueueStore.getState().queue.enqueue(request);
}

/**
 * Returns enqueue(request: QueueRequest), which stores the record on the device and, when online,
 * waits a few seconds for the server. It resolves to `{ isSent, record }`. If the server refuses
 * the record in that time, it rejects with the ApiError and leaves the queue as it was.
 */
export default function useEnqueue() {
  return enqueue;
}
