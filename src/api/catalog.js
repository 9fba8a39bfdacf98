import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/**
 * Lists the catalogue of `supplierId`, or the user's own without one.
 * @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['CatalogItem'][]>}
 */
export function useCatalogItems({ supplierId, search }) {
  const query = { supplier_id: supplierId, search: search || undefined };
  return usePagedQuery({
    queryKey: ['catalog', 'list', query],
    url: '/catalog-items',
    query,
    meta: { isPersisted: !search },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogItem']>} */
export function useCatalogItem(itemId) {
  return useApiQuery({
    queryKey: ['catalog', 'detail', itemId],
    url: '/catalog-items/{id}',
    path: { id: itemId },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['CatalogSuggestionPage']>} */
export function useCatalogSuggestions(requestId) {
  return useApiQuery({
    queryKey: ['catalog', 'suggestions', requestId],
    url: '/material-requests/{id}/suggestions',
    path: { id: requestId },
  });
}

export function useCreateCatalogItem() {
  return useApiMutation({
    request: (api, body) => api.post('/catalog-items', { body }),
    invalidates: ['catalog'],
  });
}

export function useUpdateCatalogItem(itemId) {
  return useApiMutation({
    request: (api, body) => api.patch('/catalog-items/{id}', { path: { id: itemId }, body }),
    invalidates: ['catalog'],
  });
}

export function useDeleteCatalogItem(itemId) {
  return useApiMutation({
    request: api => api.delete('/catalog-items/{id}', { path: { id: itemId } }),
    invalidates: ['catalog'],
  });
}
