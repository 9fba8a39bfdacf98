import { useApiMutation, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const INBOX_RESOURCES = ['notifications', 'unread-counts'];

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Notification'][]>} */
export function useNotifications() {
  return usePagedQuery({ queryKey: ['notifications', 'list'], url: '/notifications' });
}

export function useMarkNotificationRead() {
  return useApiMutation({
    request: (api, id) => api.post('/notifications/{id}/read', { path: { id } }),
    invalidates: INBOX_RESOURCES,
  });
}

export function useMarkAllNotificationsRead() {
  return useApiMutation({
    request: api => api.post('/notifications/read'),
    invalidates: INBOX_RESOURCES,
  });
}
