import { z } from 'zod';

import { useInviteManager } from '../../api/invitations';
import { useRemoveManager, useUpdateManager } from '../../api/team';
import { EmailField, FormScreen, Notice, useZodForm } from '../../components';
import { emailSchema } from '../../utils/schemas';
import { EditAccessForm } from './EditAccessForm';
import { PropertyPickerField } from './PropertyPickerField';
import { TeamEntryGate } from './TeamEntryGate';

const OWNED_FILTERS = { owned: true };

const scopeSchema = z.object({
  property_ids: z.array(z.string()).min(1, 'Choose at least one property.'),
});
const invitationSchema = z.object({ email: emailSchema, ...scopeSchema.shape });

export function HireManagerScreen({ navigation, route }) {
  const propertyId = route.params?.propertyId;
  const form = useZodForm(invitationSchema, {
    email: '',
    property_ids: propertyId ? [propertyId] : [],
  });
  const invite = useInviteManager();
  return (
    <FormScreen
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
      onSubmit={invite.mutateAsync}
      onSuccess={() => navigation.popTo('Team')}
    >
      <EmailField
        name="email"
        label="Manager's email"
        hint="They can sign up after you invite them."
        autoComplete="off"
      />
      <ScopeFields />
    </FormScreen>
  );
}

export function EditManagerScreen({ route }) {
  return (
    <TeamEntryGate
      findEntry={team => team.managers.find(({ org }) => org.id === route.params.orgId)}
    >
      {manager => <ManagerForm manager={manager} />}
    </TeamEntryGate>
  );
}

function ManagerForm({ manager: { org, contact, property_ids: propertyIds } }) {
  const form = useZodForm(scopeSchema, { property_ids: propertyIds });
  const update = useUpdateManager(org.id);
  const remove = useRemoveManager(org.id);
  return (
    <EditAccessForm
      form={form}
      contact={contact}
      contactSubtitle={org.name === contact.name ? 'Manager' : org.name}
      removeLabel="End management"
      onSave={update.mutateAsync}
      onRemove={remove.mutateAsync}
    >
      <ScopeFields />
    </EditAccessForm>
  );
}

function ScopeFields() {
  return (
    <>
      <PropertyPickerField
        hint="They replace any manager these properties have."
        filters={OWNED_FILTERS}
      />
      <Notice
        title="You stay in control"
        message="A manager and their staff record leases and rent, and approve repairs. You see everything, and can set a spending limit on each property."
      />
    </>
  );
}
