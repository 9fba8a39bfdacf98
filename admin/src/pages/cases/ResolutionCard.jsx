import { useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { formatDateTime } from '../../../../src/utils/dates';
import { formatAmountInput, formatNaira } from '../../../../src/utils/money';
import { createAmountSchema, createTextSchema } from '../../../../src/utils/schemas';
import { useResolveDispute } from '../../api/cases';
import { Button } from '../../components/Button';
import { DecisionDialog } from '../../components/Decision';
import { DetailList } from '../../components/Details';
import { Field } from '../../components/Field';
import { Card } from '../../components/Page';
import { useDraftForm } from '../../hooks/useDraftForm';

export function ResolutionCard({ dispute }) {
  if (dispute.status === 'open') {
    return (
      <Card title="Your decision">
        <ResolutionForm key={dispute.id} disputeId={dispute.id} escrow={dispute.escrow} />
      </Card>
    );
  }
  return (
    <Card title="Outcome">
      <Split
        escrow={dispute.escrow}
        refundKobo={dispute.resolution_kobo_to_client}
        releaseKobo={dispute.resolution_kobo_to_professional}
      />
      <p className="user-text">{dispute.resolution_note}</p>
      <small>Resolved on {formatDateTime(dispute.resolved_at)}</small>
    </Card>
  );
}

function ResolutionForm({ disputeId, escrow }) {
  const [decision, setDecision] = useState(null);
  const refundSchema = createAmountSchema({ minKobo: 0, maxKobo: escrow.balance_kobo });
  const form = useDraftForm(
    `ulofix.resolution.${disputeId}`,
    z.object({
      resolution_kobo_to_client: refundSchema,
      note: createTextSchema('Explain your decision.', 2000),
    }),
    { resolution_kobo_to_client: '', note: '' },
  );

  function setRefund(kobo) {
    form.setValue('resolution_kobo_to_client', formatAmountInput(kobo), { shouldValidate: true });
  }

  return (
    <FormProvider {...form}>
      <form className="form" noValidate onSubmit={form.handleSubmit(values => setDecision(values))}>
        <div className="button-row">
          <Button label="No refund" onClick={() => setRefund(0)} />
          <Button label="Half" onClick={() => setRefund(Math.floor(escrow.balance_kobo / 2))} />
          <Button label="Full refund" onClick={() => setRefund(escrow.balance_kobo)} />
        </div>
        <Field
          name="resolution_kobo_to_client"
          label="Refund (₦)"
          inputMode="decimal"
          hint={`Up to ${formatNaira(escrow.balance_kobo)}. The rest is released.`}
        />
        <SplitPreview escrow={escrow} refundSchema={refundSchema} />
        <Field name="note" label="Note" hint="Both sides will see this." isMultiline />
        <Button type="submit" label="Resolve dispute" variant="primary" />
      </form>
      {decision && (
        <ResolutionDialog
          disputeId={disputeId}
          escrow={escrow}
          decision={decision}
          onClose={() => setDecision(null)}
        />
      )}
    </FormProvider>
  );
}

function SplitPreview({ escrow, refundSchema }) {
  const { success: isValid, data: refundKobo } = refundSchema.safeParse(
    useWatch({ name: 'resolution_kobo_to_client' }),
  );
  return (
    <div role="status" aria-label="Split preview">
      {isValid && (
        <Split
          escrow={escrow}
          refundKobo={refundKobo}
          releaseKobo={escrow.balance_kobo - refundKobo}
        />
      )}
    </div>
  );
}

function Split({ escrow, refundKobo, releaseKobo }) {
  return (
    <div className="split tone-escrow">
      <DetailList
        values={{
          [`Refund to ${escrow.payer.name}`]: <strong>{formatNaira(refundKobo)}</strong>,
          [`Release to ${escrow.payee.name}`]: <strong>{formatNaira(releaseKobo)}</strong>,
        }}
      />
    </div>
  );
}

function ResolutionDialog({ disputeId, escrow, decision, onClose }) {
  const resolveDispute = useResolveDispute(disputeId);
  const refundKobo = decision.resolution_kobo_to_client;
  const releaseKobo = escrow.balance_kobo - refundKobo;
  const shares = `${escrow.payer.name} gets ${formatNaira(refundKobo)} and ${escrow.payee.name} gets ${formatNaira(releaseKobo)}.`;
  const outcome = `The ${escrow.ref_type} is then ${releaseKobo === 0 ? 'cancelled' : 'complete'}.`;

  return (
    <DecisionDialog
      title="Resolve this dispute?"
      message={`${shares} ${outcome} This cannot be undone.`}
      confirmLabel="Confirm split"
      successMessage="Dispute resolved. Both sides have been told."
      onConfirm={() => resolveDispute.mutateAsync(decision)}
      onClose={onClose}
    />
  );
}
