import { useState } from 'react';
import { Image, Modal, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';

/** Shows `photos` full screen, one at a time. Open while mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const insets = useSafeAreaInsets();
  const [index, setIndex] = useState(initialIndex);
  const photo = photos[index];
  const caption = `Photo ${index + 1} of ${photos.length}`;

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label="Photos"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      <View style={[styles.viewer, { paddingTop: insets.top, paddingBottom: insets.bottom }]}>
        <Row justify="flex-end" style={styles.toolbar}>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <View key={index} accessible role="img" aria-label={caption} style={styles.viewer}>
          {/* The cached thumbnail shows until the full image arrives, and offline. */}
          <Image
            source={{ uri: photo.thumbnail_url }}
            resizeMode="contain"
            style={StyleSheet.absoluteFill}
          />
          <Image source={{ uri: photo.url }} resizeMode="contain" style={StyleSheet.absoluteFill} />
        </View>
        {photos.length > 1 && (
          <Row justify="space-between" style={styles.toolbar}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              isDisabled={index === 0}
              onPress={() => setIndex(index - 1)}
            />
            <AppText variant="bodyStrong" color="textInverse">
              {caption}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              isDisabled={index === photos.length - 1}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  toolbar: { padding: spacing.md },
});
