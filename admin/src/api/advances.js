import { useAdminList, useDecision } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['AdvanceCase'][]>} */
export function useAdvanceCases(query) {
  return useAdminList('/admin/advances', { query });
}

export function useApproveAdvance(id) {
  return useDecision('/admin/advances/{id}/approve', { id });
}

export function useRejectAdvance(id) {
  return useDecision('/admin/advances/{id}/reject', { id });
}
