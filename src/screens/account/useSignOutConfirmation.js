import { useSession } from '../../auth/SessionContext';
import { useConfirmation } from '../../components';
import { useDiscardDrafts } from '../../offline/DraftsContext';
import { listFormDrafts } from '../../storage/formDrafts';
import { formatCount } from '../../utils/text';

/** Returns a function that asks before signing out, and warns when that would delete drafts. */
export function useSignOutConfirmation() {
  const { signOut, userStorage } = useSession();
  const { draftCount, discardAllDrafts } = useDiscardDrafts();
  const confirm = useConfirmation();

  function discardDraftsAndSignOut() {
    discardAllDrafts();
    signOut();
  }

  return () =>
    confirm({
      title: 'Sign out?',
      ...describeSignOut(draftCount + listFormDrafts(userStorage).length),
      onConfirm: discardDraftsAndSignOut,
    });
}

function describeSignOut(draftCount) {
  if (draftCount === 0) {
    return {
      message: 'You will need your email and password to sign in again.',
      confirmLabel: 'Yes, sign out',
    };
  }
  const unsentItems = formatCount(
    draftCount,
    'unsent draft or message',
    'unsent drafts or messages',
  );
  return {
    message: `Signing out deletes ${unsentItems} from this phone.`,
    confirmLabel: 'Delete and sign out',
    isDestructive: true,
  };
}
