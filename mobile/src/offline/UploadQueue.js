import { deleteAllItems, deleteItem, readItems, writeItem } from './queueStorage';
import { useQueueStore } from './queueStore';
import sendItem, { isStoredFile } from './sendItem';
import ApiError from '../api/ApiError';
import { useConnection } from '../stores/connection';

const RESPONSE_WAIT_MS = 8000;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 5 * 60 * 1000;

/** Doubles with each failure. The jitter spreads the retries of many phones after an outage. */
export function computeRetryDelay(failureCount) {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS);
  return delayMs * (1 - Math.random() / 4);
}

/** True when the server refused the item itself, so only an edit can make it succeed. */
function isRejection(error, item) {
  if (!(error instanceof ApiError) || error.isTransient || error.status === 401) return false;
  const hasExpiredUpload = error.code === 'media_unavailable' && item.uploadedFileIds.length > 0;
  return !hasExpiredUpload;
}

function throwStorageError(cause) {
  throw Object.assign(new Error('The device could not store a queue item.', { cause }), {
    code: 'device_storage_failed',
  });
}

/** Resolves to the result of `promise`, or to undefined after timeoutMs. */
function raceTimeout(promise, timeoutMs) {
  let timer;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, timeoutMs);
  });
  return Promise.race([promise, timeout]).finally(() => clearTimeout(timer));
}

/** The records that one user has saved and the server has not confirmed. See docs/offline.md. */
export default class UploadQueue {
  /** Item id to item, oldest first. */
  items = new Map();
  /** Item id to the `{ controller, progress }` of its request in flight. */
  attempts = new Map();
  /** Item id to `{ failureCount, retryAt }`. */
  backoffs = new Map();
  awaitedIds = new Set();
  isOpen = false;

  constructor(userId, adapters, queryClient) {
    this.userId = userId;
    this.adapters = adapters;
    this.queryClient = queryClient;
  }

  /** Loads the stored items and starts to send them. Resolves when they are loaded. */
  open() {
    this.isOpen = true;
    this.publishState();
    this.loading = this.loadItems().catch(this.adapters.crashReports.reportError);
    return this.loading;
  }

  /** Aborts the requests, so none is sent with the next user's token. The items stay stored. */
  close() {
    this.isOpen = false;
    clearTimeout(this.timer);
    this.attempts.forEach(({ controller }) => controller.abort());
    useQueueStore.setState(useQueueStore.getInitialState());
  }

  /** Stores a record, replacing the item with the same id, and tries to send it. See useEnqueue. */
  async enqueue({ files = [], invalidates = [], ...request }) {
    await this.loading;
    const savedFiles = await Promise.all(files.map((file) => this.saveFile(file))).catch(
      throwStorageError,
    );
    const previousItem = this.items.get(request.id);
    const item = {
      ...request,
      files: savedFiles,
      invalidates,
      createdAt: previousItem?.createdAt ?? Date.now(),
      uploadedFileIds: previousItem?.uploadedFileIds ?? [],
      error: null,
    };
    this.abortAttempt(item.id);
    this.awaitedIds.add(item.id);
    try {
      await this.storeItem(item);
      const outcome = this.canSend()
        ? await raceTimeout(this.attemptItem(item), RESPONSE_WAIT_MS)
        : null;
      if (outcome?.rejection) {
        // The form still holds the input and shows the reason, so this version is withdrawn.
        await (previousItem ? this.storeItem(previousItem) : this.removeItem(item.id));
        throw outcome.rejection;
      }
      return { isSent: Boolean(outcome?.isSent), record: outcome?.record };
    } finally {
      this.awaitedIds.delete(item.id);
      this.publishState();
      this.sendNextItem();
    }
  }

  /** Sends the waiting items without waiting for their backoff. */
  flush() {
    this.backoffs.clear();
    this.sendNextItem();
  }

  /** Tries every item once, rejected ones too. Rejects at the first transient failure. */
  async retryAll() {
    for (const itemId of [...this.items.keys()]) {
      if (!this.isOpen || !this.items.has(itemId) || this.attempts.has(itemId)) continue;
      this.items.set(itemId, { ...this.items.get(itemId), error: null });
      const { failure } = await this.attemptItem(this.items.get(itemId));
      if (failure) throw failure;
    }
  }

  /** Resolves to false when the item has been sent meanwhile. */
  async discard(itemId) {
    const item = this.items.get(itemId);
    if (!item) return false;
    this.abortAttempt(itemId);
    await this.removeItem(itemId);
    // An attempt whose response was lost has created the record, which the lists must then show.
    this.refetchQueries(item);
    this.sendNextItem();
    return true;
  }

  /** Deletes every item and file of the user. */
  async clear() {
    [...this.items.keys()].forEach((itemId) => this.abortAttempt(itemId));
    this.items.clear();
    this.publishState();
    await deleteAllItems(this.userId);
    await this.adapters.fileStore.deleteFilesExcept(this.userId, []);
  }

