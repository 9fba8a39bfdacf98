import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../theme';

/** Stacks its children. `gap` is a key of `spacing`, or `none`. */
export function Column({ gap = 'md', align, justify, isFlexible, style, ...props }) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, isFlexible && styles.flexible, style]} {...props} />;
}

export function Row({ gap = 'sm', align = 'center', isWrapping, style, ...props }) {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
      {...props}
    />
  );
}

export function Divider() {
  return <View style={styles.divider} />;
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
  divider: { height: StyleSheet.hairlineWidth, backgroundColor: colors.border },
});
