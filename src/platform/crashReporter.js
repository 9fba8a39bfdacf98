import * as Sentry from '@sentry/react-native';

import { redactEvent } from './redactEvent';

/** Starts Sentry if `dsn` is set. Without it, nothing is recorded or sent. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { captureError() {} };
  }
  Sentry.init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs hold request URLs and console output, and a native crash bypasses beforeSend.
    maxBreadcrumbs: 0,
    beforeSend: redactEvent,
  });
  return { captureError: error => Sentry.captureException(error) };
}
