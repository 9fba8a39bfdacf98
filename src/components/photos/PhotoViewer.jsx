import { useRef, useState } from 'react';
import { Image, Modal, ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../theme';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Row } from '../Layout';

/** Shows `photos` full screen, as pages to swipe through. Open while mounted. */
export function PhotoViewer({ photos, initialIndex = 0, onClose }) {
  const insets = useSafeAreaInsets();
  const { width } = useSafeAreaFrame();
  const pagerRef = useRef(null);
  const [currentIndex, setCurrentIndex] = useState(initialIndex);

  function showPhoto(index) {
    setCurrentIndex(index);
    pagerRef.current.scrollTo({ x: index * width, animated: false });
  }

  function handleScroll({ nativeEvent }) {
    // iOS scrolls past either end before it bounces back.
    const index = Math.round(nativeEvent.contentOffset.x / width);
    setCurrentIndex(Math.max(0, Math.min(index, photos.length - 1)));
  }

  function formatPosition(index) {
    return `Photo ${index + 1} of ${photos.length}`;
  }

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
        <ScrollView
          ref={pagerRef}
          horizontal
          pagingEnabled
          tabIndex={0}
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          onScroll={handleScroll}
          onContentSizeChange={() => showPhoto(currentIndex)}
        >
          {photos.map((photo, index) => (
            <PhotoPage
              key={photo.url}
              photo={photo}
              label={formatPosition(index)}
              width={width}
              isCurrent={index === currentIndex}
            />
          ))}
        </ScrollView>
        {photos.length > 1 && (
          <Row justify="space-between" style={styles.toolbar}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              isDisabled={currentIndex === 0}
              onPress={() => showPhoto(currentIndex - 1)}
            />
            <AppText variant="bodyStrong" color="textInverse">
              {formatPosition(currentIndex)}
            </AppText>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              isDisabled={currentIndex === photos.length - 1}
              onPress={() => showPhoto(currentIndex + 1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

/** The cached thumbnail shows until the full image, which only the current page downloads, arrives. */
function PhotoPage({ photo, label, width, isCurrent }) {
  const uris = isCurrent ? [photo.thumbnail_url, photo.url] : [photo.thumbnail_url];
  return (
    <View accessible role="img" aria-label={label} style={[styles.page, { width }]}>
      {uris.map((uri, index) => (
        <Image key={index} source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.text },
  toolbar: { padding: spacing.md },
  page: { flexGrow: 1 },
});
