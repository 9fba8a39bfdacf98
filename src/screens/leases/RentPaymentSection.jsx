import { useState } from 'react';

import { useVoidRentPayment } from '../../api/leases';
import {
  Amount,
  AppText,
  Button,
  Card,
  Column,
  DocumentButton,
  Row,
  Section,
  StatusPill,
  useConfirmation,
} from '../../components';
import { formatDate } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { joinParts } from '../../utils/text';

const INITIAL_PAYMENT_COUNT = 2;
const PAYMENT_COUNT_STEP = 12;

export function RentPaymentSection({ payments, canVoid }) {
  const [visibleCount, setVisibleCount] = useState(INITIAL_PAYMENT_COUNT);
  return (
    <Section title="Payments">
      {payments.slice(0, visibleCount).map(payment => (
        <RentPaymentCard key={payment.id} payment={payment} canVoid={canVoid} />
      ))}
      {payments.length > visibleCount && (
        <Button
          label="Show older payments"
          variant="text"
          isCompact
          onPress={() => setVisibleCount(visibleCount + PAYMENT_COUNT_STEP)}
        />
      )}
    </Section>
  );
}

function RentPaymentCard({ payment, canVoid }) {
  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between" isWrapping>
          <Amount
            kobo={payment.amount_kobo}
            variant="heading"
            color={payment.is_voided ? 'textSecondary' : 'text'}
          />
          {payment.is_voided ? (
            <StatusPill label="Voided" />
          ) : (
            <AppText variant="label">{formatDate(payment.paid_on)}</AppText>
          )}
        </Row>
        {payment.note !== '' && <AppText>{payment.note}</AppText>}
        <AppText variant="caption">
          {joinParts(payment.receipt_number, `Recorded by ${payment.recorded_by.name}`)}
        </AppText>
      </Column>
      {!payment.is_voided && <ReceiptActions payment={payment} canVoid={canVoid} />}
    </Card>
  );
}

function ReceiptActions({ payment, canVoid }) {
  const confirm = useConfirmation();
  const voidPayment = useVoidRentPayment(payment.id);
  const receipt = {
    url: '/rent-receipts/{id}.pdf',
    path: { id: payment.id },
    fileName: `${payment.receipt_number}.pdf`,
  };

  function confirmVoid() {
    confirm({
      title: 'Void this payment?',
      message: `${formatNaira(payment.amount_kobo)} paid on ${formatDate(payment.paid_on)} will no longer count towards the rent. This cannot be undone.`,
      confirmLabel: 'Void payment',
      isDestructive: true,
      onConfirm: voidPayment.mutateAsync,
    });
  }

  return (
    <Row isWrapping>
      <DocumentButton label="Receipt" isCompact {...receipt} />
      <DocumentButton label="Share" action="share" isCompact {...receipt} />
      {canVoid && <Button label="Void" variant="dangerText" isCompact onPress={confirmVoid} />}
    </Row>
  );
}
