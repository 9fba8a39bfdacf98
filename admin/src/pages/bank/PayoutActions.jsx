import { z } from 'zod';

import { formatDateTime } from '../../../../src/utils/dates';
import { formatNaira } from '../../../../src/utils/money';
import {
  useClaimPayout,
  useMarkPayoutFailed,
  useMarkPayoutPaid,
  useReleasePayoutClaim,
} from '../../api/bankTransfers';
import { useCurrentAdmin } from '../../api/session';
import { DecisionButton, ReasonButton } from '../../components/Decision';
import { TransactionIdField, transactionIdSchema } from './TransactionIdField';

const paidSchema = z.object({ bank_transaction_id: transactionIdSchema });

export function PayoutActions({ payout }) {
  const { data: admin } = useCurrentAdmin();

  if (!payout.claimed_by) {
    return <ClaimButton payout={payout} />;
  }
  return (
    <>
      <ReleaseButton payout={payout} />
      {payout.claimed_by.id === admin?.id && <OutcomeButtons payout={payout} />}
    </>
  );
}

function ClaimButton({ payout }) {
  const claim = useClaimPayout(payout.id);
  return (
    <DecisionButton
      label="Claim"
      variant="primary"
      title="Claim this payout?"
      message={`You get the account number, and no other admin can send ${formatNaira(payout.amount_kobo)} to ${payout.bank_account.account_name}.`}
      confirmLabel="Claim payout"
      onConfirm={() => claim.mutateAsync()}
    />
  );
}

function ReleaseButton({ payout }) {
  const release = useReleasePayoutClaim(payout.id);
  return (
    <DecisionButton
      label="Release claim"
      title="Return this payout to the queue?"
      message={`${payout.claimed_by.name} claimed it on ${formatDateTime(payout.claimed_at)}. Check the bank statement first: if the money has left, it will be sent twice.`}
      confirmLabel="Return to queue"
      isDestructive
      successMessage="The payout is back in the queue."
      onConfirm={() => release.mutateAsync()}
    />
  );
}

function OutcomeButtons({ payout }) {
  const markPaid = useMarkPayoutPaid(payout.id);
  const markFailed = useMarkPayoutFailed(payout.id);
  const amount = formatNaira(payout.amount_kobo);
  const account = payout.bank_account;

  return (
    <>
      <ReasonButton
        label="Mark failed"
        title="Mark this payout as failed?"
        message={`${amount} returns to the user's wallet. Be sure that it has not reached ${account.account_name}, or they will be paid twice.`}
        reasonHint="The user will see this."
        confirmLabel={`Return ${amount}`}
        successMessage={`${amount} returned to the wallet.`}
        onConfirm={markFailed.mutateAsync}
      />
      <DecisionButton
        label="Mark paid"
        variant="primary"
        title="Mark this payout as paid?"
        message={`Confirm that you sent ${amount} to ${account.account_name}, ${account.bank_name} ${account.account_number}. This cannot be undone.`}
        confirmLabel="Confirm payout"
        schema={paidSchema}
        defaultValues={{ bank_transaction_id: '' }}
        successMessage={`${amount} marked as paid.`}
        onConfirm={markPaid.mutateAsync}
      >
        <TransactionIdField />
      </DecisionButton>
    </>
  );
}
