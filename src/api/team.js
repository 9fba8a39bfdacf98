import { useApiMutation, useApiQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Everything whose content depends on which properties the user may see. */
export const ACCESS_RESOURCES = [
  'team',
  'properties',
  'leases',
  'home',
  'jobs',
  'approvals',
  'threads',
  'notifications',
  'unread-counts',
  'reports',
];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Team']>} */
export function useTeam() {
  return useApiQuery({ queryKey: ['team'], url: '/team' });
}

function useTeamMutation(request) {
  return useApiMutation({ request, invalidates: ACCESS_RESOURCES });
}

/** Renames the org `id`, or creates the user's org without one. */
export function useSaveOrg(id) {
  return useTeamMutation((api, body) =>
    id ? api.patch('/orgs/{id}', { path: { id }, body }) : api.post('/orgs', { body }),
  );
}

export function useUpdateMember(orgId, userId) {
  return useTeamMutation((api, body) =>
    api.put('/orgs/{id}/members/{user_id}', { path: { id: orgId, user_id: userId }, body }),
  );
}

export function useRemoveMember(orgId, userId) {
  return useTeamMutation(api =>
    api.delete('/orgs/{id}/members/{user_id}', { path: { id: orgId, user_id: userId } }),
  );
}

export function useUpdateManager(orgId) {
  return useTeamMutation((api, body) =>
    api.put('/managers/{org_id}', { path: { org_id: orgId }, body }),
  );
}

export function useRemoveManager(orgId) {
  return useTeamMutation(api => api.delete('/managers/{org_id}', { path: { org_id: orgId } }));
}
