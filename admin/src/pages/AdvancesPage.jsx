import { HandCoins } from 'lucide-react';

import { formatNaira } from '../../../src/utils/money';
import { useAdvanceCases, useApproveAdvance, useRejectAdvance } from '../api/advances';
import { DecisionButton, ReasonButton } from '../components/Decision';
import { SearchInput } from '../components/Filters';
import { ListPage } from '../components/Page';
import {
  createActionsColumn,
  createAmountColumn,
  createTimeColumn,
  PagedTable,
} from '../components/Table';
import { useUrlParameter } from '../hooks/useUrlParameter';
import { PersonLink } from './lookup/PersonLink';

const COLUMNS = [
  {
    header: 'Job',
    renderCell: ({ escrow }) => <strong>{escrow.title}</strong>,
    renderDetail: ({ escrow }) => `Paid by ${escrow.payer.name}`,
  },
  { header: 'Artisan', renderCell: ({ escrow }) => <PersonLink person={escrow.payee} /> },
  createTimeColumn('Requested', ({ advance }) => advance.created_at),
  {
    ...createAmountColumn('Amount', ({ advance }) => advance.amount_kobo),
    renderDetail: ({ escrow }) => `${formatNaira(escrow.released_kobo)} paid before`,
  },
  {
    ...createAmountColumn('Limit', row => row.limit_kobo),
    renderDetail: row => `Labour ${formatNaira(row.labour_kobo)}`,
  },
  createActionsColumn(row => <AdvanceActions {...row} />),
];

export function AdvancesPage() {
  const [search, setSearch] = useUrlParameter('search');
  const query = useAdvanceCases({ search });

  return (
    <ListPage
      title="Advances"
      description="Artisans can ask for up to 30% of the labour before work starts. Oldest first."
      filters={<SearchInput label="Search by job or name" value={search} onChange={setSearch} />}
    >
      <PagedTable
        label="Advance requests"
        query={query}
        search={search}
        columns={COLUMNS}
        getKey={row => row.advance.id}
        empty={{
          icon: HandCoins,
          title: 'No advance requests',
          message: 'New requests appear here.',
        }}
      />
    </ListPage>
  );
}

function AdvanceActions({ advance, escrow }) {
  const approveAdvance = useApproveAdvance(advance.id);
  const rejectAdvance = useRejectAdvance(advance.id);
  const amount = formatNaira(advance.amount_kobo);

  return (
    <>
      <ReasonButton
        label="Reject"
        title="Reject this advance?"
        message={`${amount} stays in escrow until the job is confirmed.`}
        reasonHint={`${escrow.payee.name} will see this.`}
        confirmLabel="Reject advance"
        successMessage="Advance rejected."
        onConfirm={rejectAdvance.mutateAsync}
      />
      <DecisionButton
        label="Approve"
        variant="primary"
        title="Approve this advance?"
        message={`${amount} moves from the escrow of “${escrow.title}” to the wallet of ${escrow.payee.name}. This cannot be undone.`}
        confirmLabel={`Pay ${amount}`}
        successMessage={`${amount} paid to ${escrow.payee.name}.`}
        onConfirm={() => approveAdvance.mutateAsync()}
      />
    </>
  );
}
