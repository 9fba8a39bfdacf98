import { useState } from 'react';

import { useUpdateLease } from '../../api/leases';
import { ListRow } from '../../components';
import { InvitationSheet } from '../team/InvitationSheet';

/** For a lease that was entered with only the tenant's name. */
export function InviteTenantRow({ lease }) {
  const update = useUpdateLease(lease.id);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        icon="email-plus-outline"
        tone="info"
        title="Invite the tenant"
        subtitle="They report issues and get receipts"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <InvitationSheet
          title="Invite the tenant"
          message="They will see this lease and its rent payments, and can report issues in the unit."
          label="Tenant's email"
          fieldNames={{ invite_email: 'email' }}
          onSubmit={({ email }) => update.mutateAsync({ invite_email: email })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
