import { useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Home']>} */
export function useHome(role) {
  return useApiQuery({ queryKey: ['home', role], url: '/home', query: { role } });
}
