import { useNavigation } from '@react-navigation/native';

import { useCurrentUser } from '../../../auth/SessionContext';
import { ContactRow, RowGroup, Section } from '../../../components';

/** The other people on the job, with a button to call each. */
export function ContactSection({ job: { artisan, requester } }) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const openProfile = () =>
    navigation.navigate('ProfessionalProfile', { userId: artisan.id, kind: 'artisan' });
  const rows = [
    { contact: artisan, subtitle: 'Artisan', onPress: openProfile },
    { contact: requester, subtitle: 'Reported this issue' },
  ].filter(({ contact }) => contact && contact.id !== user.id);
  if (rows.length === 0) {
    return null;
  }
  return (
    <Section title="People">
      <RowGroup>
        {rows.map(row => (
          <ContactRow key={row.contact.id} {...row} />
        ))}
      </RowGroup>
    </Section>
  );
}
