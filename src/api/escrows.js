import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Every resource that shows the state of an escrow. */
export const ESCROW_RESOURCES = [
  'escrows',
  'jobs',
  'orders',
  'material-requests',
  'approvals',
  'home',
  'wallet',
  'threads',
];

const ACCEPT_URLS = {
  quote: '/quotes/{id}/accept',
  change_order: '/change-orders/{id}/accept',
  supplier_quote: '/supplier-quotes/{id}/accept',
};

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Escrow']>} */
export function useEscrow(escrowId, options) {
  return useApiQuery({
    queryKey: ['escrows', 'detail', escrowId],
    url: '/escrows/{id}',
    path: { id: escrowId },
    ...options,
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Escrow'][]>} */
export function useEscrows() {
  return usePagedQuery({ queryKey: ['escrows', 'list'], url: '/escrows' });
}

/**
 * Accepts a quote, change order or supplier quote, or retries its payment.
 *
 * @returns {import('@tanstack/react-query').UseMutationResult<
 *   Schemas['Escrow'], Error, { purpose: Schemas['CheckoutPurpose'], sourceId: string }>}
 */
export function useStartPayment() {
  return useApiMutation({
    request: (api, { purpose, sourceId }) =>
      api.post(ACCEPT_URLS[purpose], { path: { id: sourceId } }),
    getResultKey: escrow => ['escrows', 'detail', escrow.id],
    invalidates: ESCROW_RESOURCES,
  });
}
