import { useSession } from '../../auth/SessionContext';
import { useConfirmation } from '../../components';

export function useSignOutConfirmation() {
  const { signOut } = useSession();
  const confirm = useConfirmation();
  return () =>
    confirm({
      title: 'Sign out?',
      message: 'You will need your email and password to sign in again.',
      confirmLabel: 'Yes, sign out',
      onConfirm: signOut,
    });
}
