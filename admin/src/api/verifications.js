import { useAdminList, useDecision } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['VerificationCase'][]>} */
export function useVerificationCases(query) {
  return useAdminList('/admin/professionals', { query });
}

/**
 * `submitted_at` makes the server refuse a decision on documents or a name that have since changed.
 *
 * @param {Schemas['VerificationCase']} verificationCase
 * @param {'verify' | 'reject' | 'revoke'} decision
 */
export function useVerificationDecision({ user, profile, submitted_at: submittedAt }, decision) {
  return useDecision(
    `/admin/professionals/{user_id}/{kind}/${decision}`,
    { user_id: user.id, kind: profile.kind },
    decision === 'revoke' ? undefined : { submitted_at: submittedAt },
  );
}
