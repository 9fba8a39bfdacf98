import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { renderAsync } from '@testing-library/react-native';

import { AppProviders } from '../AppProviders';
import { useSession } from '../auth/SessionContext';
import { renderStackFrame } from '../navigation/RouteFrame';
import { prepareDevice } from './prepareDevice';

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

/** Removes the screen at sign-in or sign-out, as the root navigator does. */
function SessionGuard({ isSignedInScreen, children }) {
  return useSession().isSignedIn === isSignedInScreen ? children : null;
}

/**
 * Renders one screen with the real providers, above a route named `Previous`.
 * No other screen is mounted: `getCurrentRoute` returns where the screen asked to go.
 */
export async function renderScreen(Component, { params, ...deviceOptions } = {}) {
  const device = await prepareDevice(deviceOptions);
  const navigationRef = createNavigationContainerRef();
  let requestedRoute;
  const navigationProps = {
    ref: navigationRef,
    initialState: { routes: [{ name: 'Previous' }, { name: 'ScreenUnderTest', params }] },
    onUnhandledAction: action => {
      requestedRoute = action.payload;
    },
  };

  await renderAsync(
    <AppProviders platform={device.platform} navigationProps={navigationProps}>
      <SessionGuard isSignedInScreen={deviceOptions.user !== null}>
        <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackFrame}>
          <Stack.Screen name="Previous" component={PreviousScreen} />
          <Stack.Screen name="ScreenUnderTest" component={Component} />
        </Stack.Navigator>
      </SessionGuard>
    </AppProviders>,
  );

  function getCurrentRoute() {
    const route = requestedRoute ?? navigationRef.getCurrentRoute();
    return { name: route.name, params: route.params };
  }

  return { ...device, getCurrentRoute };
}
