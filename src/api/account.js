import { useQueryClient } from '@tanstack/react-query';

import { useApiMutation, useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const CURRENT_USER_KEY = ['me'];
const DELETION_STATUS_KEY = ['deletion'];

/**
 * Screens read the user with `useCurrentUser`; this query feeds it.
 * @returns {import('@tanstack/react-query').UseQueryResult<Schemas['User']>}
 */
export function useCurrentUserQuery(initialUser) {
  return useApiQuery({
    queryKey: CURRENT_USER_KEY,
    url: '/me',
    initialData: initialUser,
    meta: { isPersisted: false },
  });
}

export function useRefreshCurrentUser() {
  const queryClient = useQueryClient();
  return () => queryClient.refetchQueries({ queryKey: CURRENT_USER_KEY });
}

export function useUpdateCurrentUser() {
  return useApiMutation({
    /** @param {Schemas['UpdateUserRequest']} body */
    request: (api, body) => api.patch('/me', { body }),
    getResultKey: () => CURRENT_USER_KEY,
    invalidates: ['me', 'professionals'],
  });
}

export function useAddRole() {
  return useApiMutation({
    /** @param {Schemas['Role']} role */
    request: (api, role) => api.post('/me/roles', { body: { role } }),
    getResultKey: () => CURRENT_USER_KEY,
    invalidates: ['me'],
  });
}

/** Resolves to `user` with the saved profile, so that the next screen shows it at once. */
export function useSaveProfessionalProfile(user, kind) {
  return useApiMutation({
    /** @param {Schemas['SaveProfessionalProfileRequest']} body */
    request: async (api, body) => {
      const profile = await api.put('/me/professional-profiles/{kind}', { path: { kind }, body });
      const otherProfiles = user.professional_profiles.filter(other => other.kind !== kind);
      return { ...user, professional_profiles: [...otherProfiles, profile] };
    },
    getResultKey: () => CURRENT_USER_KEY,
    invalidates: ['me', 'professionals', 'jobs', 'material-requests'],
  });
}

export function useChangePassword() {
  return useApiMutation({
    /** @param {Schemas['ChangePasswordRequest']} body */
    request: (api, body) => api.put('/me/password', { body }),
  });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['DeletionStatus']>} */
export function useDeletionStatus() {
  return useApiQuery({ queryKey: DELETION_STATUS_KEY, url: '/me/deletion-request' });
}

export function useRequestDeletion() {
  return useApiMutation({
    /** @param {Schemas['PasswordRequest']} body */
    request: (api, body) => api.post('/me/deletion-request', { body }),
    getResultKey: () => DELETION_STATUS_KEY,
    invalidates: ['deletion', 'me', 'home', 'jobs', 'material-requests', 'wallet'],
  });
}

export function useCancelDeletion() {
  return useApiMutation({
    request: api => api.delete('/me/deletion-request'),
    getResultKey: () => DELETION_STATUS_KEY,
    invalidates: ['deletion', 'me', 'wallet'],
  });
}
