import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * @param {Schemas['LeaseFilter']} [filter] Without it, every open lease in the portfolio.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Lease'][]>}
 */
export function useLeases(filter) {
  return usePagedQuery({
    queryKey: ['leases', 'list', { filter }],
    url: '/leases',
    query: { filter },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LeaseDetail']>} */
export function useLease(id) {
  return useApiQuery({ queryKey: ['leases', 'detail', id], url: '/leases/{id}', path: { id } });
}

function useLeaseMutation(request) {
  return useApiMutation({ request, invalidates: ['leases', 'properties', 'home'] });
}

export function useCreateLease(unitId) {
  return useLeaseMutation((api, body) =>
    api.post('/units/{id}/leases', { path: { id: unitId }, body }),
  );
}

export function useUpdateLease(id) {
  return useLeaseMutation((api, body) => api.patch('/leases/{id}', { path: { id }, body }));
}

export function useRenewLease(id) {
  return useLeaseMutation((api, body) => api.post('/leases/{id}/renew', { path: { id }, body }));
}

export function useEndLease(id) {
  return useLeaseMutation((api, body) => api.post('/leases/{id}/end', { path: { id }, body }));
}

export function useRecordRentPayment(leaseId) {
  return useLeaseMutation((api, body) =>
    api.post('/leases/{id}/rent-payments', { path: { id: leaseId }, body }),
  );
}

export function useVoidRentPayment(id) {
  return useLeaseMutation(api => api.post('/rent-payments/{id}/void', { path: { id } }));
}
