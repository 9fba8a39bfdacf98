import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { z } from 'zod';

import { useSaveOrg } from '../../api/team';
import {
  Avatar,
  FormSheet,
  Icon,
  ListRow,
  RowGroup,
  Section,
  TextField,
  useZodForm,
} from '../../components';
import { createTextSchema } from '../../utils/schemas';
import { joinParts } from '../../utils/text';
import { formatPropertyCount, ORG_ROLES } from './teamCopy';

const orgSchema = z.object({ name: createTextSchema('Enter a name for your team.', 120) });

/** The org that the user owns and its members, or the way to create it. */
export function OrgSection({ org, members }) {
  const [isNaming, setIsNaming] = useState(false);
  const openNameSheet = () => setIsNaming(true);
  return (
    <Section title="Your staff">
      {org ? (
        <MemberRows org={org} members={members} onRename={openNameSheet} />
      ) : (
        <RowGroup>
          <ListRow
            icon="account-multiple-plus-outline"
            title="Create your team"
            subtitle="Give each person only the properties they handle"
            onPress={openNameSheet}
          />
        </RowGroup>
      )}
      {isNaming && <OrgNameSheet org={org} onClose={() => setIsNaming(false)} />}
    </Section>
  );
}

function MemberRows({ org, members, onRename }) {
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        aria-label={`Rename ${org.name}`}
        icon="domain"
        tone="info"
        title={org.name}
        subtitle="You have every property"
        trailing={<Icon name="pencil-outline" />}
        onPress={onRename}
      />
      {members.map(({ user, role, property_ids: propertyIds }) => (
        <ListRow
          key={user.id}
          leading={<Avatar name={user.name} size={40} />}
          title={user.name}
          subtitle={joinParts(ORG_ROLES[role].label, formatPropertyCount(propertyIds.length))}
          onPress={() => navigation.navigate('EditMember', { userId: user.id })}
        />
      ))}
      <ListRow
        icon="account-plus-outline"
        title="Invite a member"
        onPress={() => navigation.navigate('InviteMember', { orgId: org.id })}
      />
    </RowGroup>
  );
}

function OrgNameSheet({ org, onClose }) {
  const form = useZodForm(orgSchema, { name: org?.name ?? '' });
  const save = useSaveOrg(org?.id);
  return (
    <FormSheet
      title={org ? 'Rename your team' : 'Create your team'}
      form={form}
      submitLabel={org ? 'Save name' : 'Create team'}
      onSubmit={save.mutateAsync}
      onClose={onClose}
    >
      <TextField
        name="name"
        label="Team name"
        hint="Your staff and landlords see this name."
        autoCapitalize="words"
        autoFocus
        submitsForm
      />
    </FormSheet>
  );
}
