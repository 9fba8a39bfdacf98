import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useCreateDispute } from '../../api/disputes';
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
  const createDispute = useCreateDispute(escrow.id);
  const form = useZodForm(schema, { reason: '', evidence_ids: [] });

  // The other side can raise a dispute while this form is open. What was typed becomes the response.
  function continueAsResponse() {
    const { reason, evidence_ids } = form.getValues();
    navigation.navigate('DisputeResponse', {
      disputeId: escrow.dispute_id,
      initialValues: { text: reason, evidence_ids },
    });
    form.reset();
  }

  return (
    <FormScreen
      form={form}
      subtitle={escrow.title}
      submitLabel="Send dispute"
      isSubmitDisabled={Boolean(escrow.dispute_id)}
      getConfirmation={() => ({
        title: 'Freeze this payment?',
        amountKobo: escrow.balance_kobo,
        recipientPrefix: 'held in escrow for',
        recipientName: escrow.payee.name,
        message: 'A dispute cannot be withdrawn. Ulofix decides who gets the money.',
        confirmLabel: 'Freeze payment',
        isDestructive: true,
      })}
      onSubmit={createDispute.mutateAsync}
      onSuccess={dispute => navigation.replace('DisputeDetail', { disputeId: dispute.id })}
    >
      {escrow.dispute_id ? (
        <ExistingDisputeNotice disputeId={escrow.dispute_id} onRespond={continueAsResponse} />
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

function ExistingDisputeNotice({ disputeId, onRespond }) {
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      title="This payment is already in dispute"
      actions={[
        {
          label: 'View dispute',
          onPress: () => navigation.navigate('DisputeDetail', { disputeId }),
        },
        { label: 'Send as a response', onPress: onRespond },
      ]}
    />
  );
}
