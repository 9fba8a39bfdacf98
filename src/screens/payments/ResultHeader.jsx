import { StyleSheet } from 'react-native';

import { AppText, Column, IconTile } from '../../components';
import { spacing } from '../../theme';

/** The state of a payment or withdrawal, above its details. Screen readers announce a change. */
export function ResultHeader({ icon, tone, title, message }) {
  return (
    <Column align="center" aria-live="polite" style={styles.header}>
      <IconTile icon={icon} tone={tone} size={64} />
      <Column gap="xs">
        <AppText role="heading" variant="title" align="center">
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" align="center">
            {message}
          </AppText>
        )}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm },
});
