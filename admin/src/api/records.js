import { useAdminList, useAdminQuery } from './queries';

/** @typedef {import('./schema').components['schemas']} Schemas */

const DASHBOARD_REFETCH_INTERVAL_MS = 30_000;

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Dashboard']>} */
export function useDashboard() {
  return useAdminQuery('/admin/dashboard', { refetchInterval: DASHBOARD_REFETCH_INTERVAL_MS });
}

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['LookupResult']>} */
export function useLookup(search) {
  return useAdminQuery('/admin/lookup', { query: { search } });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['LedgerTransfer'][]>} */
export function useLedgerTransfers(accountId) {
  return useAdminList('/admin/ledger-transfers', { query: { account_id: accountId } });
}

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<Schemas['AuditEntry'][]>} */
export function useAuditEntries(query) {
  return useAdminList('/admin/audit-entries', { query });
}
