import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { Thumbnail } from './Thumbnail';

export const PHOTO_TILE_SIZE = 104;

export function PhotoTile({ photo, photoNumber, onRemove, onRetry }) {
  const percent = Math.round((photo.progress ?? 0) * 100);
  return (
    <View>
      <Thumbnail uri={photo.uri} size={PHOTO_TILE_SIZE} />
      {photo.status === 'uploading' && (
        <View
          accessible
          role="progressbar"
          aria-label={`Uploading photo ${photoNumber}`}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.overlay}
        >
          <AppText variant="label" color="textInverse">{`${percent}%`}</AppText>
          <View style={styles.track}>
            <View style={[styles.bar, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
      {photo.status === 'failed' && (
        <Touchable
          aria-label={`Retry photo ${photoNumber}`}
          onPress={onRetry}
          style={[styles.overlay, styles.failed]}
        >
          <Icon name="refresh" size={24} color="textInverse" />
          <AppText variant="label" color="textInverse">
            Retry
          </AppText>
        </Touchable>
      )}
      <Touchable
        aria-label={`Remove photo ${photoNumber}`}
        onPress={onRemove}
        style={styles.removeTarget}
      >
        <View style={styles.removeIcon}>
          <Icon name="close" size={16} color="text" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    width: PHOTO_TILE_SIZE,
    height: PHOTO_TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.scrim,
  },
  failed: { borderWidth: 2, borderColor: colors.danger },
  track: { alignSelf: 'stretch', borderRadius: radii.pill, backgroundColor: colors.highlight },
  bar: { height: 4, borderRadius: radii.pill, backgroundColor: colors.surface },
  removeTarget: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'flex-end',
    padding: 6,
  },
  removeIcon: { padding: spacing.xs, borderRadius: radii.pill, backgroundColor: colors.surface },
});
