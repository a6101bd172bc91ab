import * as Sentry from '@sentry/react-native';

import { scrubBreadcrumb, scrubEvent } from '../src/utils/crashReportScrubbing';

export default {
  /** Starts Sentry. Without `dsn`, nothing is collected or sent. */
  start(dsn) {
    if (!dsn) return;
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeSend: scrubEvent,
      beforeBreadcrumb: scrubBreadcrumb,
    });
  },

  reportError(error, componentStack) {
    Sentry.captureException(error, componentStack && { contexts: { react: { componentStack } } });
  },
};
