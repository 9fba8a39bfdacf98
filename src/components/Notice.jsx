import { StyleSheet } from 'react-native';

import { getErrorMessage } from '../api/ApiError';
import { radii, spacing, tones } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';

const TONE_ICONS = {
  escrow: 'shield-lock-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
};

/** A tinted banner. `actions` is a list of `Button` props. */
export function Notice({ tone = 'info', icon, title, message, actions = [], ...props }) {
  const { foreground, background } = tones[tone];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: background }]} {...props}>
      <Icon name={icon ?? TONE_ICONS[tone] ?? 'information-outline'} tone={tone} />
      <Column gap="xs" isFlexible>
        {Boolean(title) && (
          <AppText variant="bodyStrong" style={{ color: foreground }}>
            {title}
          </AppText>
        )}
        {Boolean(message) && (
          <AppText variant="caption" color="text" style={styles.message}>
            {message}
          </AppText>
        )}
        {actions.length > 0 && (
          <Row isWrapping style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} variant="secondary" isCompact {...action} />
            ))}
          </Row>
        )}
      </Column>
    </Row>
  );
}

/** Shows why an action failed. Renders nothing without `error`. */
export function ErrorNotice({ error, onRetry }) {
  if (!error) {
    return null;
  }
  const actions = onRetry ? [{ label: 'Try again', onPress: onRetry }] : [];
  return (
    <Notice
      accessible={!onRetry}
      role="alert"
      aria-live="polite"
      tone="danger"
      message={getErrorMessage(error)}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.md },
  message: { paddingTop: 1 },
  actions: { marginTop: spacing.xs },
});
