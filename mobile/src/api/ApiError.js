/** A proxy returns 408 when an upload stalls. */
const TRANSIENT_STATUSES = [408, 429];

/** A failed request. `code` is the server's error code, or "network" when no response arrived. */
export default class ApiError extends Error {
  constructor({ code, message, params = {}, status = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
    this.status = status;
  }

  /** True when the same request may succeed later. */
  get isTransient() {
    return this.status === null || TRANSIENT_STATUSES.includes(this.status) || this.status >= 500;
  }
}
