import * as Sentry from '@sentry/react-native';

import { createCrashReporter } from './crashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const dsn = 'https://key@sentry.invalid/1';

function applyBeforeSend(event) {
  createCrashReporter(dsn);
  return Sentry.init.mock.lastCall[0].beforeSend(event);
}

beforeEach(() => jest.clearAllMocks());

test('does not call Sentry without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('render failed'));

  expect(Sentry.init).not.toHaveBeenCalled();
  expect(Sentry.captureException).not.toHaveBeenCalled();
});

test('reports an error when a DSN is set', () => {
  const error = new Error('render failed');

  createCrashReporter(dsn).captureError(error);

  expect(Sentry.captureException).toHaveBeenCalledWith(error);
});

test('removes the user, request, breadcrumbs and extra data from an event', () => {
  const actual = applyBeforeSend({
    level: 'error',
    user: { email: 'ada@example.com' },
    request: { headers: { Authorization: 'Bearer token' } },
    breadcrumbs: [{ data: { url: '/geocode?address=Yaba' } }],
    extra: { password: 'secret' },
  });

  expect(actual).toEqual({ level: 'error' });
});

test.each([
  ['GET /media/7/full?expires=1&signature=abc failed', 'GET /media/7/full[redacted] failed'],
  ['invalid header Bearer abc.def', 'invalid header [redacted]'],
  ['token eyJhbGciOi.eyJzdWIi.c2ln-_x expired', 'token [redacted] expired'],
  ['no user ada+1@example.com', 'no user [redacted]'],
  ['cannot open tel:+234 (0) 912-000-0001', 'cannot open tel:[redacted]'],
  ['account 0123456789', 'account [redacted]'],
  ['point 6.50951,3.37112', 'point [redacted],[redacted]'],
  ['status 503 after 15000 ms', 'status 503 after 15000 ms'],
])('sends the exception message %j as %j', (value, expected) => {
  const actual = applyBeforeSend({ exception: { values: [{ type: 'Error', value }] } });

  expect(actual.exception.values).toEqual([{ type: 'Error', value: expected }]);
});
