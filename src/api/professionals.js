import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getProfessionalKey(userId, kind) {
  return ['professionals', 'detail', userId, kind];
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['ProfessionalDetail']>} */
export function useProfessional(userId, kind) {
  return useApiQuery({
    queryKey: getProfessionalKey(userId, kind),
    url: '/professionals/{user_id}/{kind}',
    path: { user_id: userId, kind },
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Review'][]>} */
export function useProfessionalReviews(userId, kind) {
  return usePagedQuery({
    queryKey: ['professionals', 'reviews', userId, kind],
    url: '/professionals/{user_id}/{kind}/reviews',
    path: { user_id: userId, kind },
  });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['ProfessionalSummary'][]>} */
export function useFavourites(kind) {
  return usePagedQuery({ queryKey: ['favourites', { kind }], url: '/favourites', query: { kind } });
}

/** @param {Schemas['ProfessionalDetail']} detail */
export function useSetFavourite(detail) {
  const { user_id, kind } = detail.professional;
  return useApiMutation({
    request: async (api, isFavourite) => {
      const sendRequest = isFavourite ? api.put : api.delete;
      await sendRequest('/favourites/{user_id}/{kind}', { path: { user_id, kind } });
      return { ...detail, is_favourite: isFavourite };
    },
    getResultKey: () => getProfessionalKey(user_id, kind),
    invalidates: ['favourites'],
  });
}

const INVITATION_URLS = {
  artisan: '/jobs/{id}/invitations',
  supplier: '/material-requests/{id}/invitations',
};

/**
 * Asks `professional` to quote. The mutation takes the id of a job or of a material request.
 * @param {Schemas['ProfessionalSummary']} professional
 */
export function useInviteProfessional({ user_id, kind }) {
  return useApiMutation({
    request: (api, id) => api.post(INVITATION_URLS[kind], { path: { id }, body: { user_id } }),
  });
}

/** Lists the user's jobs, or material requests, that `professional` could be asked to quote on. */
export function useQuotableRequests({ kind, trades }) {
  const resource = kind === 'artisan' ? 'jobs' : 'material-requests';
  const isQuotable = ({ status, category }) =>
    (status === 'open' || status === 'quoted') &&
    (kind === 'supplier' || trades.includes(category));
  return usePagedQuery({
    queryKey: [resource, 'quotable'],
    url: `/${resource}`,
    query: { side: 'client', state: 'active' },
    select: ({ pages }) => pages.flatMap(page => page.items.filter(isQuotable)),
  });
}
