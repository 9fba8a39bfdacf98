import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../theme';

/** Shows `value` as a share of `total`. It is decorative: the text beside it gives the numbers. */
export function ProportionBar({ value, total, color }) {
  const width = `${(100 * value) / Math.max(total, 1)}%`;
  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
});
