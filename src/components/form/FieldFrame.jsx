import { useContext, useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../AppText';
import { FormActionsContext } from './useFormSubmit';

/**
 * The label, hint and error around a control. A field with no text input passes its `field.ref`
 * as `focusRef`, so that a failed submit scrolls to it.
 */
export function FieldFrame({ label, hint, error, focusRef, isFlexible, style, children }) {
  const { scrollToField } = useContext(FormActionsContext);
  const viewRef = useRef(null);
  useImperativeHandle(focusRef, () => ({ focus: () => scrollToField?.(viewRef.current) }), [
    scrollToField,
  ]);

  return (
    <View
      ref={viewRef}
      collapsable={false}
      style={[styles.frame, isFlexible && styles.flexible, style]}
    >
      {Boolean(label) && <AppText variant="label">{label}</AppText>}
      {children}
      {error?.message ? (
        <AppText role="alert" aria-live="polite" variant="caption" color="danger">
          {error.message}
        </AppText>
      ) : (
        Boolean(hint) && <AppText variant="caption">{hint}</AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
  flexible: { flex: 1 },
});
