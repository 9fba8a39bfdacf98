import { Copy } from 'lucide-react';
import { useState } from 'react';

import { formatNaira } from '../../../../src/utils/money';
import { useLedgerTransfers } from '../../api/records';
import { Button } from '../../components/Button';
import { Modal } from '../../components/Modal';
import { createTimeColumn, PagedTable } from '../../components/Table';

const TRANSFER_LABELS = {
  deposit: 'Payment',
  advance: 'Advance',
  release: 'Release',
  refund: 'Refund',
  withdrawal: 'Withdrawal',
  withdrawal_reversal: 'Failed withdrawal returned',
};

/** Opens the ledger transfers of the wallet or escrow `accountId`. */
export function TransfersButton({ accountId, title }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Transfers" onClick={() => setIsOpen(true)} />
      {isOpen && (
        <Modal variant="drawer" title={title} onClose={() => setIsOpen(false)}>
          <TransferTable accountId={accountId} />
        </Modal>
      )}
    </>
  );
}

function TransferTable({ accountId }) {
  const query = useLedgerTransfers(accountId);
  return (
    <div className="modal-body">
      <div className="card">
        <PagedTable
          label="Ledger transfers"
          query={query}
          columns={createColumns(accountId)}
          empty={{ title: 'No transfers', message: 'No money has moved in or out.' }}
        />
      </div>
      <div className="button-row">
        <CopyIdButton id={accountId} />
      </div>
    </div>
  );
}

function CopyIdButton({ id }) {
  const [isCopied, setIsCopied] = useState(false);

  async function copyId() {
    await navigator.clipboard.writeText(id);
    setIsCopied(true);
  }

  return <Button label={isCopied ? 'ID copied' : 'Copy ID'} icon={Copy} onClick={copyId} />;
}

function createColumns(accountId) {
  const isIncoming = transfer => transfer.destination.id === accountId;
  return [
    createTimeColumn('When', transfer => transfer.created_at),
    {
      header: 'Transfer',
      renderCell: transfer => <strong>{TRANSFER_LABELS[transfer.kind]}</strong>,
      renderDetail: transfer =>
        isIncoming(transfer)
          ? `From ${formatAccount(transfer.source)}`
          : `To ${formatAccount(transfer.destination)}`,
    },
    {
      header: 'Amount',
      className: 'numeric',
      renderCell: transfer =>
        (isIncoming(transfer) ? '+' : '−') + formatNaira(transfer.amount_kobo),
    },
  ];
}

function formatAccount({ kind, name }) {
  const descriptions = {
    gateway: 'the payment gateway',
    escrow: `the escrow of “${name}”`,
    wallet: `the wallet of ${name}`,
  };
  return descriptions[kind];
}
