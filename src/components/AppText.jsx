import { StyleSheet, Text } from 'react-native';

import { colors, typography } from '../theme';
import { formatNaira } from '../utils/money';

// Body text can double. Larger text stops here, where the largest amount still fits a card's width.
const MAX_SCALED_FONT_SIZE = 32;

/** `variant` is a key of `typography`, and `color` a key of `colors`. Captions default to grey. */
export function AppText({ variant = 'body', color, align, isFlexible, style, ...props }) {
  const colorName = color ?? (variant === 'caption' ? 'textSecondary' : 'text');
  const appearance = { color: colors[colorName], textAlign: align };
  return (
    <Text
      maxFontSizeMultiplier={MAX_SCALED_FONT_SIZE / typography[variant].fontSize}
      style={[typography[variant], appearance, isFlexible && styles.flexible, style]}
      {...props}
    />
  );
}

export function Amount({ kobo, variant = 'bodyStrong', style, ...props }) {
  return (
    <AppText variant={variant} style={[styles.amount, style]} {...props}>
      {formatNaira(kobo)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  amount: { fontVariant: ['tabular-nums'] },
});
