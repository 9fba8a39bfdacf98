import { useApiMutation, usePagedQuery } from './queries';
import { ACCESS_RESOURCES } from './team';

/** @typedef {import('./schema').components['schemas']} Schemas */

const INVITATION_RESOURCES = ['invitations', 'team', 'leases', 'properties', 'home'];

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Invitation'][]>} */
export function useInvitations() {
  return usePagedQuery({ queryKey: ['invitations', 'list'], url: '/invitations' });
}

export function useAcceptInvitation(id) {
  return useApiMutation({
    request: api => api.post('/invitations/{id}/accept', { path: { id } }),
    invalidates: [...ACCESS_RESOURCES, 'invitations', 'me'],
  });
}

function useInvitationMutation(url, id) {
  return useApiMutation({
    request: (api, body) => api.post(url, { path: { id }, body }),
    invalidates: INVITATION_RESOURCES,
  });
}

export function useDeclineInvitation(invitationId) {
  return useInvitationMutation('/invitations/{id}/decline', invitationId);
}

export function useResendInvitation(invitationId) {
  return useInvitationMutation('/invitations/{id}/resend', invitationId);
}

export function useRevokeInvitation(invitationId) {
  return useInvitationMutation('/invitations/{id}/revoke', invitationId);
}

export function useInviteMember(orgId) {
  return useInvitationMutation('/orgs/{id}/invitations', orgId);
}

export function useInviteManager() {
  return useInvitationMutation('/manager-invitations');
}

export function useInviteOwner(propertyId) {
  return useInvitationMutation('/properties/{id}/owner-invitations', propertyId);
}
