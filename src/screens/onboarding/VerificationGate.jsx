import { useNavigation } from '@react-navigation/native';

import { useRefreshCurrentUser } from '../../api/account';
import { EmptyState, Screen } from '../../components';
import { useVerification } from './useVerification';

/** Renders `children`, a whole screen, for a verified professional. Others get their next step. */
export function VerificationGate({ kind, children }) {
  const navigation = useNavigation();
  const refreshUser = useRefreshCurrentUser();
  const { isVerified, icon, tone, title, message, actionLabel, routeName } = useVerification(kind);
  if (isVerified) {
    return children;
  }
  return (
    <Screen onRefresh={refreshUser}>
      <EmptyState
        icon={icon}
        tone={tone}
        title={title}
        message={message}
        actionLabel={actionLabel}
        onAction={() => navigation.navigate(routeName, { kind })}
      />
    </Screen>
  );
}
