import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { useInviteMember } from '../../api/invitations';
import { useRemoveMember, useUpdateMember } from '../../api/team';
import {
  ChoiceListField,
  ContactRow,
  EmailField,
  FormScreen,
  RowGroup,
  useZodForm,
} from '../../components';
import { emailSchema } from '../../utils/schemas';
import { PropertyPickerField } from './PropertyPickerField';
import { RemoveAccessButton } from './RemoveAccessButton';
import { ORG_ROLE_OPTIONS } from './teamCopy';
import { TeamEntryGate } from './TeamEntryGate';

const accessSchema = z.object({ role: z.string(), property_ids: z.array(z.string()) });
const invitationSchema = z.object({ email: emailSchema, ...accessSchema.shape });

export function InviteMemberScreen({ navigation, route }) {
  const { orgId } = route.params;
  const form = useZodForm(invitationSchema, { email: '', role: 'member', property_ids: [] });
  const invite = useInviteMember(orgId);
  return (
    <FormScreen
      form={form}
      submitLabel="Send invitation"
      successMessage="Invitation sent."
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
  const navigation = useNavigation();
  const form = useZodForm(accessSchema, { role: member.role, property_ids: member.property_ids });
  const update = useUpdateMember(orgId, member.user.id);
  const remove = useRemoveMember(orgId, member.user.id);
  return (
    <FormScreen
      form={form}
      submitLabel="Save changes"
      successMessage="Access updated."
      onSubmit={update.mutateAsync}
      onSuccess={() => navigation.goBack()}
      isGuarded={remove.isIdle || remove.isError}
    >
      <RowGroup>
        <ContactRow contact={member.user} subtitle={member.email} />
      </RowGroup>
      <AccessFields orgId={orgId} />
      <RemoveAccessButton
        label="Remove from team"
        name={member.user.name}
        onRemove={remove.mutateAsync}
      />
    </FormScreen>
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
