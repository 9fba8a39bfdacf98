import { useNavigation } from '@react-navigation/native';

import { useActiveRole, useCurrentUser } from '../../auth/SessionContext';
import { AppText, Avatar, ListRow, RowGroup, Screen, Section, StatusPill } from '../../components';
import { isProfessionalRole } from '../../utils/roles';
import { useVerification } from '../onboarding/useVerification';
import { buildAccountMenu } from './accountMenu';
import { PendingDeletionNotice } from './PendingDeletionNotice';

export function AccountScreen({ navigation }) {
  const user = useCurrentUser();
  const { activeRole } = useActiveRole();
  return (
    <Screen>
      <PendingDeletionNotice />
      <RowGroup>
        <ListRow
          leading={<Avatar name={user.name} size={40} />}
          title={user.name}
          onPress={() => navigation.navigate('EditProfile')}
        >
          <AppText variant="caption" numberOfLines={1}>
            {user.email}
          </AppText>
        </ListRow>
        {isProfessionalRole(activeRole) && <VerificationRow kind={activeRole} />}
        <ListRow
          icon="cog-outline"
          tone="neutral"
          title="Settings"
          subtitle="Profile, roles, password, sign out"
          onPress={() => navigation.navigate('Settings')}
        />
      </RowGroup>
      {buildAccountMenu(activeRole, user.id).map(section => (
        <Section key={section.title} title={section.title}>
          <RowGroup>
            {section.items.map(({ title, icon, routeName, params }) => (
              <ListRow
                key={title}
                icon={icon}
                tone={section.tone}
                title={title}
                onPress={() => navigation.navigate(routeName, params)}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
    </Screen>
  );
}

function VerificationRow({ kind }) {
  const navigation = useNavigation();
  const { label, icon, tone, routeName } = useVerification(kind);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title="Verification"
      trailing={<StatusPill label={label} tone={tone} />}
      onPress={() => navigation.navigate(routeName, { kind })}
    />
  );
}
