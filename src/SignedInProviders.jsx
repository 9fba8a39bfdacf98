import { DraftsProvider } from './offline/DraftsProvider';
import { RealtimeProvider } from './realtime/RealtimeProvider';

/** Providers that exist only while a user is signed in. They remount when the user changes. */
export function SignedInProviders({ children }) {
  return (
    <RealtimeProvider>
      <DraftsProvider>{children}</DraftsProvider>
    </RealtimeProvider>
  );
}
