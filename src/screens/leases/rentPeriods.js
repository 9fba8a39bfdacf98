/** Returns the kobo left to pay on the whole lease, rent that is not yet due included. */
export function calculateRemainingRent({ lease, due_dates: dueDates }) {
  return Math.max(lease.rent_kobo * dueDates.length - lease.paid_kobo, 0);
}

/** Spreads the server's totals over its due dates, oldest first. */
export function listRentPeriods({ lease, due_dates: dueDates }) {
  return dueDates.map((dueDate, index) => {
    const cumulativeKobo = lease.rent_kobo * (index + 1);
    return {
      dueDate,
      isDue: cumulativeKobo <= lease.due_kobo,
      unpaidKobo: Math.min(Math.max(cumulativeKobo - lease.paid_kobo, 0), lease.rent_kobo),
    };
  });
}

/** Returns the arrears, or else what is left of the next unpaid period. */
export function suggestPaymentAmount(detail) {
  const nextUnpaidPeriod = listRentPeriods(detail).find(period => period.unpaidKobo > 0);
  return detail.lease.arrears_kobo || (nextUnpaidPeriod?.unpaidKobo ?? 0);
}
