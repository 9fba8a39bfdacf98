import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';

import { useTeam } from '../../api/team';
import { EmptyState, QueryGate, Screen } from '../../components';

/** Calls `children` with the entry that `findEntry` picks from the team, unless it has since left. */
export function TeamEntryGate({ findEntry, children }) {
  const navigation = useNavigation();
  const query = useTeam();

  function renderEntry(team) {
    const entry = findEntry(team);
    if (entry) {
      // A form copies its entry once. Saving a cached one would undo changes made since.
      return <Fragment key={JSON.stringify(entry)}>{children(entry, team)}</Fragment>;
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
