import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { Column, Row } from './Layout';

export function SectionHeader({ title, actionLabel = 'View all', onAction }) {
  return (
    <Row>
      <AppText role="heading" variant="heading" isFlexible>
        {title}
      </AppText>
      {onAction && (
        <Button
          label={actionLabel}
          aria-label={`${actionLabel}: ${title}`}
          variant="text"
          isCompact
          onPress={onAction}
          style={styles.action}
        />
      )}
    </Row>
  );
}

export function Section({ children, ...headerProps }) {
  return (
    <Column style={styles.section}>
      <SectionHeader {...headerProps} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // The touch target keeps its size without making the header taller or indenting the label.
  action: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
