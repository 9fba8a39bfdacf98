import { useNavigation } from '@react-navigation/native';

import { useRemoveMember, useTeam } from '../../api/team';
import { useCurrentUser } from '../../auth/SessionContext';
import {
  Avatar,
  Button,
  ListRow,
  QueryScreen,
  RowGroup,
  Section,
  useConfirmation,
} from '../../components';
import { joinParts } from '../../utils/text';
import { OrgSection } from './OrgSection';
import { SentInvitationNotice } from './SentInvitationNotice';
import { formatPropertyCount, ORG_ROLES } from './teamCopy';

export function TeamScreen() {
  const query = useTeam();
  const isLandlord = useCurrentUser().roles.includes('landlord');
  return (
    <QueryScreen query={query}>
      {team => (
        <>
          {team.memberships.length > 0 && <MembershipSection memberships={team.memberships} />}
          {(isLandlord || team.managers.length > 0) && <ManagerSection managers={team.managers} />}
          <OrgSection org={team.org} members={team.members} />
          {team.sent_invitations.length > 0 && <SentSection invitations={team.sent_invitations} />}
        </>
      )}
    </QueryScreen>
  );
}

function MembershipSection({ memberships }) {
  return (
    <Section title="Teams you work with">
      <RowGroup>
        {memberships.map(membership => (
          <MembershipRow key={membership.org.id} membership={membership} />
        ))}
      </RowGroup>
    </Section>
  );
}

function MembershipRow({ membership: { org, role, property_count: propertyCount } }) {
  const confirm = useConfirmation();
  const leave = useRemoveMember(org.id, useCurrentUser().id);

  function confirmLeave() {
    confirm({
      title: 'Leave this team?',
      message: `You will lose access to the properties, jobs and chats of ${org.name} at once.`,
      confirmLabel: 'Leave team',
      isDestructive: true,
      onConfirm: leave.mutateAsync,
    });
  }

  return (
    <ListRow
      icon="account-group-outline"
      tone="info"
      title={org.name}
      subtitle={joinParts(ORG_ROLES[role].label, formatPropertyCount(propertyCount))}
      trailing={
        <Button
          label="Leave"
          aria-label={`Leave ${org.name}`}
          variant="dangerText"
          isCompact
          onPress={confirmLeave}
        />
      }
    />
  );
}

function ManagerSection({ managers }) {
  const navigation = useNavigation();
  return (
    <Section title="Your managers">
      <RowGroup>
        {managers.map(({ org, property_ids: propertyIds }) => (
          <ListRow
            key={org.id}
            leading={<Avatar name={org.name} size={40} />}
            title={org.name}
            subtitle={formatPropertyCount(propertyIds.length)}
            onPress={() => navigation.navigate('EditManager', { orgId: org.id })}
          />
        ))}
        <ListRow
          icon="briefcase-plus-outline"
          title="Hire a manager"
          subtitle="An agent or firm that acts for you"
          onPress={() => navigation.navigate('HireManager')}
        />
      </RowGroup>
    </Section>
  );
}

function SentSection({ invitations }) {
  return (
    <Section title="Invitations you sent">
      {invitations.map(invitation => (
        <SentInvitationNotice
          key={invitation.id}
          invitation={invitation}
          message={joinParts(
            invitation.role ? ORG_ROLES[invitation.role].label : 'Hired manager',
            formatPropertyCount(invitation.property_count),
          )}
        />
      ))}
    </Section>
  );
}
