import { useNavigation } from '@react-navigation/native';

import { AppText, Card, Column, Row, StatusPill } from '../../components';
import { LeaseCard } from '../leases/LeaseCard';
import { getTenantName } from '../leases/leaseCopy';

export function UnitCard({ unit }) {
  const navigation = useNavigation();
  const openUnit = () => navigation.navigate('UnitDetail', { unitId: unit.id });
  const lease = unit.current_lease;
  if (lease) {
    return (
      <LeaseCard
        lease={lease}
        title={unit.label}
        subtitle={getTenantName(lease)}
        onPress={openUnit}
      />
    );
  }
  return (
    <Card onPress={openUnit}>
      <Row align="flex-start">
        <Column gap="none" isFlexible>
          <AppText variant="bodyStrong">{unit.label}</AppText>
          {!unit.is_archived && <AppText variant="caption">Open it to add a tenant</AppText>}
        </Column>
        <StatusPill label={unit.is_archived ? 'Archived' : 'Vacant'} />
      </Row>
    </Card>
  );
}
