import moment from 'moment';

// Africa/Lagos is UTC+1 all year. Instants are shown in it, so both sides of a job read one time.
const LAGOS_UTC_OFFSET = '+01:00';
const PLAIN_DATE_FORMAT = 'YYYY-MM-DD';

/** A plain date parses as midnight UTC, which is the same calendar day in Lagos. */
function toLagosMoment(dateOrInstant) {
  return moment.utc(dateOrInstant).utcOffset(LAGOS_UTC_OFFSET);
}

/** Returns the Lagos calendar date of an instant, as `YYYY-MM-DD`. */
export function toPlainDate(instant) {
  return toLagosMoment(instant).format(PLAIN_DATE_FORMAT);
}

export function getToday() {
  return toPlainDate(Date.now());
}

/** Adds a duration such as `{ days: 7 }` or `{ years: 1, days: -1 }` to a plain date. */
export function addToDate(plainDate, duration) {
  return moment.utc(plainDate).add(duration).format(PLAIN_DATE_FORMAT);
}

/** Combines a plain date and an `HH:mm` time in Lagos into an RFC 3339 instant. */
export function toInstant(plainDate, time) {
  return moment(`${plainDate}T${time}${LAGOS_UTC_OFFSET}`).toISOString();
}

/** `1 Nov 2027` */
export function formatDate(dateOrInstant) {
  return toLagosMoment(dateOrInstant).format('D MMM YYYY');
}

/** `2:30 pm` */
export function formatTime(instant) {
  return toLagosMoment(instant).format('h:mm a');
}

/** `1 Nov 2027, 2:30 pm` */
export function formatDateTime(instant) {
  return `${formatDate(instant)}, ${formatTime(instant)}`;
}

/** `Today`, `Tomorrow`, `Yesterday`, `Mon 1 Nov` within a week, or else `1 Nov 2027`. */
export function formatDay(dateOrInstant) {
  return toLagosMoment(dateOrInstant).calendar(toLagosMoment(Date.now()), {
    sameDay: '[Today]',
    nextDay: '[Tomorrow]',
    lastDay: '[Yesterday]',
    nextWeek: 'ddd D MMM',
    lastWeek: 'ddd D MMM',
    sameElse: 'D MMM YYYY',
  });
}

/** `Today, 2:30 pm` */
export function formatDayAndTime(instant) {
  return `${formatDay(instant)}, ${formatTime(instant)}`;
}

/** `9:00 am – 11:00 am` */
export function formatTimeRange(startsAt, endsAt) {
  return `${formatTime(startsAt)} – ${formatTime(endsAt)}`;
}

/** `Just now`, `5 min ago`, `3 hr ago`, then the day. */
export function formatRelativeTime(instant) {
  const elapsedMinutes = moment().diff(instant, 'minutes');
  if (elapsedMinutes < 1) {
    return 'Just now';
  }
  if (elapsedMinutes < 60) {
    return `${elapsedMinutes} min ago`;
  }
  if (elapsedMinutes < 24 * 60) {
    return `${Math.floor(elapsedMinutes / 60)} hr ago`;
  }
  return formatDay(instant);
}
