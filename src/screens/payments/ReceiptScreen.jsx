import { useEscrow } from '../../api/escrows';
import {
  Amount,
  AppText,
  Button,
  Card,
  Column,
  DetailRow,
  Divider,
  DocumentButton,
  QueryScreen,
  Row,
  StatusPill,
} from '../../components';
import { formatDateTime } from '../../utils/dates';
import { ESCROW_STATUSES, getWorkRoute, PAYEE_LABELS } from './escrowCopy';

export function ReceiptScreen({ route, navigation }) {
  const query = useEscrow(route.params.escrowId);
  return (
    <QueryScreen query={query} renderFooter={escrow => <ReceiptActions escrow={escrow} />}>
      {escrow => {
        const { name, params, label } = getWorkRoute(escrow);
        return (
          <>
            <PaymentDetails escrow={escrow} />
            <FundsBreakdown escrow={escrow} />
            <Button
              label={label}
              variant="text"
              onPress={() => navigation.navigate(name, params, { pop: true })}
            />
          </>
        );
      }}
    </QueryScreen>
  );
}

function PaymentDetails({ escrow }) {
  return (
    <Card>
      <Column gap="xs" align="center">
        <StatusPill {...ESCROW_STATUSES[escrow.status]} />
        <Amount kobo={escrow.amount_kobo} variant="display" />
        <AppText color="textSecondary" align="center">
          {escrow.title}
        </AppText>
      </Column>
      <Divider />
      <Column gap="sm">
        <DetailRow label="Receipt number" value={escrow.receipt_number} />
        <DetailRow label="Paid on" value={formatDateTime(escrow.funded_at)} />
        <DetailRow label="Paid by" value={escrow.payer.name} />
        <DetailRow label={PAYEE_LABELS[escrow.ref_type]} value={escrow.payee.name} />
        <DetailRow label="Reference" value={escrow.gateway_ref} />
      </Column>
    </Card>
  );
}

function FundsBreakdown({ escrow }) {
  const shares = [
    { label: 'Still in escrow', amountKobo: escrow.balance_kobo, color: 'escrow' },
    {
      label: escrow.settled_at ? 'Paid out' : 'Advance paid out',
      amountKobo: escrow.released_kobo,
    },
    { label: 'Refunded to the payer', amountKobo: escrow.refunded_kobo },
  ].filter(share => share.amountKobo > 0);
  return (
    <Card gap="sm">
      <AppText role="heading" variant="bodyStrong">
        Where the money is
      </AppText>
      {shares.map(share => (
        <DetailRow key={share.label} {...share} />
      ))}
      {Boolean(escrow.settled_at) && (
        <DetailRow label="Settled on" value={formatDateTime(escrow.settled_at)} />
      )}
    </Card>
  );
}

function ReceiptActions({ escrow }) {
  const receiptFile = {
    url: '/receipts/{id}.pdf',
    path: { id: escrow.id },
    fileName: `Ulofix-receipt-${escrow.receipt_number}.pdf`,
  };
  return (
    <Row>
      <DocumentButton label="Share" action="share" isFlexible {...receiptFile} />
      <DocumentButton label="Open PDF" variant="primary" isFlexible {...receiptFile} />
    </Row>
  );
}
