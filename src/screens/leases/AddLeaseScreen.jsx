import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useWatch } from 'react-hook-form';

import { useCreateLease } from '../../api/leases';
import { useUnit } from '../../api/properties';
import { FormScreen, Notice, QueryGate, useZodForm } from '../../components';
import { useStableId } from '../../hooks/useStableId';
import { addToDate, formatDate, getToday } from '../../utils/dates';
import { getPropertyTitle } from '../portfolio/propertyCopy';
import { RentFields, TenantFields, TermFields } from './LeaseFields';
import { getDefaultEndDate, leaseSchema } from './leaseSchemas';

export function AddLeaseScreen({ route }) {
  const query = useUnit(route.params.unitId);
  return <QueryGate query={query}>{detail => <AddLeaseForm {...detail} />}</QueryGate>;
}

function AddLeaseForm({ unit, property, leases }) {
  const navigation = useNavigation();
  const id = useStableId();
  const create = useCreateLease(unit.id);
  const form = useZodForm(leaseSchema, buildDefaultValues(leases));
  const startDate = useWatch({ control: form.control, name: 'start_date' });
  const { getFieldState, setValue } = form;

  // The last day follows the first until the user picks it.
  useEffect(() => {
    if (!getFieldState('end_date').isTouched) {
      setValue('end_date', getDefaultEndDate(startDate));
    }
  }, [getFieldState, setValue, startDate]);

  return (
    <FormScreen
      subtitle={`${unit.label}, ${getPropertyTitle(property)}`}
      form={form}
      submitLabel="Save lease"
      onSubmit={values => create.mutateAsync({ id, ...values })}
      onSuccess={lease => navigation.replace('LeaseDetail', { leaseId: lease.id })}
    >
      <TenantFields emailHint="We invite them. Leave it empty to only track rent." />
      <RentFields />
      <TermFields />
      {startDate < getToday() && (
        <Notice
          message={`Rent since ${formatDate(startDate)} shows as owed until you record what was paid.`}
        />
      )}
    </FormScreen>
  );
}

/** `leases` is latest first. The new one starts when the unit is next free. */
function buildDefaultValues(leases) {
  const lastOpenLease = leases.find(lease => lease.status !== 'ended');
  const startDate = lastOpenLease ? addToDate(lastOpenLease.end_date, { days: 1 }) : getToday();
  return {
    offplatform_tenant_name: '',
    invite_email: '',
    rent_kobo: '',
    rent_cycle: 'yearly',
    start_date: startDate,
    end_date: getDefaultEndDate(startDate),
  };
}
