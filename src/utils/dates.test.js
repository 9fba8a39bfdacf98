import {
  addToDate,
  formatDate,
  formatDayAndTime,
  formatRelativeTime,
  getToday,
  toInstant,
} from './dates';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-31T23:30:00Z') }));
afterEach(() => jest.useRealTimers());

test('a plain date is shown unshifted on a phone that is west of Greenwich', () => {
  expect(new Date().getTimezoneOffset()).toBeGreaterThan(0);
  expect(formatDate('2027-11-01')).toBe('1 Nov 2027');
});

test('today is the date in Lagos', () => {
  expect(getToday()).toBe('2027-02-01');
});

test('adding a month clamps to the end of the month', () => {
  expect(addToDate('2027-01-31', { months: 1 })).toBe('2027-02-28');
});

test('a date and a time combine as Lagos time', () => {
  expect(toInstant('2027-02-02', '09:00')).toBe('2027-02-02T08:00:00.000Z');
});

test('a time names its day relative to today in Lagos', () => {
  expect(formatDayAndTime('2027-02-02T08:00:00Z')).toBe('Tomorrow, 9:00 am');
});

test.each([
  ['2027-01-31T23:31:00Z', 'Just now'],
  ['2027-01-31T23:25:00Z', '5 min ago'],
  ['2027-01-31T20:00:00Z', '3 hr ago'],
  ['2027-01-29T12:00:00Z', 'Fri 29 Jan'],
  ['2026-12-01T12:00:00Z', '1 Dec 2026'],
])('the relative time of %s is %s', (instant, expected) => {
  expect(formatRelativeTime(instant)).toBe(expected);
});
