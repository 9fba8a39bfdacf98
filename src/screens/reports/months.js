// A month is `YYYY-MM` in Lagos, and a range is `{ from, to }` with both months included.
import moment from 'moment';

import { getToday } from '../../utils/dates';

const MONTH_FORMAT = 'YYYY-MM';
const SELECTABLE_MONTH_COUNT = 72;

export const MAX_RANGE_MONTH_COUNT = 24;

export function formatMonth(month, format = 'MMMM YYYY') {
  return moment.utc(month).format(format);
}

export function getCurrentMonth() {
  return formatMonth(getToday(), MONTH_FORMAT);
}

function addMonths(month, monthCount) {
  return moment.utc(month).add(monthCount, 'months').format(MONTH_FORMAT);
}

export function getRecentRange(monthCount) {
  const to = getCurrentMonth();
  return { from: addMonths(to, 1 - monthCount), to };
}

/** `Aug 2026 – Jan 2027`, or `January 2027` for one month. */
export function formatRange({ from, to }) {
  return from === to
    ? formatMonth(from)
    : `${formatMonth(from, 'MMM YYYY')} – ${formatMonth(to, 'MMM YYYY')}`;
}

/** Returns `Select` options from this month backwards. */
export function listMonthOptions(format) {
  const currentMonth = getCurrentMonth();
  return Array.from({ length: SELECTABLE_MONTH_COUNT }, (_, index) => {
    const month = addMonths(currentMonth, -index);
    return { value: month, label: formatMonth(month, format) };
  });
}

/** Sets the first month, and moves the last only as far as keeps the range valid. */
export function setRangeStart(range, from) {
  return { from, to: clampMonth(range.to, from, addMonths(from, MAX_RANGE_MONTH_COUNT - 1)) };
}

/** Sets the last month, and moves the first only as far as keeps the range valid. */
export function setRangeEnd(range, to) {
  return { from: clampMonth(range.from, addMonths(to, 1 - MAX_RANGE_MONTH_COUNT), to), to };
}

function clampMonth(month, minMonth, maxMonth) {
  if (month < minMonth) {
    return minMonth;
  }
  return month > maxMonth ? maxMonth : month;
}
