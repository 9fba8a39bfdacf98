// Readers of the API's `JobDetail`.
import { isSent } from '../../quotes/offerStatus';

export function isAllowed(job, action) {
  return job.allowed_actions.includes(action);
}

export function isDisputed(job) {
  return job.escrow?.status === 'disputed';
}

/** False for an artisan who has not been hired. */
export function isParty(job) {
  return job.viewer_side === 'client' || Boolean(job.accepted_quote_id);
}

export function findOpenChangeOrder(job) {
  return job.change_orders.find(isSent);
}

export function findLatestEvent(job, ...kinds) {
  return job.timeline.findLast(event => kinds.includes(event.kind));
}
