import { StyleSheet, Text, TouchableOpacity } from 'react-native';

import { colors, spacing, TOUCH_TARGET_SIZE, typography } from '../theme';

/** A text button. This directory cannot use src/components, which imports it. */
export function PickerButton({ label, onPress }) {
  return (
    <TouchableOpacity accessibilityRole="button" style={styles.button} onPress={onPress}>
      <Text style={styles.label}>{label}</Text>
    </TouchableOpacity>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: spacing.md },
  label: { ...typography.heading, color: colors.primaryText },
});
