import { StyleSheet, View } from 'react-native';

import { colors, radii, TOUCH_TARGET_SIZE } from '../theme';
import { CountBadge } from './Badges';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/** `label` is read by screen readers. `variant` is `outlined`, `filled` or `plain`. */
export function IconButton({
  icon,
  label,
  variant = 'outlined',
  color = 'text',
  badgeCount = 0,
  isDisabled = false,
  onPress,
  style,
  ...props
}) {
  return (
    <Touchable
      aria-label={badgeCount > 0 ? `${label}, ${badgeCount} unread` : label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled, style]}
      {...props}
    >
      <View
        style={[
          styles.square,
          variant === 'outlined' && styles.outlined,
          variant === 'filled' && styles.filled,
        ]}
      >
        <Icon name={icon} size={22} color={variant === 'filled' ? 'textInverse' : color} />
      </View>
      <CountBadge count={badgeCount} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: TOUCH_TARGET_SIZE, height: TOUCH_TARGET_SIZE, padding: 4 },
  square: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.md },
  outlined: { backgroundColor: colors.background, borderWidth: 1, borderColor: colors.border },
  filled: { backgroundColor: colors.primary },
  disabled: { opacity: 0.45 },
  badge: { position: 'absolute', top: -2, right: -4 },
});
