import { useAdminList, useDecision, useDeletion } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['BankCredit'][]>} */
export function useBankCredits(query) {
  return useAdminList('/admin/bank-credits', { query });
}

export function useRecordCredit() {
  return useDecision('/admin/bank-credits');
}

export function useMatchCredit(id) {
  return useDecision('/admin/bank-credits/{id}/match', { id });
}

export function useVoidCredit(id) {
  return useDecision('/admin/bank-credits/{id}/void', { id });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['BankPayout'][]>} */
export function usePayouts(query) {
  return useAdminList('/admin/payouts', { query });
}

export function useClaimPayout(id) {
  return useDecision('/admin/payouts/{id}/claim', { id });
}

export function useReleasePayoutClaim(id) {
  return useDeletion('/admin/payouts/{id}/claim', { id });
}

export function useMarkPayoutPaid(id) {
  return useDecision('/admin/payouts/{id}/mark-paid', { id });
}

export function useMarkPayoutFailed(id) {
  return useDecision('/admin/payouts/{id}/mark-failed', { id });
}
