import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { useEndLease } from '../../api/leases';
import {
  AppText,
  DateField,
  FormSheet,
  ListRow,
  RowGroup,
  Section,
  useConfirmation,
  useZodForm,
} from '../../components';
import { addToDate, getToday } from '../../utils/dates';
import { dateSchema } from '../../utils/schemas';
import { hasLeaseBegun } from './leaseCopy';

const endSchema = z.object({ end_date: dateSchema });

export function LeaseActions({ lease }) {
  const navigation = useNavigation();
  const params = { leaseId: lease.id };
  const canEnd = lease.allowed_actions.includes('end');
  return (
    <Section title="Manage">
      <RowGroup>
        <ListRow
          icon="door"
          title="Unit and repairs"
          onPress={() =>
            navigation.navigate('UnitDetail', { unitId: lease.unit_id }, { pop: true })
          }
        />
        {lease.allowed_actions.includes('renew') && (
          <ListRow
            icon="autorenew"
            tone="success"
            title="Renew lease"
            onPress={() => navigation.navigate('RenewLease', params)}
          />
        )}
        <ListRow
          icon="pencil-outline"
          tone="neutral"
          title="Correct a mistake"
          onPress={() => navigation.navigate('EditLease', params)}
        />
        {canEnd && hasLeaseBegun(lease) && <EndLeaseRow lease={lease} />}
        {canEnd && isCancellable(lease) && <CancelLeaseRow lease={lease} />}
      </RowGroup>
    </Section>
  );
}

/** A lease that has begun and has an invitation is cancelled by revoking that. */
function isCancellable(lease) {
  const hasOnlyName = lease.invite_email === '' && Boolean(lease.offplatform_tenant_name);
  return !hasLeaseBegun(lease) || (hasOnlyName && lease.paid_kobo === 0);
}

function EndLeaseRow({ lease }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="calendar-remove-outline"
        tone="danger"
        title="End lease early"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <EndLeaseSheet lease={lease} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function EndLeaseSheet({ lease, onClose }) {
  const form = useZodForm(endSchema, { end_date: getToday() });
  const end = useEndLease(lease.id);
  return (
    <FormSheet
      title="End this lease?"
      form={form}
      submitLabel="End lease"
      submitVariant="danger"
      successMessage="Last day saved."
      onSubmit={end.mutateAsync}
      onClose={onClose}
    >
      <AppText color="textSecondary">
        Rent that fell due before the last day stays owed in full. No more falls due, and any
        renewal is cancelled.
      </AppText>
      <DateField
        name="end_date"
        label="Last day"
        minimumDate={lease.start_date}
        maximumDate={lease.end_date}
      />
    </FormSheet>
  );
}

function CancelLeaseRow({ lease }) {
  const confirm = useConfirmation();
  const end = useEndLease(lease.id);

  function confirmCancellation() {
    confirm({
      title: 'Cancel this lease?',
      message: 'Do this if the tenant is not taking the unit. No rent will be owed on the lease.',
      confirmLabel: 'Cancel the lease',
      isDestructive: true,
      // The server cancels a lease that is ended before its first day.
      onConfirm: () => end.mutateAsync({ end_date: addToDate(lease.start_date, { days: -1 }) }),
    });
  }

  return (
    <ListRow
      icon="calendar-remove-outline"
      tone="danger"
      title="Cancel lease"
      onPress={confirmCancellation}
    />
  );
}
