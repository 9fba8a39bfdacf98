import { ScrollText } from 'lucide-react';
import { Link } from 'react-router';

import { formatNaira } from '../../../src/utils/money';
import { useAuditEntries } from '../api/records';
import { SearchInput } from '../components/Filters';
import { ListPage } from '../components/Page';
import { createTimeColumn, PagedTable } from '../components/Table';
import { useUrlParameter } from '../hooks/useUrlParameter';

// Look up finds the subject of every other action.
const SUBJECT_PATHS = {
  record_bank_credit: '/bank-credits?status=all&search=',
  match_bank_credit: '/bank-credits?status=all&search=',
  void_bank_credit: '/bank-credits?status=all&search=',
  claim_payout: '/payouts?search=',
  release_payout_claim: '/payouts?search=',
  mark_payout_paid: '/payouts?status=paid&search=',
  mark_payout_failed: '/payouts?status=failed&search=',
};

const COLUMNS = [
  createTimeColumn('When', entry => entry.created_at),
  {
    header: 'Admin',
    renderCell: entry => entry.admin.name,
    renderDetail: entry => entry.admin.email,
  },
  { header: 'Decision', renderCell: entry => <strong>{formatAction(entry.action)}</strong> },
  {
    header: 'Amount',
    className: 'numeric',
    renderCell: entry => (entry.amount_kobo === undefined ? '–' : formatNaira(entry.amount_kobo)),
    renderDetail: entry => entry.action === 'resolve_dispute' && 'refunded',
  },
  {
    header: 'Record',
    renderCell: ({ action, subject_id: subjectId }) => (
      <Link to={(SUBJECT_PATHS[action] ?? '/lookup?search=') + subjectId}>Open record</Link>
    ),
  },
];

export function AuditLogPage() {
  const [search, setSearch] = useUrlParameter('search');
  const query = useAuditEntries({ search });

  return (
    <ListPage
      title="Audit log"
      description="Every decision, newest first. Entries cannot be changed or removed."
      filters={
        <SearchInput
          label="Search by admin, decision or record ID"
          value={search}
          onChange={setSearch}
        />
      }
    >
      <PagedTable
        label="Decisions"
        query={query}
        search={search}
        columns={COLUMNS}
        empty={{
          icon: ScrollText,
          title: 'No decisions yet',
          message: 'Each decision appears here as it is made.',
        }}
      />
    </ListPage>
  );
}

/** Formats `approve_advance` as `Approve advance`, which is the text that the server searches. */
function formatAction(action) {
  return action[0].toUpperCase() + action.slice(1).replaceAll('_', ' ');
}
