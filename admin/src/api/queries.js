import { useApiMutation, useApiQuery, usePagedQuery } from '../../../src/api/queries';

// One decision changes queues, totals and the audit log, so every query shares one resource.
const RESOURCE = 'admin';

export function useAdminQuery(url, { path, query, ...options } = {}) {
  return useApiQuery({ queryKey: [RESOURCE, url, path, query], url, path, query, ...options });
}

export function useAdminList(url, { path, query }) {
  return usePagedQuery({ queryKey: [RESOURCE, url, path, query], url, path, query });
}

/** The mutation's variables are the request body. */
export function useDecision(url, path, query) {
  return useApiMutation({
    request: (api, body) => api.post(url, { path, query, body }),
    invalidates: [RESOURCE],
  });
}

export function useDeletion(url, path) {
  return useApiMutation({ request: api => api.delete(url, { path }), invalidates: [RESOURCE] });
}
