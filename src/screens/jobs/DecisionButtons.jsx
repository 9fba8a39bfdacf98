// `kind` is the API's `ApprovalKind`, and `id` that of the job, quote or change order.
// Other props go to the `Button`.
import { useState } from 'react';

import { useSendDecision } from '../../api/approvals';
import { Button, ReasonSheet, useConfirmation, useToast } from '../../components';

const COPY_BY_KIND = {
  issue: {
    noun: 'issue',
    approval: 'Artisans nearby will see it and send quotes. Nothing is paid yet.',
    rejection: 'The tenant will see your reason.',
  },
  quote: {
    noun: 'quote',
    approval: 'Nothing is paid yet. You or the person who reported the issue can then pay it.',
    rejection: 'The artisan will see your reason and may quote again.',
  },
  change_order: {
    noun: 'extra work',
    approval: 'Nothing is paid yet. The person who paid for the job can then pay it.',
    rejection: 'The artisan will see your reason. The agreed work continues.',
  },
};

export function ApproveButton({ kind, id, amountKobo, artisanName, ...buttonProps }) {
  const confirm = useConfirmation();
  const toast = useToast();
  const approval = useSendDecision('approve', kind, id);
  const copy = COPY_BY_KIND[kind];

  function confirmApproval() {
    confirm({
      title: `Approve this ${copy.noun}?`,
      message: copy.approval,
      amountKobo,
      recipientPrefix: 'for',
      recipientName: artisanName,
      confirmLabel: `Approve ${copy.noun}`,
      onConfirm: approval.mutateAsync,
      onSuccess: () => toast.showSuccess(`You approved the ${copy.noun}.`),
    });
  }

  return <Button label="Approve" onPress={confirmApproval} {...buttonProps} />;
}

export function RejectButton({ kind, id, ...buttonProps }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rejection = useSendDecision('reject', kind, id);
  const copy = COPY_BY_KIND[kind];
  return (
    <>
      <Button
        label="Reject"
        variant="secondary"
        onPress={() => setIsSheetOpen(true)}
        {...buttonProps}
      />
      {isSheetOpen && (
        <ReasonSheet
          title={`Reject this ${copy.noun}?`}
          message={copy.rejection}
          submitLabel={`Reject ${copy.noun}`}
          submitVariant="danger"
          successMessage={`You rejected the ${copy.noun}.`}
          onSubmit={reason => rejection.mutateAsync({ reason })}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function WithdrawButton({ kind, id, ...buttonProps }) {
  const confirm = useConfirmation();
  const withdrawal = useSendDecision('withdraw', kind, id);
  const { noun } = COPY_BY_KIND[kind];

  function confirmWithdrawal() {
    confirm({
      title: `Withdraw this ${noun}?`,
      message: 'The client will not be able to accept it. You can then send a new price.',
      confirmLabel: 'Withdraw',
      isDestructive: true,
      onConfirm: withdrawal.mutateAsync,
    });
  }

  return (
    <Button
      label={`Withdraw ${noun}`}
      variant="secondary"
      onPress={confirmWithdrawal}
      {...buttonProps}
    />
  );
}
