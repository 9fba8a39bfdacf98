import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Amount, AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';

/** Lays `StatTile`s out two to a row. A tile with a long amount takes a row of its own. */
export function StatGrid({ children }) {
  return (
    <Row align="stretch" isWrapping>
      {children}
    </Row>
  );
}

export function StatTile({ label, value, amountKobo, icon, tone = 'primary', onPress }) {
  return (
    <Card gap="xs" onPress={onPress} style={styles.tile}>
      <Row gap="xs">
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <AppText variant="caption">{label}</AppText>
      </Row>
      {amountKobo === undefined ? (
        <AppText variant="heading">{value}</AppText>
      ) : (
        <Amount kobo={amountKobo} variant="heading" />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '48.5%', padding: spacing.md },
});
