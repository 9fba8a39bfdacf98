import { StyleSheet, View } from 'react-native';

import { colors, radii } from '../../theme';

/** Decorative: the text beside it gives the numbers. `counts` is a property or a portfolio summary. */
export function OccupancyBar({ counts }) {
  const percentage = (100 * counts.occupied_unit_count) / Math.max(counts.unit_count, 1);
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${percentage}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.pill, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.success },
});
