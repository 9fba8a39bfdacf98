import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText, Card, ListRow } from '../../components';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { formatNaira } from '../../utils/money';
import { hasLeaseBegun } from './leaseCopy';
import { ReportLeaseIssueButton } from './ReportLeaseIssueButton';

/** A tenant's home: it opens the lease, or reports an issue there in one tap. */
export function TenancyCard({ lease }) {
  const navigation = useNavigation();
  const { label, color } = describeRentStatus(lease);
  return (
    <Card gap="xs" style={styles.card}>
      <ListRow
        icon="home-outline"
        tone="success"
        title={lease.unit_label}
        subtitle={lease.address}
        onPress={() => navigation.navigate('LeaseDetail', { leaseId: lease.id })}
      >
        <AppText variant="label" color={color}>
          {label}
        </AppText>
      </ListRow>
      {lease.allowed_actions.includes('report_issue') && (
        <ReportLeaseIssueButton lease={lease} variant="tinted" />
      )}
    </Card>
  );
}

function describeRentStatus(lease) {
  if (lease.arrears_kobo > 0) {
    return { label: `${formatNaira(lease.arrears_kobo)} rent due`, color: 'danger' };
  }
  if (!hasLeaseBegun(lease)) {
    return { label: `Starts ${formatDate(lease.start_date)}`, color: 'info' };
  }
  return { label: 'Rent is up to date', color: 'success' };
}

const styles = StyleSheet.create({
  // The row has vertical padding of its own.
  card: { paddingTop: spacing.sm },
});
