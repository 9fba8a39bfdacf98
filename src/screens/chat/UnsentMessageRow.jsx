import { StyleSheet, View } from 'react-native';

import { AppText, Button, Row } from '../../components';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useDraftServices } from '../../offline/DraftsContext';
import { usePlatform } from '../../platform/PlatformContext';
import { spacing } from '../../theme';
import { MessageBubble } from './MessageBubble';

export function UnsentMessageRow({ draft }) {
  const { photoStore } = usePlatform();
  const { store, queue } = useDraftServices();
  const isOnline = useIsOnline();
  const [photo] = draft.photos;
  const photoUri = photo && photoStore.getPhotoUri(photo.fileName);
  const hasFailed = draft.status === 'refused' || (isOnline && Boolean(draft.error));

  return (
    <View>
      <MessageBubble
        variant={hasFailed ? 'failed' : 'own'}
        text={draft.body.body}
        image={photo && { url: photoUri, thumbnail_url: photoUri }}
        caption={hasFailed ? 'Not sent' : describeProgress(draft)}
        icon={hasFailed ? 'alert-circle-outline' : 'clock-outline'}
      />
      {hasFailed && (
        <View style={styles.failure}>
          <AppText role="alert" variant="caption" color="danger" align="right">
            {draft.error.message}
          </AppText>
          <Row gap="none" justify="flex-end">
            <Button
              label="Delete"
              variant="dangerText"
              isCompact
              isDisabled={Boolean(draft.isSending)}
              onPress={() => store.removeDraft(draft.id)}
            />
            <Button
              label="Retry"
              icon="refresh"
              variant="text"
              isCompact
              isPending={Boolean(draft.isSending)}
              onPress={() => queue.retryDraft(draft)}
            />
          </Row>
        </View>
      )}
    </View>
  );
}

function describeProgress({ isSending, photos: [photo] }) {
  if (!isSending) {
    return 'Waiting to send';
  }
  return photo?.uploadFraction ? `Sending ${Math.round(photo.uploadFraction * 100)}%` : 'Sending';
}

const styles = StyleSheet.create({
  failure: { alignSelf: 'flex-end', maxWidth: '82%', paddingTop: spacing.xs },
});
