import { StyleSheet, Text, View } from 'react-native';

import { radii, tones } from '../theme';
import { getInitials } from '../utils/text';

const AVATAR_TONES = ['primary', 'escrow', 'info', 'success', 'warning'];

/** Initials on a tint that is always the same for one name. */
export function Avatar({ name, size = 44 }) {
  const { foreground, background } = tones[AVATAR_TONES[name.length % AVATAR_TONES.length]];
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: size, height: size, backgroundColor: background }]}
    >
      <Text
        allowFontScaling={false}
        style={[styles.initials, { color: foreground, fontSize: size * 0.38 }]}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  initials: { fontWeight: '700' },
});
