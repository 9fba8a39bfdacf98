import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getErrorMessage } from '../../api/ApiError';
import { colors, radii, shadows, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';

const SUCCESS = { icon: 'check-circle', color: colors.success, durationMs: 3000 };
const INFO = { icon: 'information', color: colors.text, durationMs: 4000 };
const FAILURE = { icon: 'alert-circle', color: colors.danger, durationMs: 6000 };

const ToastContext = createContext(null);

/** Returns `{ showSuccess(message), showInfo(message), showError(error) }`. */
export function useToast() {
  return useContext(ToastContext);
}

export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const actions = useMemo(
    () => ({
      showSuccess: message => setToast({ ...SUCCESS, message }),
      showInfo: message => setToast({ ...INFO, message }),
      showError: error => setToast({ ...FAILURE, message: getErrorMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.durationMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}

/** At the top, where neither the keyboard nor a footer button is. Touches pass through it. */
function Toast({ icon, color, message }) {
  const insets = useSafeAreaInsets();
  return (
    <Row
      role="status"
      style={[styles.toast, { top: insets.top + spacing.xs, backgroundColor: color }]}
    >
      <Icon name={icon} color="textInverse" />
      <AppText variant="bodyStrong" color="textInverse" isFlexible>
        {message}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 48,
    padding: spacing.md,
    borderRadius: radii.md,
    boxShadow: shadows.raised,
    pointerEvents: 'none',
  },
});
