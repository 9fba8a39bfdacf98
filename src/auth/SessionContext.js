import { createContext, useContext } from 'react';

export const SessionContext = createContext(null);
export const CurrentUserContext = createContext(null);
export const ActiveRoleContext = createContext(null);

/** Returns the session's state and actions, which `SessionProvider` lists. */
export function useSession() {
  return useContext(SessionContext);
}

/** The signed-in user's storage. It survives an expired session and is erased at sign-out. */
export function useUserStorage() {
  return useSession().userStorage;
}

/** @returns {import('../api/schema').components['schemas']['User']} */
export function useCurrentUser() {
  return useContext(CurrentUserContext);
}

/** Returns `{ activeRole, setActiveRole }`. The active role selects the tabs. */
export function useActiveRole() {
  return useContext(ActiveRoleContext);
}
