import { Scale } from 'lucide-react';

import { useDisputes } from '../../api/cases';
import { SearchInput, StatusFilter } from '../../components/Filters';
import { ListPage } from '../../components/Page';
import { createTimeColumn, PagedTable } from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { DISPUTE_STATUSES } from '../statuses';
import { CASE_COLUMNS } from './caseColumns';

const COLUMNS = [
  ...CASE_COLUMNS,
  { header: 'Reason', renderCell: dispute => <span className="excerpt">{dispute.reason}</span> },
  createTimeColumn('Raised', dispute => dispute.created_at),
];

export function DisputesPage() {
  const [search, setSearch] = useUrlParameter('search');
  const [status, setStatus] = useUrlParameter('status', 'open');
  const query = useDisputes({ search, status });

  return (
    <ListPage
      title="Disputes"
      description="The money is frozen until you split it. Open one to read both sides."
      filters={
        <>
          <SearchInput
            label="Search by title, name or reason"
            value={search}
            onChange={setSearch}
          />
          <StatusFilter statuses={DISPUTE_STATUSES} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedTable
        label="Disputes"
        query={query}
        search={search}
        columns={COLUMNS}
        empty={{
          icon: Scale,
          title: `No ${status} disputes`,
          message: 'Disputes on jobs and orders appear here.',
        }}
      />
    </ListPage>
  );
}
