import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Touchable } from '../Touchable';
import { PhotoViewer } from './PhotoViewer';
import { Thumbnail } from './Thumbnail';

/** Thumbnails of the API's `Media`. A full image is downloaded only when the user opens it. */
export function PhotoStrip({ photos, size = 88 }) {
  const [openIndex, setOpenIndex] = useState(null);
  if (photos.length === 0) {
    return null;
  }
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={photo.id}
            aria-label={`View photo ${index + 1} of ${photos.length}`}
            onPress={() => setOpenIndex(index)}
          >
            <Thumbnail uri={photo.thumbnail_url} size={size} />
          </Touchable>
        ))}
      </ScrollView>
      {openIndex !== null && (
        <PhotoViewer photos={photos} initialIndex={openIndex} onClose={() => setOpenIndex(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0 },
  content: { gap: spacing.sm },
});
