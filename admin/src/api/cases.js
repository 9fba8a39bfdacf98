import { useAdminList, useAdminQuery, useDecision } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['DisputeSummary'][]>} */
export function useDisputes(query) {
  return useAdminList('/admin/disputes', { query });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['UnconfirmedEscrow'][]>} */
export function useUnconfirmedEscrows(query) {
  return useAdminList('/admin/unconfirmed', { query });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['EscrowCase']>} */
export function useEscrowCase(escrowId) {
  return useAdminQuery('/admin/escrows/{id}/case', { path: { id: escrowId } });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Message'][]>} */
export function useCaseMessages(escrowId) {
  return useAdminList('/admin/escrows/{id}/messages', { path: { id: escrowId } });
}

export function useResolveDispute(disputeId) {
  return useDecision('/admin/disputes/{id}/resolve', { id: disputeId });
}

export function useReleaseEscrow(escrowId) {
  return useDecision('/admin/escrows/{id}/release', { id: escrowId });
}

export function useOpenDispute(escrowId) {
  return useDecision('/admin/escrows/{id}/disputes', { id: escrowId });
}
