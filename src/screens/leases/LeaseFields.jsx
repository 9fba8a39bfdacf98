import { useWatch } from 'react-hook-form';

import {
  AmountField,
  DateField,
  EmailField,
  FieldRow,
  SegmentedField,
  TextField,
} from '../../components';

const RENT_CYCLE_OPTIONS = [
  { value: 'yearly', label: 'Yearly' },
  { value: 'monthly', label: 'Monthly' },
];

export function TenantFields({ emailHint }) {
  return (
    <>
      <TextField
        name="offplatform_tenant_name"
        label="Tenant's name"
        autoCapitalize="words"
        autoComplete="off"
        nextName="invite_email"
      />
      <EmailField
        name="invite_email"
        label="Tenant's email"
        hint={emailHint}
        autoComplete="off"
        nextName="rent_kobo"
      />
    </>
  );
}

export function RentFields() {
  return (
    <>
      <AmountField name="rent_kobo" label="Rent" />
      <SegmentedField name="rent_cycle" label="Rent is due" options={RENT_CYCLE_OPTIONS} />
    </>
  );
}

export function TermFields() {
  const startDate = useWatch({ name: 'start_date' });
  return (
    <FieldRow>
      <DateField name="start_date" label="First day" />
      <DateField name="end_date" label="Last day" minimumDate={startDate} />
    </FieldRow>
  );
}
