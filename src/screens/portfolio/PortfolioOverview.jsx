import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, Column, Icon, IconTile, Row, Touchable } from '../../components';
import { spacing, TOUCH_TARGET_SIZE } from '../../theme';
import { formatNaira } from '../../utils/money';
import { formatCount } from '../../utils/text';
import { OccupancyBar } from './OccupancyBar';
import { formatOccupancy } from './propertyCopy';

const SHORTCUTS = [
  { label: 'Leases', icon: 'key-outline', tone: 'primary', routeName: 'LeaseList' },
  { label: 'Team', icon: 'account-group-outline', tone: 'info', routeName: 'Team' },
  { label: 'Reports', icon: 'chart-bar', tone: 'escrow', routeName: 'PortfolioReport' },
  {
    label: 'Statements',
    icon: 'file-document-outline',
    tone: 'warning',
    routeName: 'OwnerStatements',
  },
  {
    label: 'Import',
    icon: 'file-table-outline',
    tone: 'success',
    routeName: 'Import',
    params: { kind: 'portfolio' },
  },
];

export function PortfolioShortcuts() {
  const navigation = useNavigation();
  return (
    <Row gap="none" isWrapping>
      {SHORTCUTS.map(({ label, icon, tone, routeName, params }) => (
        <Touchable
          key={label}
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} tone={tone} size={48} />
          <AppText variant="badge">{label}</AppText>
        </Touchable>
      ))}
    </Row>
  );
}

export function PortfolioSummaryCard({ summary }) {
  return (
    <Card>
      <Column gap="sm">
        <AppText variant="title">{formatOccupancy(summary)}</AppText>
        <OccupancyBar counts={summary} />
      </Column>
      <Row justify="space-between" isWrapping>
        <LeaseFigure
          label="Rent owed"
          value={formatNaira(summary.arrears_kobo)}
          color={summary.arrears_kobo > 0 ? 'danger' : 'text'}
          filter="rent_due"
        />
        <LeaseFigure
          label="Ending soon"
          value={formatCount(summary.expiring_lease_count, 'lease')}
          color={summary.expiring_lease_count > 0 ? 'warning' : 'text'}
          filter="expiring"
        />
      </Row>
    </Card>
  );
}

function LeaseFigure({ label, value, color, filter }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('LeaseList', { filter })} style={styles.figure}>
      <Row gap="none">
        <AppText variant="caption">{label}</AppText>
        <Icon name="chevron-right" size={16} />
      </Row>
      <AppText variant="heading" color={color}>
        {value}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shortcut: {
    minWidth: '19%',
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
  },
  figure: { minHeight: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
