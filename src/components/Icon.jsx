import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';

import { colors, tones } from '../theme';
import { AppText } from './AppText';
import { Row } from './Layout';

/** Decorative, so hidden from screen readers. It takes a `color` or a `tone`. */
export function Icon({ name, size = 20, color = 'textSecondary', tone, style }) {
  const iconColor = tone ? tones[tone].foreground : colors[color];
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={iconColor} style={style} />
  );
}

/** An icon in a tinted rounded square. */
export function IconTile({ icon, tone = 'primary', size = 40 }) {
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View style={[styles.tile, shape, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} size={Math.round(size * 0.55)} tone={tone} />
    </View>
  );
}

/** A caption after a small icon, such as a place or a time. */
export function IconLabel({ icon, label, color = 'textSecondary', numberOfLines }) {
  return (
    <Row gap="xs" style={styles.shrinking}>
      <Icon name={icon} size={16} color={color} />
      <AppText
        variant="caption"
        color={color}
        numberOfLines={numberOfLines}
        style={styles.shrinking}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  shrinking: { flexShrink: 1 },
});
