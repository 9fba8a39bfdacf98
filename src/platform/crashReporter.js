import * as Sentry from '@sentry/react-native';

/** Starts Sentry if `dsn` is set. Without it, nothing is recorded or sent. */
export function createCrashReporter(dsn) {
  if (!dsn) {
    return { captureError() {} };
  }
  Sentry.init({ dsn, sendDefaultPii: false, maxBreadcrumbs: 0 });
  return { captureError: error => Sentry.captureException(error) };
}
