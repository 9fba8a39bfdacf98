import { useNavigation } from '@react-navigation/native';

import { useLease, useUpdateLease } from '../../api/leases';
import { FormScreen, Notice, QueryGate, useZodForm } from '../../components';
import { formatAmountInput } from '../../utils/money';
import { formatUnitAddress } from './leaseCopy';
import { RentFields, TenantFields, TermFields } from './LeaseFields';
import { selectCorrectionSchema } from './leaseSchemas';

export function EditLeaseScreen({ route }) {
  const query = useLease(route.params.leaseId);
  return <QueryGate query={query}>{({ lease }) => <EditLeaseForm lease={lease} />}</QueryGate>;
}

function EditLeaseForm({ lease }) {
  const navigation = useNavigation();
  const update = useUpdateLease(lease.id);
  const form = useZodForm(selectCorrectionSchema(lease), {
    offplatform_tenant_name: lease.offplatform_tenant_name ?? '',
    invite_email: lease.invite_email,
    rent_kobo: formatAmountInput(lease.rent_kobo),
    rent_cycle: lease.rent_cycle,
    start_date: lease.start_date,
    end_date: lease.end_date,
  });
  return (
    <FormScreen
      subtitle={formatUnitAddress(lease)}
      form={form}
      submitLabel="Save changes"
      successMessage="Lease saved."
      onSubmit={update.mutateAsync}
      onSuccess={() => navigation.goBack()}
    >
      <Notice message="A correction applies from the lease's first day. To raise the rent, renew the lease instead." />
      {!lease.tenant && <TenantFields emailHint="If you change it, we invite the new address." />}
      <RentFields />
      <TermFields />
    </FormScreen>
  );
}
