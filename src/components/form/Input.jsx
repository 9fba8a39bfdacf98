import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { colors, radii, spacing, TOUCH_TARGET_SIZE, typography } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';

/** A styled `TextInput` that is bound to no form. */
export function Input({ leading, trailing, hasError, onFocus, onBlur, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid, style]}>
      {leading}
      <TextInput
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        onFocus={() => {
          setIsFocused(true);
          onFocus?.();
        }}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {trailing}
    </View>
  );
}

/** Looks like an `Input`, and shows a value that is chosen in a picker. */
export function PickerBox({ text, placeholder, icon = 'chevron-down', hasError, ...props }) {
  return (
    <View style={[styles.box, styles.picker, hasError && styles.invalid]} {...props}>
      <AppText color={text ? 'text' : 'textSecondary'} isFlexible>
        {text || placeholder}
      </AppText>
      <Icon name={icon} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderRadius: radii.md,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  picker: {
    minHeight: TOUCH_TARGET_SIZE + 2,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: 0,
    paddingRight: spacing.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
    // The border of the box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 104,
    maxHeight: 180,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    textAlignVertical: 'top',
  },
});
