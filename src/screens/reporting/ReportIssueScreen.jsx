import { useNavigation } from '@react-navigation/native';
import { useController } from 'react-hook-form';

import { FormScreen, Notice, SegmentedField, SelectField, TextField } from '../../components';
import { TRADE_OPTIONS } from '../../utils/trades';
import { DraftPhotoField } from './DraftPhotoField';
import { OfflineSendHint } from './OfflineSendHint';
import {
  buildDefaultValues,
  FIELD_NAMES,
  hasReportContent,
  matchesRouteParams,
  MAX_PHOTO_COUNT,
  reportSchema,
  URGENCY_OPTIONS,
} from './reportForm';
import { ResumedDraftNotice } from './ResumedDraftNotice';
import { SiteField } from './SiteField';
import { useDraftForm } from './useDraftForm';
import { useEditedDraft } from './useEditedDraft';

export function ReportIssueScreen({ route }) {
  const params = route.params ?? {};
  const { initialDraft, startAgain } = useEditedDraft({
    kind: 'report',
    draftId: params.draftId,
    defaultValues: buildDefaultValues(params),
    canResume: draft => matchesRouteParams(draft.values, params),
  });
  return <ReportForm key={initialDraft.id} initialDraft={initialDraft} onStartAgain={startAgain} />;
}

function ReportForm({ initialDraft, onStartAgain }) {
  const navigation = useNavigation();
  const { form, saveDraft, submitDraft } = useDraftForm({
    initialDraft,
    schema: reportSchema,
    hasContent: hasReportContent,
    onSent: () => navigation.replace('JobDetail', { jobId: initialDraft.id }),
    onQueued: () => navigation.popTo('Drafts'),
  });

  return (
    <FormScreen
      form={form}
      submitLabel="Send report"
      onSubmit={submitDraft}
      fieldNames={FIELD_NAMES}
      isGuarded={false}
      footer={<OfflineSendHint />}
    >
      <ResumedDraftNotice draft={initialDraft} onStartAgain={onStartAgain} />
      <InvitedArtisanNotice />
      <SelectField name="category" label="Kind of repair" options={TRADE_OPTIONS} />
      <TextField
        name="title"
        label="Title"
        placeholder="For example, leaking kitchen sink"
        nextName="description"
      />
      <TextField
        name="description"
        label="Description"
        placeholder="What is wrong, where, and since when?"
        multiline
      />
      <DraftPhotoField
        draftId={initialDraft.id}
        createDraft={saveDraft}
        label="Photos"
        hint={`Add 1 to ${MAX_PHOTO_COUNT}. Clear photos get more accurate quotes.`}
        maxCount={MAX_PHOTO_COUNT}
      />
      <SiteField />
      <SegmentedField name="urgency" label="Urgency" options={URGENCY_OPTIONS} />
    </FormScreen>
  );
}

function InvitedArtisanNotice() {
  const { field } = useController({ name: 'invitedArtisan' });
  if (!field.value) {
    return null;
  }
  return (
    <Notice
      tone="primary"
      icon="account-heart-outline"
      title={`We will ask ${field.value.name} to quote`}
      message="Verified artisans nearby can quote too."
      actions={[{ label: 'Remove invitation', onPress: () => field.onChange(null) }]}
    />
  );
}
