import { useNavigation } from '@react-navigation/native';

import {
  AppText,
  Button,
  Card,
  Column,
  DISCARD_DRAFT_CONFIRMATION,
  IconButton,
  Row,
  StatusPill,
  Thumbnail,
  useConfirmation,
} from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraftServices } from '../../offline/DraftsContext';
import { usePlatform } from '../../platform/PlatformContext';
import { formatRelativeTime } from '../../utils/dates';
import { formatCount, joinParts } from '../../utils/text';
import { describeDraftStatus } from './describeDraft';

const KINDS = {
  report: { label: 'Issue report', routeName: 'ReportIssue' },
  progress: { label: 'Progress update', routeName: 'ProgressUpdate' },
};

export function DraftCard({ draft }) {
  const { photoStore } = usePlatform();
  const isOnline = useIsOnline();
  const { message, ...pillProps } = describeDraftStatus(draft, isOnline);
  const { label } = KINDS[draft.kind];
  const [firstPhoto] = draft.photos;

  return (
    <Card>
      <Row gap="md">
        <Thumbnail uri={firstPhoto && photoStore.getPhotoUri(firstPhoto.fileName)} />
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong" numberOfLines={2}>
            {draft.values.title.trim() || 'Untitled'}
          </AppText>
          <AppText variant="caption">
            {joinParts(label, firstPhoto && formatCount(draft.photos.length, 'photo'))}
          </AppText>
        </Column>
      </Row>
      <Column gap="sm" aria-live="polite">
        <Row justify="space-between">
          <StatusPill {...pillProps} />
          <AppText variant="caption">{formatRelativeTime(draft.savedAt)}</AppText>
        </Row>
        <AppText variant="caption" color={draft.status === 'refused' ? 'danger' : 'text'}>
          {message}
        </AppText>
      </Column>
      <DraftActions draft={draft} />
    </Card>
  );
}

function DraftActions({ draft }) {
  const isOnline = useIsOnline();
  const navigation = useNavigation();
  const confirm = useConfirmation();
  const { store, queue } = useDraftServices();
  // The user edited a draft whose earlier version had reached the server without an answer.
  const isAlreadySent = draft.error?.code === 'id_conflict';
  const needsEditing = draft.error?.status === 400;
  const canRetry = isOnline && Boolean(draft.error) && !needsEditing && !draft.isSending;

  const openForm = () =>
    navigation.navigate(KINDS[draft.kind].routeName, { draftId: draft.id, jobId: draft.parentId });
  const openJob = () => navigation.navigate('JobDetail', { jobId: draft.parentId ?? draft.id });
  const confirmDiscard = () =>
    confirm({ ...DISCARD_DRAFT_CONFIRMATION, onConfirm: () => store.removeDraft(draft.id) });

  return (
    <Row>
      {canRetry && (
        <Button
          label={isAlreadySent ? 'View job' : 'Try again'}
          variant="tinted"
          isCompact
          isFlexible
          onPress={isAlreadySent ? openJob : () => queue.retryDraft(draft)}
        />
      )}
      <Button
        label={draft.status === 'editing' ? 'Continue' : 'Edit'}
        variant="secondary"
        isCompact
        isFlexible
        isDisabled={Boolean(draft.isSending)}
        onPress={openForm}
      />
      <IconButton
        icon="trash-can-outline"
        label="Discard"
        variant="plain"
        color="danger"
        onPress={confirmDiscard}
      />
    </Row>
  );
}
