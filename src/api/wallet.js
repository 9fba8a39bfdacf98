import { useApiMutation, useApiQuery, usePagedQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const BANKS_STALE_TIME_MS = 24 * 60 * 60 * 1000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Wallet']>} */
export function useWallet() {
  return useApiQuery({ queryKey: ['wallet', 'summary'], url: '/wallet' });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['WalletTransaction'][]>} */
export function useWalletTransactions() {
  return usePagedQuery({ queryKey: ['wallet', 'transactions'], url: '/wallet/transactions' });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['Bank'][]>} */
export function useBanks() {
  return usePagedQuery({ queryKey: ['banks'], url: '/banks', staleTime: BANKS_STALE_TIME_MS });
}

export function useSaveBankAccount() {
  return useApiMutation({
    /** @param {Schemas['SaveBankAccountRequest']} body */
    request: (api, body) => api.put('/me/bank-account', { body }),
    invalidates: ['wallet', 'deletion'],
  });
}

export function useCreateWithdrawal() {
  return useApiMutation({
    /** @param {Schemas['CreateWithdrawalRequest']} body */
    request: (api, body) => api.post('/wallet/withdrawals', { body }),
    invalidates: ['wallet', 'deletion'],
  });
}
