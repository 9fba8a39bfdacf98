import { ArrowDownToLine } from 'lucide-react';
import { Link } from 'react-router';

import { formatDateTime } from '../../../../src/utils/dates';
import { formatNaira } from '../../../../src/utils/money';
import { joinParts } from '../../../../src/utils/text';
import { useBankCredits } from '../../api/bankTransfers';
import { StatusPill } from '../../components/Details';
import { SearchInput, StatusFilter } from '../../components/Filters';
import { ListPage } from '../../components/Page';
import { createActionsColumn, createAmountColumn, PagedTable } from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { CREDIT_STATUSES } from '../statuses';
import { RecordCreditButton, UnmatchedCreditActions } from './CreditActions';
import { GatewayNotice } from './GatewayNotice';

const FILTERS = { ...CREDIT_STATUSES, all: { label: 'All' } };

const COLUMNS = [
  {
    header: 'Bank transaction',
    renderCell: credit => <span className="identifier">{credit.bank_transaction_id}</span>,
    renderDetail: credit => joinParts(credit.recorded_by.name, formatDateTime(credit.created_at)),
  },
  { header: 'Reference', renderCell: credit => <Reference credit={credit} /> },
  {
    ...createAmountColumn('Received', credit => credit.amount_kobo),
    renderDetail: credit =>
      hasWrongAmount(credit) && `Expected ${formatNaira(credit.expected_kobo)}`,
  },
  {
    header: 'Status',
    renderCell: credit => <StatusPill {...describeStatus(credit)} />,
    renderDetail: credit => credit.decided_by && `By ${credit.decided_by.name}`,
  },
  createActionsColumn(
    credit => credit.status === 'unmatched' && <UnmatchedCreditActions credit={credit} />,
  ),
];

export function BankCreditsPage() {
  const [search, setSearch] = useUrlParameter('search');
  const [status, setStatus] = useUrlParameter('status', 'unmatched');
  const query = useBankCredits({ search, status: status === 'all' ? undefined : status });

  return (
    <ListPage
      title="Bank credits"
      description="Record each transfer that arrives in the Ulofix account. A second admin matches any that do not agree."
      action={<RecordCreditButton />}
      notice={<GatewayNotice />}
      filters={
        <>
          <SearchInput
            label="Search by transaction or reference"
            value={search}
            onChange={setSearch}
          />
          <StatusFilter statuses={FILTERS} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedTable
        label="Bank credits"
        query={query}
        search={search}
        columns={COLUMNS}
        empty={{
          icon: ArrowDownToLine,
          title: 'No credits here',
          message: 'Check the bank statement, and record any new transfer.',
        }}
      />
    </ListPage>
  );
}

function Reference({ credit }) {
  if (credit.expected_kobo === undefined) {
    return credit.reference || '–';
  }
  return (
    <Link className="identifier nowrap" to={`/lookup?search=${credit.reference}`}>
      {credit.reference}
    </Link>
  );
}

function hasWrongAmount(credit) {
  return credit.expected_kobo !== undefined && credit.expected_kobo !== credit.amount_kobo;
}

function describeStatus(credit) {
  if (credit.status === 'unmatched') {
    return {
      tone: 'warning',
      label: hasWrongAmount(credit) ? 'Wrong amount' : 'Unknown reference',
    };
  }
  return {
    ...CREDIT_STATUSES[credit.status],
    tone: credit.status === 'matched' ? 'success' : 'neutral',
  };
}
