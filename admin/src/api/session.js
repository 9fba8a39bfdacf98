import { useApiMutation } from '../../../src/api/queries';
import { useAdminQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Admin']>} */
export function useCurrentAdmin() {
  return useAdminQuery('/admin/me');
}

export function useSignIn() {
  return useApiMutation({ request: (api, body) => api.post('/admin/login', { body }) });
}

export function useSignOut() {
  return useApiMutation({ request: api => api.post('/admin/logout') });
}
