import { ESCROW_RESOURCES } from './escrows';
import { useApiMutation, useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getDisputeKey(disputeId) {
  return ['disputes', 'detail', disputeId];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Dispute']>} */
export function useDispute(disputeId) {
  return useApiQuery({
    queryKey: getDisputeKey(disputeId),
    url: '/disputes/{id}',
    path: { id: disputeId },
  });
}

export function useCreateDispute(escrowId) {
  return useApiMutation({
    /** @param {Schemas['CreateDisputeRequest']} body */
    request: (api, body) => api.post('/escrows/{id}/disputes', { path: { id: escrowId }, body }),
    getResultKey: dispute => getDisputeKey(dispute.id),
    invalidates: ESCROW_RESOURCES,
  });
}

export function useCreateDisputeStatement(disputeId) {
  return useApiMutation({
    /** @param {Schemas['CreateDisputeStatementRequest']} body */
    request: (api, body) =>
      api.post('/disputes/{id}/statements', { path: { id: disputeId }, body }),
    getResultKey: dispute => getDisputeKey(dispute.id),
    invalidates: ['disputes', 'home'],
  });
}
