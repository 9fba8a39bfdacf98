import { ESCROW_RESOURCES } from './escrows';
import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

function getOrderKey(orderId) {
  return ['orders', 'detail', orderId];
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['OrderSummary'][]>} */
export function useOrders(filters) {
  return usePagedQuery({ queryKey: ['orders', 'list', filters], url: '/orders', query: filters });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['OrderDetail']>} */
export function useOrder(orderId) {
  return useApiQuery({
    queryKey: getOrderKey(orderId),
    url: '/orders/{id}',
    path: { id: orderId },
  });
}

/** @param {'dispatch' | 'deliver' | 'confirm' | 'cancel'} action */
export function useOrderAction(orderId, action) {
  return useApiMutation({
    request: (api, body) => api.post(`/orders/{id}/${action}`, { path: { id: orderId }, body }),
    getResultKey: () => getOrderKey(orderId),
    invalidates: [...ESCROW_RESOURCES, 'catalog'],
  });
}
