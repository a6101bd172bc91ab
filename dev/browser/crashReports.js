export default {
  /** Logs like an uncaught error, so that it fails a Playwright test. */
  reportError: (error) => window.reportError(error),
};
