import { Link } from 'react-router';

import { joinParts } from '../../../../src/utils/text';
import { createAmountColumn } from '../../components/Table';
import { REF_TYPES } from '../statuses';

/** The first columns of a list whose rows have an `escrow`. */
export const CASE_COLUMNS = [
  {
    header: 'Job or order',
    renderCell: ({ escrow }) => <Link to={`/cases/${escrow.id}`}>{escrow.title}</Link>,
    renderDetail: ({ escrow }) =>
      joinParts(REF_TYPES[escrow.ref_type].label, escrow.receipt_number),
  },
  { header: 'Client', renderCell: ({ escrow }) => escrow.payer.name },
  { header: 'Professional', renderCell: ({ escrow }) => escrow.payee.name },
  createAmountColumn('Held', ({ escrow }) => escrow.balance_kobo),
];
