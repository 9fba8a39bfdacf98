import { buildEscrow } from './buildEscrow';
import { buildMedia } from './fakeServer';

const REPORTED_AT = '2027-01-04T09:00:00Z';
const CLIENT = { id: 'user-1', name: 'Ada Obi', phone: '+2348031234567' };
const ARTISAN = { id: 'artisan-1', name: 'Chinedu Okafor', phone: '+2348097654321' };

export function buildJobSummary(overrides) {
  return {
    id: 'job-1',
    category: 'plumbing',
    title: 'Leaking kitchen sink',
    urgency: 'normal',
    status: 'open',
    area_name: 'Yaba, Lagos',
    quote_count: 0,
    is_disputed: false,
    created_at: REPORTED_AT,
    ...overrides,
  };
}

/** Builds an open job as a matched artisan sees it. */
export function buildNearbyJob(overrides) {
  return {
    ...buildJobSummary(),
    description: 'Water drips from the pipe under the sink.',
    photos: [buildMedia('photo-1')],
    viewer_side: 'professional',
    distance_km: 2,
    quotes: [],
    timeline: [],
    advances: [],
    questions: [],
    visits: [],
    change_orders: [],
    reviews: [],
    allowed_actions: ['ask_question', 'send_quote'],
    ...overrides,
  };
}

/** Builds an open job that the default user reported. */
export function buildJob(overrides) {
  return buildNearbyJob({
    viewer_side: 'client',
    distance_km: undefined,
    address: '14 Herbert Macaulay Way, Yaba',
    requester: CLIENT,
    allowed_actions: [],
    ...overrides,
  });
}

export function buildQuotedJob(...quotes) {
  return buildJob({ status: 'quoted', quote_count: quotes.length, quotes });
}

export function buildFundedJob(overrides) {
  return buildJob({
    status: 'accepted',
    artisan: ARTISAN,
    accepted_quote_id: 'quote-1',
    quotes: [buildQuote({ status: 'accepted', allowed_actions: [] })],
    escrow: buildEscrow(),
    thread_id: 'escrow-1',
    ...overrides,
  });
}

/** Builds a sent quote of 2 × ₦5,000 labour and ₦3,000 of materials. `artisan` may be partial. */
export function buildQuote({ artisan, ...overrides } = {}) {
  return {
    id: 'quote-1',
    job_id: 'job-1',
    artisan_id: ARTISAN.id,
    artisan: {
      user_id: ARTISAN.id,
      kind: 'artisan',
      name: ARTISAN.name,
      trades: ['plumbing'],
      area_name: 'Yaba, Lagos',
      is_verified: true,
      rating_avg: 4.5,
      rating_count: 12,
      completed_count: 14,
      ...artisan,
    },
    items: [
      buildQuoteItem({ desc: 'Replace the trap', qty: 2, unit_kobo: 500_000 }),
      buildQuoteItem({ desc: 'PVC trap', type: 'material', qty: 1, unit_kobo: 300_000 }),
    ],
    labour_kobo: 1_000_000,
    materials_kobo: 300_000,
    total_kobo: 1_300_000,
    days: 2,
    valid_until: '2027-01-11',
    status: 'sent',
    approval_state: 'not_required',
    pay_supplier: false,
    allowed_actions: ['accept', 'reject'],
    created_at: REPORTED_AT,
    ...overrides,
  };
}

export function buildQuoteItem({ qty, unit_kobo, ...overrides }) {
  return {
    type: 'labour',
    qty,
    unit_kobo,
    total_kobo: qty * unit_kobo,
    from_supplier: false,
    ...overrides,
  };
}

export function buildJobEvent(kind, overrides) {
  return { id: `event-${kind}`, kind, at: REPORTED_AT, ...overrides };
}
