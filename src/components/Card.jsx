import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows, spacing, tones } from '../theme';
import { Divider } from './Layout';
import { Touchable } from './Touchable';

/** A white card, or a tinted one with `tone`. With `onPress`, the whole card is one button. */
export function Card({ tone, gap = 'md', onPress, style, ...props }) {
  const tint = tone && { backgroundColor: tones[tone].background, borderColor: colors.transparent };
  const cardStyle = [styles.card, { gap: spacing[gap] }, tint, style];
  if (onPress) {
    return <Touchable onPress={() => onPress()} style={cardStyle} {...props} />;
  }
  return <View style={cardStyle} {...props} />;
}

/** A card of rows, such as `ListRow`s, with a divider between each two. */
export function RowGroup({ children }) {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: spacing.lg,
    borderRadius: radii.lg,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  group: { paddingVertical: spacing.xs },
});
