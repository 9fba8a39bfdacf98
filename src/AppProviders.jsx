import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { useSession } from './auth/SessionContext';
import { SessionProvider } from './auth/SessionProvider';
import { ConfirmationProvider } from './components/overlay/ConfirmationProvider';
import { ToastProvider } from './components/overlay/ToastProvider';
import { ErrorBoundary } from './components/screen/ErrorBoundary';
import { navigationTheme } from './navigation/navigationTheme';
import { PlatformContext } from './platform/PlatformContext';
import { SignedInProviders } from './SignedInProviders';

export function AppProviders({ platform, navigationProps, children }) {
  return (
    <PlatformContext value={platform}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <StatusBar barStyle="dark-content" />
          <ErrorBoundary>
            <ToastProvider>
              <NavigationContainer theme={navigationTheme} {...navigationProps}>
                <SessionProvider>
                  <UserProviders>{children}</UserProviders>
                </SessionProvider>
              </NavigationContainer>
            </ToastProvider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </PlatformContext>
  );
}

function UserProviders({ children }) {
  const { isSignedIn } = useSession();
  return (
    <ConfirmationProvider>
      {isSignedIn ? <SignedInProviders>{children}</SignedInProviders> : children}
    </ConfirmationProvider>
  );
}
