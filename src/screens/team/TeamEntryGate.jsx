import { useNavigation } from '@react-navigation/native';

import { useTeam } from '../../api/team';
import { EmptyState, QueryGate, Screen } from '../../components';

/** Calls `children` with the entry that `findEntry` picks from the team, unless it has since left. */
export function TeamEntryGate({ findEntry, children }) {
  const navigation = useNavigation();
  const query = useTeam();

  function renderEntry(team) {
    const entry = findEntry(team);
    if (entry) {
      return children(entry, team);
    }
    return (
      <Screen>
        <EmptyState
          icon="account-off-outline"
          title="No longer on your team"
          message="They have no access to your properties."
          actionLabel="Back to your team"
          onAction={() => navigation.popTo('Team')}
        />
      </Screen>
    );
  }

  return <QueryGate query={query}>{renderEntry}</QueryGate>;
}
