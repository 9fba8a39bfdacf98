import { Hourglass } from 'lucide-react';

import { useUnconfirmedEscrows } from '../../api/cases';
import { SearchInput } from '../../components/Filters';
import { ListPage } from '../../components/Page';
import { createTimeColumn, PagedTable } from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { CASE_COLUMNS } from './caseColumns';

const COLUMNS = [
  ...CASE_COLUMNS,
  createTimeColumn('Waiting since', row => row.confirmation_requested_at),
];

export function UnconfirmedPage() {
  const [search, setSearch] = useUrlParameter('search');
  const query = useUnconfirmedEscrows({ search });

  return (
    <ListPage
      title="Unconfirmed"
      description="The client has not answered for 7 days. Nothing is released until you decide. Oldest first."
      filters={<SearchInput label="Search by title or name" value={search} onChange={setSearch} />}
    >
      <PagedTable
        label="Unconfirmed jobs and orders"
        query={query}
        search={search}
        columns={COLUMNS}
        empty={{
          icon: Hourglass,
          title: 'Nothing to review',
          message: 'Jobs and orders appear here after 7 days without an answer.',
        }}
      />
    </ListPage>
  );
}
