import { useInvitations } from '../../api/invitations';
import { useCurrentUser } from '../../auth/SessionContext';
import { PagedList, Screen } from '../../components';
import { InvitationCard } from './InvitationCard';

export function InvitationsScreen({ navigation }) {
  const { email } = useCurrentUser();
  const query = useInvitations();
  // Home shows what the invitation gave, under any others that still need an answer.
  const openHome = () => navigation.popTo('Tabs', { screen: 'HomeTab' });
  return (
    <Screen isScrollable={false}>
      <PagedList
        query={query}
        empty={{
          icon: 'email-open-outline',
          title: 'No invitations',
          message: `Expecting one? Ask your landlord or manager to invite ${email}.`,
        }}
        // The key keeps a pending answer from moving to another invitation when the row is recycled.
        renderItem={({ item }) => (
          <InvitationCard key={item.id} invitation={item} onAccept={openHome} />
        )}
      />
    </Screen>
  );
}
