import { useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { AppText, IconButton, PhotoAccessNotice, Row, Thumbnail } from '../../components';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { colors, radii, spacing, TOUCH_TARGET_SIZE, typography } from '../../theme';
import { formatCount } from '../../utils/text';
import { useComposedMessage } from './useComposedMessage';

const MAX_MESSAGE_LENGTH = 4000;

export function MessageComposer({ threadId }) {
  const { text, setText, photo, addPhotos, removePhoto, sendMessage } =
    useComposedMessage(threadId);
  const picker = usePhotoPicker({ onSelect: addPhotos });
  const [dismissedFailure, setDismissedFailure] = useState(null);
  const excessLength = text.trim().length - MAX_MESSAGE_LENGTH;
  const canSend = (text.trim() !== '' || Boolean(photo)) && excessLength <= 0;

  function handleChangeText(nextText) {
    setDismissedFailure(picker.failure);
    setText(nextText);
  }

  return (
    <>
      {picker.failure !== dismissedFailure && <PhotoAccessNotice picker={picker} />}
      {photo && (
        <Row gap="md" style={styles.attachment}>
          <Thumbnail uri={photo.uri} />
          <AppText variant="caption" isFlexible>
            Photo ready to send
          </AppText>
          <IconButton icon="close" label="Remove photo" variant="plain" onPress={removePhoto} />
        </Row>
      )}
      {excessLength > 0 && (
        <AppText role="alert" variant="caption" color="danger">
          {`This is ${formatCount(excessLength, 'character')} too long for one message.`}
        </AppText>
      )}
      <Row gap="xs" align="flex-end" style={styles.bar}>
        <Row gap="none" align="flex-end" isFlexible style={styles.box}>
          <TextInput
            aria-label="Message"
            placeholder={photo ? 'Add a caption' : 'Message'}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            multiline
            value={text}
            onChangeText={handleChangeText}
            style={styles.input}
          />
          {!photo && (
            <>
              <IconButton
                icon="image-outline"
                label="Gallery"
                variant="plain"
                color="textSecondary"
                onPress={picker.choosePhotos}
              />
              {text === '' && (
                <IconButton
                  icon="camera-outline"
                  label="Take photo"
                  variant="plain"
                  color="textSecondary"
                  onPress={picker.takePhoto}
                />
              )}
            </>
          )}
        </Row>
        <IconButton
          icon="send"
          label="Send"
          variant="filled"
          isDisabled={!canSend}
          onPress={sendMessage}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  attachment: { paddingBottom: spacing.xs },
  bar: { marginVertical: -spacing.xs, marginLeft: -spacing.xs, marginRight: -spacing.sm },
  box: { borderRadius: radii.lg, backgroundColor: colors.surfaceMuted },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingLeft: spacing.lg,
    paddingVertical: 14,
    fontSize: typography.body.fontSize,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
