import { Image, StyleSheet, View } from 'react-native';

import { radii } from '../../theme';
import { IconTile } from '../Icon';

/** A square image. The icon shows without `uri`, while it loads and when it cannot load. */
export function Thumbnail({ uri, size = 56, icon = 'image-outline', tone = 'neutral' }) {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <IconTile icon={icon} tone={tone} size={size} />
      {/* Without the key, a recycled row shows its previous photo until the new one loads. */}
      {Boolean(uri) && (
        <Image key={uri} source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radii.md, overflow: 'hidden' },
});
