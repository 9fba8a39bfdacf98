import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useCreateDispute, useCreateDisputeStatement } from '../../api/disputes';
import { useEscrow } from '../../api/escrows';
import { FormScreen, Notice, QueryGate, TextField, useZodForm } from '../../components';
import { formatNaira } from '../../utils/money';
import { EvidenceField, evidenceSchema, statementTextSchema } from './EvidenceField';

const schema = z.object({ reason: statementTextSchema, evidence_ids: evidenceSchema });

export function RaiseDisputeScreen({ route }) {
  const query = useEscrow(route.params.escrowId);
  return <QueryGate query={query}>{escrow => <DisputeForm escrow={escrow} />}</QueryGate>;
}

function DisputeForm({ escrow }) {
  const navigation = useNavigation();
  const form = useZodForm(schema, { reason: '', evidence_ids: [] });
  const submitProps = useSubmitProps(escrow);
  return (
    <FormScreen
      form={form}
      autosaveKey={`dispute:${escrow.id}`}
      draftListing={{ label: 'Dispute', subject: escrow.title }}
      subtitle={escrow.title}
      onSuccess={dispute => navigation.replace('DisputeDetail', { disputeId: dispute.id })}
      {...submitProps}
    >
      {escrow.dispute_id ? (
        <ExistingDisputeNotice disputeId={escrow.dispute_id} />
      ) : (
        <Notice
          tone="escrow"
          title={`${formatNaira(escrow.balance_kobo)} will be frozen`}
          message="Both sides tell Ulofix what happened. We then release the money, refund it or split it."
        />
      )}
      <TextField
        name="reason"
        label="What went wrong?"
        placeholder="What was agreed, what happened, and what would be fair?"
        hint="The other side sees this too."
        multiline
      />
      <EvidenceField />
    </FormScreen>
  );
}

/** The other side can raise a dispute while the form is open. What was typed then becomes a response. */
function useSubmitProps(escrow) {
  const createDispute = useCreateDispute(escrow.id);
  const createStatement = useCreateDisputeStatement(escrow.dispute_id);

  if (escrow.dispute_id) {
    return {
      submitLabel: 'Send as a response',
      onSubmit: ({ reason, evidence_ids }, { draftId }) =>
        createStatement.mutateAsync({ id: draftId, text: reason, evidence_ids }),
    };
  }
  return {
    submitLabel: 'Send dispute',
    onSubmit: createDispute.mutateAsync,
    getConfirmation: () => ({
      title: 'Freeze this payment?',
      amountKobo: escrow.balance_kobo,
      recipientPrefix: 'held in escrow for',
      recipientName: escrow.payee.name,
      message: 'A dispute cannot be withdrawn. Ulofix decides who gets the money.',
      confirmLabel: 'Freeze payment',
      isDestructive: true,
    }),
  };
}

function ExistingDisputeNotice({ disputeId }) {
  const navigation = useNavigation();
  const openDispute = () => navigation.navigate('DisputeDetail', { disputeId });
  return (
    <Notice
      tone="warning"
      title="A dispute is already open"
      actions={[{ label: 'View dispute', onPress: openDispute }]}
    />
  );
}
