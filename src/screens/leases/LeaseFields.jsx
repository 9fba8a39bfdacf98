import { useWatch } from 'react-hook-form';

import { AmountField, DateField, EmailField, Row, SegmentedField } from '../../components';

const RENT_CYCLE_OPTIONS = [
  { value: 'yearly', label: 'Yearly' },
  { value: 'monthly', label: 'Monthly' },
];

export function TenantEmailField({ hint }) {
  return (
    <EmailField
      name="invite_email"
      label="Tenant's email"
      hint={hint}
      autoComplete="off"
      nextName="rent_kobo"
    />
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
    <Row align="flex-start">
      <DateField name="start_date" label="First day" isFlexible />
      <DateField name="end_date" label="Last day" minimumDate={startDate} isFlexible />
    </Row>
  );
}
