import { ArrowUpFromLine } from 'lucide-react';
import { z } from 'zod';

import { formatNaira } from '../../../../src/utils/money';
import { useMarkPayoutFailed, useMarkPayoutPaid, usePayouts } from '../../api/bankTransfers';
import { DecisionButton, ReasonButton } from '../../components/Decision';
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
import { TransactionIdField, transactionIdSchema } from './TransactionIdField';

const paidSchema = z.object({ bank_transaction_id: transactionIdSchema });

const SHARED_COLUMNS = [
  { header: 'Bank', renderCell: payout => payout.bank_account.bank_name },
  {
    header: 'Account number',
    renderCell: payout => <span className="identifier">{payout.bank_account.account_number}</span>,
  },
  createAmountColumn('Amount', payout => payout.amount_kobo),
  createTimeColumn('Requested', payout => payout.created_at),
];

const COLUMNS_BY_STATUS = {
  pending: [
    {
      header: 'Account name',
      renderCell: payout => <strong>{payout.bank_account.account_name}</strong>,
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
      description="Send each withdrawal from the Ulofix account, then mark it here. Let one admin at a time send them."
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

function PayoutActions({ payout }) {
  const markPaid = useMarkPayoutPaid(payout.id);
  const markFailed = useMarkPayoutFailed(payout.id);
  const amount = formatNaira(payout.amount_kobo);
  const account = payout.bank_account;

  return (
    <>
      <ReasonButton
        label="Mark failed"
        title="Mark this payout as failed?"
        message={`${amount} returns to the user's wallet. Be sure that it has not reached ${account.account_name}, or they will be paid twice.`}
        reasonHint="The user will see this."
        confirmLabel={`Return ${amount}`}
        successMessage={`${amount} returned to the wallet.`}
        onConfirm={markFailed.mutateAsync}
      />
      <DecisionButton
        label="Mark paid"
        variant="primary"
        title="Mark this payout as paid?"
        message={`Confirm that you sent ${amount} to ${account.account_name}, ${account.bank_name} ${account.account_number}. This cannot be undone.`}
        confirmLabel="Confirm payout"
        schema={paidSchema}
        defaultValues={{ bank_transaction_id: '' }}
        successMessage={`${amount} marked as paid.`}
        onConfirm={markPaid.mutateAsync}
      >
        <TransactionIdField />
      </DecisionButton>
    </>
  );
}
