import { useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['PortfolioReport']>} */
export function usePortfolioReport(range) {
  return useApiQuery({
    queryKey: ['reports', 'portfolio', range],
    url: '/reports/portfolio',
    query: range,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['EarningsReport']>} */
export function useEarningsReport(range) {
  return useApiQuery({
    queryKey: ['reports', 'earnings', range],
    url: '/reports/earnings',
    query: range,
  });
}

/** Keyed under properties, because the list changes with them. */
export function usePropertyOwners() {
  return usePagedQuery({ queryKey: ['properties', 'owners'], url: '/reports/owners' });
}
