import { useNavigation } from '@react-navigation/native';

import { useLease, useRenewLease } from '../../api/leases';
import { Card, DateField, DetailRow, FormScreen, QueryGate, useZodForm } from '../../components';
import { addToDate, formatDate } from '../../utils/dates';
import { formatAmountInput } from '../../utils/money';
import { formatRent, formatUnitAddress, getTenantName } from './leaseCopy';
import { RentFields } from './LeaseFields';
import { getDefaultEndDate, renewalSchema } from './leaseSchemas';

export function RenewLeaseScreen({ route }) {
  const query = useLease(route.params.leaseId);
  return <QueryGate query={query}>{({ lease }) => <RenewLeaseForm lease={lease} />}</QueryGate>;
}

function RenewLeaseForm({ lease }) {
  const navigation = useNavigation();
  const renew = useRenewLease(lease.id);
  const startDate = addToDate(lease.end_date, { days: 1 });
  const form = useZodForm(renewalSchema, {
    rent_kobo: formatAmountInput(lease.rent_kobo),
    rent_cycle: lease.rent_cycle,
    end_date: getDefaultEndDate(startDate),
  });
  return (
    <FormScreen
      subtitle={formatUnitAddress(lease)}
      form={form}
      submitLabel="Renew lease"
      successMessage="Lease renewed."
      onSubmit={renew.mutateAsync}
      onSuccess={renewal => navigation.replace('LeaseDetail', { leaseId: renewal.id })}
    >
      <Card gap="sm">
        <DetailRow label="Tenant" value={getTenantName(lease)} />
        <DetailRow label="Rent until now" value={formatRent(lease)} />
        <DetailRow label="New lease starts" value={formatDate(startDate)} />
      </Card>
      <RentFields />
      <DateField name="end_date" label="Last day" minimumDate={startDate} />
    </FormScreen>
  );
}
