import { useApiMutation } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */
/**
 * @template Result, Body
 * @typedef {import('@tanstack/react-query').UseMutationResult<Result, Error, Body>} Mutation
 */

function usePostMutation(url) {
  return useApiMutation({ request: (api, body) => api.post(url, { body }) });
}

/** @returns {Mutation<Schemas['Signup'], Schemas['SignUpRequest']>} */
export function useSignUp() {
  return usePostMutation('/auth/signup');
}

/** @returns {Mutation<Schemas['Signup'], Schemas['ResendCodeRequest']>} */
export function useResendSignupCode() {
  return usePostMutation('/auth/resend');
}

/** @returns {Mutation<Schemas['Session'], Schemas['VerifySignupRequest']>} */
export function useVerifySignup() {
  return usePostMutation('/auth/verify');
}

/** @returns {Mutation<Schemas['Session'], Schemas['SignInRequest']>} */
export function useSignIn() {
  return usePostMutation('/auth/login');
}

/** @returns {Mutation<void, Schemas['StartPasswordResetRequest']>} */
export function useStartPasswordReset() {
  return usePostMutation('/auth/password-reset');
}

/** @returns {Mutation<Schemas['Session'], Schemas['CompletePasswordResetRequest']>} */
export function useCompletePasswordReset() {
  return usePostMutation('/auth/password-reset/complete');
}
