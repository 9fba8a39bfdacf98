import { useNavigation } from '@react-navigation/native';

import { Button } from '../../components';
import { formatUnitAddress } from './leaseCopy';

/** Opens the report form on the tenant's own unit. */
export function ReportLeaseIssueButton({ lease, variant }) {
  const navigation = useNavigation();
  const params = {
    propertyId: lease.property_id,
    unitId: lease.unit_id,
    locationLabel: formatUnitAddress(lease),
  };
  return (
    <Button
      label="Report an issue here"
      icon="camera-plus-outline"
      variant={variant}
      onPress={() => navigation.navigate('ReportIssue', params)}
    />
  );
}
