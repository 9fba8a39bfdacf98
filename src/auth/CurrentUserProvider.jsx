import { useEffect, useMemo, useState } from 'react';

import { useCurrentUserQuery } from '../api/account';
import { usePlatform } from '../platform/PlatformContext';
import { writeStoredUser } from '../storage/storedUser';
import { ActiveRoleContext, CurrentUserContext, useUserStorage } from './SessionContext';

const ACTIVE_ROLE_KEY = 'activeRole';

export function CurrentUserProvider({ initialUser, children }) {
  const { storage } = usePlatform();
  const userStorage = useUserStorage();
  const { data: user } = useCurrentUserQuery(initialUser);
  const [selectedRole, setSelectedRole] = useState(() => userStorage.getString(ACTIVE_ROLE_KEY));
  const activeRole = user.roles.includes(selectedRole) ? selectedRole : user.roles[0];

  useEffect(() => writeStoredUser(storage, user), [storage, user]);

  const roleState = useMemo(
    () => ({
      activeRole,
      setActiveRole: role => {
        userStorage.setString(ACTIVE_ROLE_KEY, role);
        setSelectedRole(role);
      },
    }),
    [activeRole, userStorage],
  );

  return (
    <CurrentUserContext value={user}>
      <ActiveRoleContext value={roleState}>{children}</ActiveRoleContext>
    </CurrentUserContext>
  );
}
