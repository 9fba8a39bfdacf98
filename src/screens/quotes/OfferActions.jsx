// `kind` is `quote` or `change_order`.
import { useCurrentUser } from '../../auth/SessionContext';
import { Button, Row } from '../../components';
import { ApproveButton, RejectButton, WithdrawButton } from '../jobs/DecisionButtons';
import { usePaymentConfirmation } from '../payments/usePaymentConfirmation';

const ACCEPT_LABELS = { quote: 'Accept and pay', change_order: 'Pay for extra work' };

const SPLIT_PAYMENT_MESSAGE =
  'Ulofix holds the money. The supplier is paid when the delivery is confirmed, and the artisan when the work is.';

export function canAccept(offer) {
  return offer.allowed_actions.includes('accept');
}

function formatPayeeNames(offer, job) {
  const { name } = offer.artisan ?? job.artisan;
  return offer.pay_supplier ? `${name} and ${offer.supplier_quote.supplier.name}` : name;
}

export function AcceptButton({ kind, offer, job, ...buttonProps }) {
  const confirmPayment = usePaymentConfirmation();
  const payment = {
    purpose: kind,
    sourceId: offer.id,
    amountKobo: offer.total_kobo,
    recipientName: formatPayeeNames(offer, job),
    ...(offer.pay_supplier && { message: SPLIT_PAYMENT_MESSAGE }),
  };
  return (
    <Button label={ACCEPT_LABELS[kind]} onPress={() => confirmPayment(payment)} {...buttonProps} />
  );
}

/** Every allowed action on an offer other than accepting it. */
export function OfferDecisions({ kind, offer, job }) {
  const user = useCurrentUser();
  const payer = kind === 'quote' ? job.requester : job.escrow.payer;
  // Accepting includes approving, so approving alone serves only to let someone else pay.
  const canApprove = offer.allowed_actions.includes('approve') && payer.id !== user.id;
  const canReject = offer.allowed_actions.includes('reject');
  const canWithdraw = offer.allowed_actions.includes('withdraw');
  if (!canApprove && !canReject && !canWithdraw) {
    return null;
  }

  const buttonProps = { kind, id: offer.id, isCompact: true, isFlexible: true };
  return (
    <Row>
      {canWithdraw && <WithdrawButton {...buttonProps} />}
      {canReject && <RejectButton {...buttonProps} />}
      {canApprove && (
        <ApproveButton
          {...buttonProps}
          label={canAccept(offer) ? 'Approve only' : 'Approve'}
          variant="tinted"
          amountKobo={offer.total_kobo}
          artisanName={formatPayeeNames(offer, job)}
        />
      )}
    </Row>
  );
}
