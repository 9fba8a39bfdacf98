import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['MaterialRequestSummary'][]>} RequestListQuery */

function getRequestKey(requestId) {
  return ['material-requests', 'detail', requestId];
}

/** @returns {RequestListQuery} */
export function useMaterialRequests(filters) {
  return usePagedQuery({
    queryKey: ['material-requests', 'list', filters],
    url: '/material-requests',
    query: filters,
  });
}

/** @returns {RequestListQuery} */
export function useNearbyMaterialRequests() {
  return usePagedQuery({
    queryKey: ['material-requests', 'nearby'],
    url: '/material-requests/nearby',
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['MaterialRequestDetail']>} */
export function useMaterialRequest(requestId) {
  return useApiQuery({
    queryKey: getRequestKey(requestId),
    url: '/material-requests/{id}',
    path: { id: requestId },
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['SupplierQuote'][]>} */
export function useAttachableSupplierQuotes(jobId) {
  return usePagedQuery({
    queryKey: ['material-requests', 'attachable-quotes', jobId],
    url: '/jobs/{id}/supplier-quotes',
    path: { id: jobId },
  });
}

export function useCreateMaterialRequest() {
  return useApiMutation({
    request: (api, body) => api.post('/material-requests', { body }),
    getResultKey: request => getRequestKey(request.id),
    invalidates: ['material-requests'],
  });
}

export function useCancelMaterialRequest(requestId) {
  return useApiMutation({
    request: api => api.post('/material-requests/{id}/cancel', { path: { id: requestId } }),
    getResultKey: () => getRequestKey(requestId),
    invalidates: ['material-requests', 'orders', 'escrows', 'home'],
  });
}

export function useSendSupplierQuote(requestId) {
  return useApiMutation({
    request: (api, body) =>
      api.post('/material-requests/{id}/quotes', { path: { id: requestId }, body }),
    invalidates: ['material-requests'],
  });
}

export function useWithdrawSupplierQuote(quoteId) {
  return useApiMutation({
    request: api => api.post('/supplier-quotes/{id}/withdraw', { path: { id: quoteId } }),
    invalidates: ['material-requests'],
  });
}
