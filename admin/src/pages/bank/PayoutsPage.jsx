import { ArrowUpFromLine } from 'lucide-react';

import { usePayouts } from '../../api/bankTransfers';
import { SearchInput, StatusFilter } from '../../components/Filters';
import { ListPage } from '../../components/Page';
import {
  createActionsColumn,
  createAmountColumn,
  createTimeColumn,
  PagedTable,
} from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { PAYOUT_STATUSES } from '../statuses';
import { GatewayNotice } from './GatewayNotice';
import { PayoutActions } from './PayoutActions';

const SHARED_COLUMNS = [
  {
    header: 'Bank account',
    renderCell: payout => <span className="identifier">{payout.bank_account.account_number}</span>,
    renderDetail: payout => payout.bank_account.bank_name,
  },
  createAmountColumn('Amount', payout => payout.amount_kobo),
  createTimeColumn('Requested', payout => payout.created_at),
];

const COLUMNS_BY_STATUS = {
  pending: [
    {
      header: 'Account name',
      renderCell: payout => <strong>{payout.bank_account.account_name}</strong>,
      renderDetail: payout => payout.claimed_by && `Claimed by ${payout.claimed_by.name}`,
    },
    ...SHARED_COLUMNS,
    createActionsColumn(payout => <PayoutActions payout={payout} />),
  ],
  paid: [
    ...SHARED_COLUMNS,
    {
      header: 'Bank transaction',
      renderCell: payout => <span className="identifier">{payout.bank_transaction_id}</span>,
    },
  ],
  failed: [...SHARED_COLUMNS, { header: 'Reason', renderCell: payout => payout.failure_reason }],
};

export function PayoutsPage() {
  const [search, setSearch] = useUrlParameter('search');
  const [status, setStatus] = useUrlParameter('status', 'pending');
  const query = usePayouts({ search, status });

  return (
    <ListPage
      title="Payouts"
      description="Claim a withdrawal to see its account number. Send it from the Ulofix account, then mark it here."
      notice={<GatewayNotice />}
      filters={
        <>
          <SearchInput label="Search by account or bank" value={search} onChange={setSearch} />
          <StatusFilter statuses={PAYOUT_STATUSES} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedTable
        label="Payouts"
        query={query}
        search={search}
        columns={COLUMNS_BY_STATUS[status]}
        empty={{
          icon: ArrowUpFromLine,
          title: `No ${status} payouts`,
          message: 'Withdrawals appear here when users ask for them.',
        }}
      />
    </ListPage>
  );
}
