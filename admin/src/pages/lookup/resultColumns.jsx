import { Link } from 'react-router';

import { ROLES } from '../../../../src/utils/roles';
import { joinParts } from '../../../../src/utils/text';
import { StatusPill } from '../../components/Details';
import { createActionsColumn, createAmountColumn, createTimeColumn } from '../../components/Table';
import { ESCROW_STATUSES, JOB_STATUSES, REF_TYPES } from '../statuses';
import { PersonLink } from './PersonLink';
import { TransfersButton } from './TransfersButton';

export const USER_COLUMNS = [
  {
    header: 'Name',
    renderCell: user => <PersonLink person={user} />,
    renderDetail: user =>
      joinParts(
        ...user.roles.map(role => ROLES[role].label),
        user.deletion_requested_at && 'Asked for deletion',
      ),
  },
  { header: 'Contact', renderCell: user => user.email, renderDetail: user => user.phone },
  createAmountColumn('Wallet', user => user.wallet_balance_kobo),
  createTimeColumn('Joined', user => user.created_at),
  createActionsColumn(user => (
    <TransfersButton accountId={user.id} title={`Wallet of ${user.name}`} />
  )),
];

export const PAYMENT_COLUMNS = [
  {
    header: 'For',
    renderCell: escrow => <strong>{escrow.title}</strong>,
    renderDetail: escrow => joinParts(REF_TYPES[escrow.ref_type].label, escrow.receipt_number),
  },
  {
    header: 'Payer',
    renderCell: escrow => <PersonLink person={escrow.payer} />,
    renderDetail: escrow => `To ${escrow.payee.name}`,
  },
  {
    header: 'Reference',
    renderCell: escrow => <span className="identifier nowrap">{escrow.gateway_ref}</span>,
  },
  {
    header: 'Status',
    renderCell: escrow => <StatusPill {...ESCROW_STATUSES[escrow.status]} />,
    renderDetail: escrow =>
      escrow.dispute_id && <Link to={`/cases/${escrow.id}`}>View dispute</Link>,
  },
  createAmountColumn('Amount', escrow => escrow.amount_kobo),
  createActionsColumn(escrow => (
    <TransfersButton accountId={escrow.id} title={`Escrow of “${escrow.title}”`} />
  )),
];

export const JOB_COLUMNS = [
  {
    header: 'Title',
    renderCell: job => <strong>{job.title}</strong>,
    renderDetail: job => job.area_name,
  },
  { header: 'Reported by', renderCell: job => <PersonLink person={job.requester} /> },
  { header: 'Status', renderCell: job => <StatusPill {...JOB_STATUSES[job.status]} /> },
  createTimeColumn('Reported', job => job.created_at),
  createActionsColumn(
    job =>
      job.escrow_id && (
        <TransfersButton accountId={job.escrow_id} title={`Escrow of “${job.title}”`} />
      ),
  ),
];
