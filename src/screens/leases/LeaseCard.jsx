import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, IconLabel, Row, StatusPill } from '../../components';
import { formatNaira } from '../../utils/money';
import { describeLeaseStatus, formatRent, formatTerm } from './leaseCopy';

/** It opens the lease unless `onPress` is given. */
export function LeaseCard({ lease, title, subtitle, onPress }) {
  const navigation = useNavigation();
  const openLease = () => navigation.navigate('LeaseDetail', { leaseId: lease.id });
  return (
    <Card gap="sm" onPress={onPress ?? openLease}>
      <Column gap="none">
        <Row align="flex-start">
          <AppText variant="bodyStrong" numberOfLines={2} isFlexible>
            {title}
          </AppText>
          <StatusPill {...describeLeaseStatus(lease)} />
        </Row>
        {Boolean(subtitle) && <AppText numberOfLines={2}>{subtitle}</AppText>}
      </Column>
      <Column gap="xs">
        <IconLabel icon="cash" label={formatRent(lease)} />
        <IconLabel icon="calendar-range-outline" label={formatTerm(lease)} />
      </Column>
      <LeaseFlags lease={lease} />
    </Card>
  );
}

function LeaseFlags({ lease }) {
  const hasArrears = lease.arrears_kobo > 0;
  if (!hasArrears && !lease.is_expiring) {
    return null;
  }
  return (
    <Row isWrapping>
      {hasArrears && <StatusPill tone="danger" label={`${formatNaira(lease.arrears_kobo)} owed`} />}
      {lease.is_expiring && <StatusPill tone="warning" label="Ending soon" />}
    </Row>
  );
}
