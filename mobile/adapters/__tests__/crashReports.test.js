import * as Sentry from '@sentry/react-native';

import { scrubEvent } from '../../src/utils/crashReportScrubbing';
import crashReports from '../crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn() }));

test('without a DSN, Sentry does not start', () => {
  crashReports.start(undefined);
  expect(Sentry.init).not.toHaveBeenCalled();
});

test('with a DSN, events are scrubbed', () => {
  crashReports.start('https://key@sentry.test/1');
  expect(Sentry.init).toHaveBeenCalledWith(
    expect.objectContaining({ sendDefaultPii: false, beforeSend: scrubEvent }),
  );
});
