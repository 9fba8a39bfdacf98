import { BadgeCheck } from 'lucide-react';
import { useState } from 'react';

import { ROLES } from '../../../../src/utils/roles';
import { formatTrades } from '../../../../src/utils/trades';
import { useVerificationCases } from '../../api/verifications';
import { Button } from '../../components/Button';
import { SearchInput, StatusFilter } from '../../components/Filters';
import { ListPage } from '../../components/Page';
import { createActionsColumn, createTimeColumn, PagedTable } from '../../components/Table';
import { useUrlParameter } from '../../hooks/useUrlParameter';
import { VERIFICATION_STATUSES } from '../statuses';
import { VerificationDrawer } from './VerificationDrawer';

const COLUMNS = [
  {
    header: 'Name',
    renderCell: ({ user }) => <strong>{user.name}</strong>,
    renderDetail: ({ user }) => user.email,
  },
  {
    header: 'Works as',
    renderCell: ({ profile }) => ROLES[profile.kind].label,
    renderDetail: ({ profile }) => profile.business_name ?? formatTrades(profile.trades),
  },
  {
    header: 'Area',
    renderCell: ({ profile }) => profile.area_name,
    renderDetail: ({ profile }) => `Within ${profile.radius_km} km`,
  },
  createTimeColumn('Submitted', row => row.submitted_at),
  createActionsColumn(row => <ReviewButton verificationCase={row} />),
];

export function VerificationsPage() {
  const [search, setSearch] = useUrlParameter('search');
  const [status, setStatus] = useUrlParameter('status', 'pending');
  const query = useVerificationCases({ search, verification: status });

  return (
    <ListPage
      title="Verifications"
      description="Artisans and suppliers can quote only once you have checked their ID. Oldest first."
      filters={
        <>
          <SearchInput label="Search by name, email or phone" value={search} onChange={setSearch} />
          <StatusFilter statuses={VERIFICATION_STATUSES} value={status} onChange={setStatus} />
        </>
      }
    >
      <PagedTable
        label="Professionals"
        query={query}
        search={search}
        columns={COLUMNS}
        getKey={({ user, profile }) => `${user.id}:${profile.kind}`}
        empty={{
          icon: BadgeCheck,
          title: `No ${status} professionals`,
          message: 'Professionals appear here once they have sent an ID.',
        }}
      />
    </ListPage>
  );
}

function ReviewButton({ verificationCase }) {
  // A resubmission closes the drawer, so a refetch cannot replace what the admin has just checked.
  const [openedSubmission, setOpenedSubmission] = useState(null);
  return (
    <>
      <Button
        label="Review"
        aria-label={`Review ${verificationCase.user.name}`}
        onClick={() => setOpenedSubmission(verificationCase.submitted_at)}
      />
      {openedSubmission === verificationCase.submitted_at && (
        <VerificationDrawer
          verificationCase={verificationCase}
          onClose={() => setOpenedSubmission(null)}
        />
      )}
    </>
  );
}
