import { z } from 'zod';

import { useInviteMember } from '../../api/invitations';
import { useRemoveMember, useUpdateMember } from '../../api/team';
import { ChoiceListField, EmailField, FormScreen, useZodForm } from '../../components';
import { emailSchema } from '../../utils/schemas';
import { EditAccessForm } from './EditAccessForm';
import { PropertyPickerField } from './PropertyPickerField';
import { ORG_ROLE_OPTIONS } from './teamCopy';
import { TeamEntryGate } from './TeamEntryGate';

const accessSchema = z.object({ role: z.string(), property_ids: z.array(z.string()) });
const invitationSchema = z.object({ email: emailSchema, ...accessSchema.shape });

const NO_PROPERTIES_CONFIRMATION = {
  title: 'Invite them with no properties?',
  message: 'They will see nothing until you choose their properties on the Team screen.',
  confirmLabel: 'Invite anyway',
  cancelLabel: 'Go back',
};

export function InviteMemberScreen({ navigation, route }) {
  const { orgId } = route.params;
  const form = useZodForm(invitationSchema, { email: '', role: 'member', property_ids: [] });
  const invite = useInviteMember(orgId);
  return (
    <FormScreen
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
      getConfirmation={values =>
        values.property_ids.length === 0 ? NO_PROPERTIES_CONFIRMATION : undefined
      }
      onSubmit={invite.mutateAsync}
      onSuccess={() => navigation.goBack()}
    >
      <EmailField
        name="email"
        label="Their email"
        hint="They can sign up after you invite them."
        autoComplete="off"
      />
      <AccessFields orgId={orgId} />
    </FormScreen>
  );
}

export function EditMemberScreen({ route }) {
  return (
    <TeamEntryGate
      findEntry={team => team.members.find(({ user }) => user.id === route.params.userId)}
    >
      {(member, team) => <MemberForm orgId={team.org.id} member={member} />}
    </TeamEntryGate>
  );
}

function MemberForm({ orgId, member }) {
  const form = useZodForm(accessSchema, { role: member.role, property_ids: member.property_ids });
  const update = useUpdateMember(orgId, member.user.id);
  const remove = useRemoveMember(orgId, member.user.id);
  return (
    <EditAccessForm
      form={form}
      contact={member.user}
      contactSubtitle={member.email}
      removeLabel="Remove from team"
      onSave={update.mutateAsync}
      onRemove={remove.mutateAsync}
    >
      <AccessFields orgId={orgId} />
    </EditAccessForm>
  );
}

function AccessFields({ orgId }) {
  return (
    <>
      <PropertyPickerField
        hint="They see only the properties you choose."
        filters={{ org_id: orgId }}
      />
      <ChoiceListField name="role" label="Role" options={ORG_ROLE_OPTIONS} />
    </>
  );
}
