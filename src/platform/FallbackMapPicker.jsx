import { StyleSheet, Text, View } from 'react-native';

import { colors, spacing, typography } from '../theme';
import { PickerButton } from './PickerButton';

/** Replaces the map in a build without a Maps key. The user can confirm the suggested point. */
export function FallbackMapPicker({ point, center, onChangePoint, style }) {
  const { lat, lng } = point ?? center;
  return (
    <View style={[styles.container, style]}>
      <Text style={styles.title}>The map is not available</Text>
      <Text
        style={styles.coordinates}
      >{`${point ? 'Pinned at' : 'Suggested:'} ${lat.toFixed(4)}, ${lng.toFixed(4)}`}</Text>
      {onChangePoint && !point && (
        <PickerButton label="Put the pin here" onPress={() => onChangePoint({ lat, lng })} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    backgroundColor: colors.surfaceMuted,
  },
  title: { ...typography.bodyStrong, color: colors.text },
  coordinates: { ...typography.caption, color: colors.textSecondary },
});
