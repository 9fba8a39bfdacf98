import { z } from 'zod';

import { useCreateChangeOrder, useJob } from '../../api/jobs';
import { FormScreen, Notice, PhotoField, Section, TextField, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { createPhotoIdsSchema, createTextSchema } from '../../utils/schemas';
import { createEmptyLine, lineItemsSchema } from './lineItems';
import { LineItemsField } from './LineItemsField';
import { RunningTotal } from './RunningTotal';

const schema = z.object({
  reason: createTextSchema('Say why the extra work is needed.', 1000),
  photo_id: createPhotoIdsSchema({ minMessage: 'Add a photo that shows why.' }).transform(
    ([photoId]) => photoId,
  ),
  items: lineItemsSchema,
});

export function ChangeOrderEditorScreen({ route, navigation }) {
  const { jobId } = route.params;
  const { data: job } = useJob(jobId);
  const id = useStableId();
  const createChangeOrder = useCreateChangeOrder(jobId);
  const form = useZodForm(schema, { reason: '', photo_id: [], items: [createEmptyLine('labour')] });
  return (
    <FormScreen
      subtitle={job?.title}
      form={form}
      autosaveKey={`changeOrder:${jobId}`}
      draftListing={{ label: 'Extra work', subject: job?.title }}
      submitLabel="Send to client"
      successMessage="Sent. We will tell you when the client decides."
      onSubmit={values => createChangeOrder.mutateAsync({ id, ...values })}
      onSuccess={() => navigation.popTo('JobDetail', { jobId })}
      footer={<RunningTotal />}
    >
      <Notice tone="escrow" message="Start the extra work only once it is paid into escrow." />
      <TextField
        name="reason"
        label="Why is it needed?"
        placeholder="What did you find?"
        multiline
      />
      <PhotoField name="photo_id" label="Photo" />
      <Section title="What it costs">
        <LineItemsField />
      </Section>
    </FormScreen>
  );
}
