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
    return this.status === null || this.status === 429 || this.status >= 500;
  }
}
