import { useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

// The server's list of places is fixed, and a lookup is not worth a slot in the persisted cache.
const LOOKUP_OPTIONS = { staleTime: Infinity, gcTime: 60_000, meta: { isPersisted: false } };

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Place'] | null>} */
export function useAddressMatch(address) {
  return useApiQuery({
    queryKey: ['places', 'match', address],
    url: '/geocode',
    query: { address },
    enabled: address.length >= 2,
    select: page => page.items[0] ?? null,
    ...LOOKUP_OPTIONS,
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Place']>} */
export function useNearestPlace(point) {
  return useApiQuery({
    queryKey: ['places', 'nearest', point],
    url: '/geocode/reverse',
    query: point,
    enabled: Boolean(point),
    ...LOOKUP_OPTIONS,
  });
}
