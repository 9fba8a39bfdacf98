import { AppText, Card, DetailRow, Divider } from '../../components';
import { formatDayAndTime } from '../../utils/dates';
import { PAYEE_LABELS } from './escrowCopy';

export function CheckoutSummary({ escrow }) {
  const { checkout } = escrow;
  // A quote's checkout exceeds its escrow by the share of a supplier who is paid from escrow.
  const supplierKobo = checkout.purpose === 'quote' ? checkout.amount_kobo - escrow.amount_kobo : 0;
  return (
    <Card gap="sm">
      <AppText variant="bodyStrong">{escrow.title}</AppText>
      <DetailRow label={PAYEE_LABELS[escrow.ref_type]} value={escrow.payee.name} />
      {supplierKobo > 0 && (
        <>
          <DetailRow label="For the artisan" amountKobo={escrow.amount_kobo} />
          <DetailRow label="For the supplier" amountKobo={supplierKobo} />
          <AppText variant="caption">
            The supplier’s share has its own escrow, released when the delivery is confirmed.
          </AppText>
        </>
      )}
      {checkout.status === 'open' && (
        <DetailRow label="Pay by" value={formatDayAndTime(checkout.expires_at)} />
      )}
      <Divider />
      <DetailRow
        label={checkout.purpose === 'change_order' ? 'Extra work' : 'Total'}
        amountKobo={checkout.amount_kobo}
        isTotal
      />
    </Card>
  );
}
