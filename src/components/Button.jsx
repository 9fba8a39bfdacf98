import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET_SIZE } from '../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { text: 'textInverse', background: 'primary', border: 'primary' },
  secondary: { text: 'text', background: 'surface', border: 'borderStrong' },
  tinted: { text: 'primaryText', background: 'primaryTint', border: 'primaryTint' },
  danger: { text: 'textInverse', background: 'danger', border: 'danger' },
  text: { text: 'primary', background: 'transparent', border: 'transparent' },
  dangerText: { text: 'danger', background: 'transparent', border: 'transparent' },
};

export function Button({
  label,
  icon,
  variant = 'primary',
  isPending = false,
  isDisabled = false,
  isCompact = false,
  isFlexible = false,
  onPress,
  style,
  ...props
}) {
  const { text, background, border } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[background], borderColor: colors[border] },
        isCompact && styles.compact,
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      {isPending && <ActivityIndicator aria-hidden color={colors[text]} />}
      {icon && !isPending && <Icon name={icon} size={isCompact ? 18 : 20} color={text} />}
      <AppText
        variant={isCompact ? 'label' : 'bodyStrong'}
        color={text}
        align="center"
        // A button that shares a row would otherwise break inside a word.
        {...(isFlexible && { maxFontSizeMultiplier: 1.5 })}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
    borderWidth: 1,
  },
  compact: { paddingHorizontal: spacing.md, gap: spacing.xs },
  flexible: { flex: 1, alignSelf: 'stretch', paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
