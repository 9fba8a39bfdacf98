import { JOB_RESOURCES } from './jobs';
import { useApiMutation, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DECISION_URLS = {
  issue: { approve: '/jobs/{id}/approve', reject: '/jobs/{id}/reject' },
  quote: {
    approve: '/quotes/{id}/approve',
    reject: '/quotes/{id}/reject',
    withdraw: '/quotes/{id}/withdraw',
  },
  change_order: {
    approve: '/change-orders/{id}/approve',
    reject: '/change-orders/{id}/reject',
    withdraw: '/change-orders/{id}/withdraw',
  },
};

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Approval'][]>} */
export function useApprovals() {
  return usePagedQuery({ queryKey: ['approvals'], url: '/approvals' });
}

/**
 * Decides on the issue, quote or change order `id`. A rejection takes `{ reason }`.
 *
 * @param {'approve' | 'reject' | 'withdraw'} decision
 * @param {Schemas['ApprovalKind']} kind
 */
export function useSendDecision(decision, kind, id) {
  return useApiMutation({
    request: (api, body) => api.post(DECISION_URLS[kind][decision], { path: { id }, body }),
    invalidates: JOB_RESOURCES,
  });
}
