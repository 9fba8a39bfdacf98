import { useApiMutation } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const REVIEW_URLS = { job: '/jobs/{id}/reviews', order: '/orders/{id}/reviews' };

/** @param {Schemas['RefType']} refType */
export function useCreateReview(refType, refId) {
  return useApiMutation({
    /** @param {Schemas['CreateReviewRequest']} body */
    request: (api, body) => api.post(REVIEW_URLS[refType], { path: { id: refId }, body }),
    invalidates: ['jobs', 'orders', 'home', 'professionals', 'favourites'],
  });
}
