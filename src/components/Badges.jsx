import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Layout';

export function StatusPill({ label, tone = 'neutral', icon }) {
  const { foreground, background } = tones[tone];
  // The outer row keeps the pill at its own width in a column and centred in a row.
  return (
    <Row style={styles.shrinking}>
      <Row gap="xs" style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={14} tone={tone} />}
        <AppText variant="label" style={[styles.shrinking, { color: foreground }]}>
          {label}
        </AppText>
      </Row>
    </Row>
  );
}

export function VerifiedBadge() {
  return <StatusPill label="Verified" tone="success" icon="check-decagram" />;
}

/** Renders nothing when `count` is 0. */
export function CountBadge({ count, style }) {
  if (!count) {
    return null;
  }
  return (
    <View style={[styles.count, style]}>
      <AppText variant="badge" color="textInverse" maxFontSizeMultiplier={1.3}>
        {count > 99 ? '99+' : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  pill: { flexShrink: 1, paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.md },
  count: {
    minWidth: 18,
    minHeight: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
