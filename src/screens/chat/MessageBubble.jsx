import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, PhotoViewer, Row, Thumbnail, Touchable } from '../../components';
import { colors, radii, spacing } from '../../theme';

const IMAGE_SIZE = 200;

const TEXT_COLORS = {
  own: { textColor: 'textInverse', captionColor: 'textInverse' },
  received: { textColor: 'text', captionColor: 'textSecondary' },
  failed: { textColor: 'text', captionColor: 'danger' },
};

/** `variant` is `own`, `received` or `failed`. */
export function MessageBubble({ variant, senderName, text, image, caption, icon }) {
  const { textColor, captionColor } = TEXT_COLORS[variant];
  return (
    <View
      style={[
        styles.bubble,
        variant === 'received' ? styles.received : styles.own,
        variant === 'failed' && styles.failed,
        image && styles.withImage,
      ]}
    >
      {Boolean(senderName) && (
        <AppText variant="label" color="escrow" numberOfLines={1} style={styles.inset}>
          {senderName}
        </AppText>
      )}
      {image && <MessageImage image={image} />}
      {Boolean(text) && (
        <AppText selectable color={textColor} style={styles.inset}>
          {text}
        </AppText>
      )}
      <Row gap="xs" justify="flex-end" style={styles.inset}>
        <AppText variant="badge" color={captionColor} style={styles.caption}>
          {caption}
        </AppText>
        {Boolean(icon) && <Icon name={icon} size={13} color={captionColor} />}
      </Row>
    </View>
  );
}

function MessageImage({ image }) {
  // The viewer keeps its own copy, so it shows the same photo if the list recycles this row.
  const [openedImage, setOpenedImage] = useState(null);
  return (
    <>
      <Touchable aria-label="Open photo" onPress={() => setOpenedImage(image)}>
        <Thumbnail uri={image.thumbnail_url} size={IMAGE_SIZE} />
      </Touchable>
      {openedImage && <PhotoViewer photos={[openedImage]} onClose={() => setOpenedImage(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    marginTop: spacing.xs,
    padding: 6,
    gap: 2,
    borderRadius: radii.lg,
    borderWidth: 1,
  },
  own: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  received: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: spacing.xs,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  failed: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  withImage: { width: IMAGE_SIZE, boxSizing: 'content-box' },
  inset: { paddingHorizontal: 6 },
  caption: { fontWeight: '400' },
});
