import { Search, SearchX } from 'lucide-react';

import { useLookup } from '../../api/records';
import { SearchInput } from '../../components/Filters';
import { Card, Page } from '../../components/Page';
import { EmptyState, QueryView } from '../../components/StateViews';
import { Table } from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { JOB_COLUMNS, PAYMENT_COLUMNS, USER_COLUMNS } from './resultColumns';

// The API returns at most this many records of each kind.
const MAX_ROW_COUNT = 20;

export function LookupPage() {
  const [search, setSearch] = useUrlParameter('search');

  return (
    <Page
      title="Look up"
      description="Find a user, a job or a payment, and follow its money through the ledger."
    >
      <SearchInput label="Search users, jobs and payments" value={search} onChange={setSearch} />
      {search ? (
        <LookupResults search={search} />
      ) : (
        <EmptyState
          icon={Search}
          title="Search for a record"
          message="Use a name, email, phone, title, payment reference, receipt number or ID."
        />
      )}
    </Page>
  );
}

function LookupResults({ search }) {
  return (
    <QueryView query={useLookup(search)}>
      {({ users, jobs, escrows }) =>
        users.length + jobs.length + escrows.length === 0 ? (
          <EmptyState
            icon={SearchX}
            title="No matches"
            message="Check the spelling, or try part of a name."
          />
        ) : (
          <>
            <ResultCard title="Users" columns={USER_COLUMNS} rows={users} />
            <ResultCard title="Payments" columns={PAYMENT_COLUMNS} rows={escrows} />
            <ResultCard title="Jobs" columns={JOB_COLUMNS} rows={jobs} />
          </>
        )
      }
    </QueryView>
  );
}

function ResultCard({ title, columns, rows }) {
  return (
    rows.length > 0 && (
      <Card title={title} isFlush>
        <Table label={title} columns={columns} rows={rows} />
        {rows.length === MAX_ROW_COUNT && (
          <p className="pagination muted">
            Only {MAX_ROW_COUNT} are shown. Make the search more exact to see others.
          </p>
        )}
      </Card>
    )
  );
}
