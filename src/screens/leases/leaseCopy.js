import { formatDate, getToday } from '../../utils/dates';
import { formatNaira } from '../../utils/money';

const RENT_PERIODS = { monthly: 'a month', yearly: 'a year' };

export function formatRent(terms) {
  return `${formatNaira(terms.rent_kobo)} ${RENT_PERIODS[terms.rent_cycle]}`;
}

export function formatTerm(terms) {
  return `${formatDate(terms.start_date)} – ${formatDate(terms.end_date)}`;
}

export function formatUnitAddress(lease) {
  return `${lease.unit_label}, ${lease.address}`;
}

/** A lease has no name or email after its tenant's account is erased. */
export function getTenantName(lease) {
  return (
    lease.tenant?.name ||
    lease.offplatform_tenant_name ||
    lease.invite_email ||
    'Tenant not on Ulofix'
  );
}

export function hasLeaseBegun(lease) {
  return lease.start_date <= getToday();
}

/** Returns the props of a `StatusPill`. */
export function describeLeaseStatus(lease) {
  if (lease.status === 'ended') {
    return { label: lease.is_cancelled ? 'Cancelled' : 'Ended', tone: 'neutral' };
  }
  if (lease.invitation_status) {
    return lease.invitation_status === 'declined'
      ? { label: 'Declined', tone: 'warning' }
      : { label: 'Invited', tone: 'info' };
  }
  return hasLeaseBegun(lease)
    ? { label: 'Active', tone: 'success' }
    : { label: 'Upcoming', tone: 'info' };
}
