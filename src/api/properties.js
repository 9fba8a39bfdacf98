import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PROPERTY_RESOURCES = ['properties', 'leases', 'team', 'home', 'reports'];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PortfolioSummary']>} */
export function usePortfolioSummary() {
  return useApiQuery({ queryKey: ['properties', 'summary'], url: '/portfolio-summary' });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Property'][]>} */
export function useProperties(filters = {}) {
  return usePagedQuery({
    queryKey: ['properties', 'list', filters],
    url: '/properties',
    query: filters,
    meta: { isPersisted: !filters.search },
  });
}

/** Resolves to the id of every property that matches the filters, without loading their pages. */
export function useFetchPropertyIds() {
  return useApiMutation({
    request: async (api, filters) => (await api.get('/property-ids', { query: filters })).ids,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Property']>} */
export function useProperty(propertyId) {
  return useApiQuery({
    queryKey: getPropertyKey({ id: propertyId }),
    url: '/properties/{id}',
    path: { id: propertyId },
  });
}

function getPropertyKey(property) {
  return ['properties', 'detail', property.id];
}

function usePropertyMutation(request) {
  return useApiMutation({
    request,
    getResultKey: getPropertyKey,
    // A spending limit changes who approves a quote.
    invalidates: [...PROPERTY_RESOURCES, 'jobs', 'approvals'],
  });
}

export function useCreateProperty() {
  return usePropertyMutation((api, body) => api.post('/properties', { body }));
}

export function useUpdateProperty(id) {
  return usePropertyMutation((api, body) => api.patch('/properties/{id}', { path: { id }, body }));
}

export function useArchiveProperty(id) {
  return usePropertyMutation(api => api.post('/properties/{id}/archive', { path: { id } }));
}

export function useRestoreProperty(id) {
  return usePropertyMutation(api => api.post('/properties/{id}/restore', { path: { id } }));
}

export function useSetSpendingLimit(id) {
  return usePropertyMutation((api, body) =>
    api.put('/properties/{id}/spending-limit', { path: { id }, body }),
  );
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Unit'][]>} */
export function useUnits(propertyId, filters = {}) {
  return usePagedQuery({
    queryKey: ['properties', 'units', propertyId, filters],
    url: '/properties/{id}/units',
    path: { id: propertyId },
    query: filters,
    meta: { isPersisted: !filters.search },
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['UnitDetail']>} */
export function useUnit(id) {
  return useApiQuery({ queryKey: ['properties', 'unit', id], url: '/units/{id}', path: { id } });
}

function useUnitMutation(request) {
  return useApiMutation({ request, invalidates: PROPERTY_RESOURCES });
}

export function useCreateUnit(propertyId) {
  return useUnitMutation((api, body) =>
    api.post('/properties/{id}/units', { path: { id: propertyId }, body }),
  );
}

export function useRenameUnit(id) {
  return useUnitMutation((api, body) => api.patch('/units/{id}', { path: { id }, body }));
}

export function useArchiveUnit(id) {
  return useUnitMutation(api => api.post('/units/{id}/archive', { path: { id } }));
}

export function useRestoreUnit(id) {
  return useUnitMutation(api => api.post('/units/{id}/restore', { path: { id } }));
}
