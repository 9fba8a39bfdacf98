import { StyleSheet } from 'react-native';

import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { colors, radii, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Touchable } from '../Touchable';
import { PhotoAccessNotice } from './PhotoAccessNotice';
import { PHOTO_TILE_SIZE, PhotoTile } from './PhotoTile';

/**
 * A grid of chosen photos with camera and gallery buttons. It neither stores nor uploads.
 * `photos` is a list of `{ key, uri, status?: 'uploading' | 'uploaded' | 'failed', progress? }`.
 */
export function PhotoPicker({ photos, maxCount, onAdd, onRemove, onRetry }) {
  const remainingCount = maxCount - photos.length;
  const picker = usePhotoPicker({ limit: remainingCount, onSelect: onAdd });
  return (
    <Column gap="sm">
      <Row isWrapping>
        {photos.map((photo, index) => (
          <PhotoTile
            key={photo.key}
            photo={photo}
            photoNumber={index + 1}
            onRemove={() => onRemove(photo)}
            onRetry={() => onRetry(photo)}
          />
        ))}
        {remainingCount > 0 && (
          <>
            <SourceButton icon="camera-outline" label="Take photo" onPress={picker.takePhoto} />
            <SourceButton
              icon="image-multiple-outline"
              label="Gallery"
              onPress={picker.choosePhotos}
            />
          </>
        )}
      </Row>
      <PhotoAccessNotice picker={picker} />
    </Column>
  );
}

function SourceButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.source}>
      <Icon name={icon} size={26} color="primary" />
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  source: {
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
});