  async loadItems() {
    const { fileStore } = this.adapters;
    const { items, invalidCount } = await readItems(this.userId);
    for (const item of items) {
      const files = await Promise.all(item.files.map((file) => this.locateFile(file)));
      this.items.set(item.id, { ...item, files });
    }
    this.publishState();
    this.sendNextItem();
    if (invalidCount > 0)
      throw new Error(`The upload queue has invalidCount=${invalidCount} items.`);
    // Files are deleted only here, because an open form may still use those of a sent item.
    await fileStore.deleteFilesExcept(
      this.userId,
      items.flatMap((item) => item.files),
    );
  }

  async saveFile(file) {
    if (!file.uri) return file;
    return { ...file, uri: await this.adapters.fileStore.saveFile(this.userId, file) };
  }

  async locateFile(file) {
    if (isStoredFile(file)) return file;
    return { ...file, uri: await this.adapters.fileStore.findFile(this.userId, file) };
  }

  canSend() {
    return this.isOpen && useConnection.getState().isConnected;
  }

  /** Starts the oldest item that is due, or sets a timer for the first one that will be. */
  sendNextItem() {
    clearTimeout(this.timer);
    if (!this.canSend() || this.attempts.size > 0) return;
    const getRetryAt = (item) => this.backoffs.get(item.id)?.retryAt ?? 0;
    const waitingItems = [...this.items.values()].filter(
      (item) => !item.error && !this.awaitedIds.has(item.id),
    );
    const dueItem = waitingItems.find((item) => getRetryAt(item) <= Date.now());
    if (dueItem) {
      this.attemptItem(dueItem);
    } else if (waitingItems.length > 0) {
      const delayMs = Math.min(...waitingItems.map(getRetryAt)) - Date.now();
      this.timer = setTimeout(() => this.sendNextItem(), delayMs);
    }
  }

  /** Resolves to `{ isSent, record }`, `{ rejection }`, `{ failure }`, or `{}` when aborted. */
  async attemptItem(item) {
    const attempt = { controller: new AbortController(), progress: {} };
    const { signal } = attempt.controller;
    this.attempts.set(item.id, attempt);
    this.publishState();
    try {
      const record = await sendItem(item, {
        uploads: this.adapters.uploads,
        signal,
        onProgress: (progress) => {
          attempt.progress = progress;
          this.publishState();
        },
        onFileUploaded: (fileId) => {
          const uploadedFileIds = [...this.items.get(item.id).uploadedFileIds, fileId];
          return this.updateItem(item.id, { uploadedFileIds });
        },
      });
      this.completeItem(item, signal);
      return { isSent: true, record };
    } catch (error) {
      return signal.aborted ? {} : this.recordFailure(item, error);
    }
  }

  /** The item stays in the lists until their refetch brings the stored record. */
  async completeItem(item, signal) {
    await this.refetchQueries(item);
    if (signal.aborted) return;
    this.abortAttempt(item.id);
    const removal = this.removeItem(item.id);
    this.sendNextItem();
    await removal.catch(this.adapters.crashReports.reportError);
  }

  async recordFailure(item, error) {
    const isRejected = isRejection(error, item);
    if (!(error instanceof ApiError)) this.adapters.crashReports.reportError(error);
    const failureCount = (this.backoffs.get(item.id)?.failureCount ?? 0) + 1;
    this.backoffs.set(item.id, {
      failureCount,
      retryAt: Date.now() + computeRetryDelay(failureCount),
    });
    this.attempts.delete(item.id);
    await this.updateItem(item.id, {
      error: isRejected ? { code: error.code, params: error.params } : null,
      // The server deletes an upload that stays unattached for 7 days.
      ...(error.code === 'media_unavailable' && { uploadedFileIds: [] }),
    });
    this.sendNextItem();
    return isRejected ? { rejection: error } : { failure: error };
  }

  abortAttempt(itemId) {
    this.attempts.get(itemId)?.controller.abort();
    this.attempts.delete(itemId);
    this.backoffs.delete(itemId);
  }

  refetchQueries({ invalidates }) {
    return Promise.all(
      invalidates.map((queryKey) => this.queryClient.invalidateQueries({ queryKey })),
    );
  }

  /** Rejects, and changes nothing, when the device cannot store the item. */
  async storeItem(item) {
    await writeItem(this.userId, item).catch(throwStorageError);
    this.items.set(item.id, item);
    this.publishState();
  }

  /** A failed write is only reported: after a restart, the item repeats a step. */
  async updateItem(itemId, changes) {
    const item = { ...this.items.get(itemId), ...changes };
    this.items.set(itemId, item);
    this.publishState();
    await writeItem(this.userId, item).catch(this.adapters.crashReports.reportError);
  }

  async removeItem(itemId) {
    this.items.delete(itemId);
    this.publishState();
    await deleteItem(this.userId, itemId);
  }

  publishState() {
    if (!this.isOpen) return;
    const progress = [...this.attempts].map(([itemId, attempt]) => [itemId, attempt.progress]);
    useQueueStore.setState({
      queue: this,
      items: [...this.items.values()],
      progress: Object.fromEntries(progress),
      awaitedIds: [...this.awaitedIds],
    });
  }
}
