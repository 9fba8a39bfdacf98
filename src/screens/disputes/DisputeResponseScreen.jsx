import { z } from 'zod';

import { useCreateDisputeStatement, useDispute } from '../../api/disputes';
import { FormScreen, TextField, useZodForm } from '../../components';
import { EvidenceField, evidenceSchema, statementTextSchema } from './EvidenceField';

const schema = z.object({ text: statementTextSchema, evidence_ids: evidenceSchema });

export function DisputeResponseScreen({ route, navigation }) {
  const { disputeId } = route.params;
  const escrowTitle = useDispute(disputeId).data?.escrow.title;
  const createStatement = useCreateDisputeStatement(disputeId);
  const form = useZodForm(schema, { text: '', evidence_ids: [] });

  return (
    <FormScreen
      subtitle={escrowTitle}
      form={form}
      autosaveKey={`disputeResponse:${disputeId}`}
      draftListing={{ label: 'Dispute response', subject: escrowTitle }}
      submitLabel="Send response"
      onSubmit={(values, { draftId }) => createStatement.mutateAsync({ id: draftId, ...values })}
      successMessage="Response sent."
      onSuccess={() => navigation.goBack()}
    >
      <TextField
        name="text"
        label="What should Ulofix know?"
        hint="The other side sees this too."
        multiline
      />
      <EvidenceField />
    </FormScreen>
  );
}
