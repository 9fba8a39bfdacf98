import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useJob } from '../../api/jobs';
import { FormScreen, Notice, TextField, useToast } from '../../components';
import { useJobDrafts } from '../../offline/DraftsContext';
import { createOptionalTextSchema } from '../../utils/schemas';
import { DraftPhotoField } from './DraftPhotoField';
import { OfflineSendHint } from './OfflineSendHint';
import { ResumedDraftNotice } from './ResumedDraftNotice';
import { useDraftForm } from './useDraftForm';
import { useEditedDraft } from './useEditedDraft';

const schema = z
  .object({
    photoCount: z.number().min(1, 'Add a photo of the work.'),
    note: createOptionalTextSchema(1000),
  })
  .transform(({ note }) => ({ note }));

const FIRST_UPDATE_CONFIRMATION = {
  title: 'Start the work?',
  message: 'After your first update, you cannot request an advance on this job.',
  confirmLabel: 'Yes, post update',
  cancelLabel: 'Not yet',
};

export function ProgressUpdateScreen({ route }) {
  const { jobId, draftId } = route.params;
  // The form does not wait for the job, so it works offline even when the job is not cached.
  const { data: job } = useJob(jobId);
  const { initialDraft, startAgain } = useEditedDraft({
    kind: 'progress',
    parentId: jobId,
    draftId,
    defaultValues: { title: job?.title ?? '', note: '' },
  });
  return (
    <ProgressForm
      key={initialDraft.id}
      job={job}
      initialDraft={initialDraft}
      onStartAgain={startAgain}
    />
  );
}

function ProgressForm({ job, initialDraft, onStartAgain }) {
  const navigation = useNavigation();
  const toast = useToast();
  const { form, saveDraft, submitDraft } = useDraftForm({
    initialDraft,
    schema,
    hasContent: ({ note }) => note.trim() !== '',
    onSent: navigation.goBack,
    onQueued: () => {
      toast.showInfo('Saved. We will post it as soon as we can.');
      navigation.goBack();
    },
  });
  const hasOtherQueuedUpdate = useJobDrafts().some(
    ({ id, parentId, status }) =>
      parentId === initialDraft.parentId && status === 'queued' && id !== initialDraft.id,
  );
  const mayEndAdvances = (!job || job.status === 'accepted') && !hasOtherQueuedUpdate;

  return (
    <FormScreen
      subtitle={job?.title}
      form={form}
      submitLabel="Post update"
      getConfirmation={() => (mayEndAdvances ? FIRST_UPDATE_CONFIRMATION : undefined)}
      onSubmit={submitDraft}
      fieldNames={{ photo_id: 'photoCount' }}
      isGuarded={false}
      footer={<OfflineSendHint />}
    >
      <ResumedDraftNotice draft={initialDraft} onStartAgain={onStartAgain} />
      {mayEndAdvances && job?.allowed_actions.includes('request_advance') && (
        <Notice
          tone="warning"
          title="Need an advance? Request it first"
          message="Your first update marks the work as started, and advances end there."
          actions={[
            {
              label: 'Request advance',
              onPress: () => navigation.navigate('AdvanceRequest', { jobId: job.id }),
            },
          ]}
        />
      )}
      <DraftPhotoField
        draftId={initialDraft.id}
        createDraft={saveDraft}
        label="Photo"
        hint="The client sees it on the job's timeline."
        maxCount={1}
      />
      <TextField
        name="note"
        label="Note (optional)"
        placeholder="What have you done so far?"
        multiline
      />
    </FormScreen>
  );
}
