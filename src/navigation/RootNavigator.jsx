import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';

import { useCurrentUser } from '../auth/SessionContext';
import { stackRoutes as signedOutRoutes } from '../screens/auth/routes';
import { ProfileSetupScreen } from '../screens/onboarding/ProfileSetupScreen';
import { stackRoutes } from './areaRoutes';
import { RoleTabs } from './RoleTabs';
import { renderStackFrame } from './RouteFrame';

const Stack = createNativeStackNavigator();

const signedInRoutes = [{ name: 'Tabs', component: RoleTabs }, ...stackRoutes];

export function RootNavigator() {
  const user = useCurrentUser();
  // Setup continues after its first step has saved the name, so this is not derived from the user.
  const [isSettingUp, setIsSettingUp] = useState(Boolean(user) && !user.name);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={renderStackFrame}>
      {isSettingUp ? (
        <Stack.Screen name="ProfileSetup">
          {() => <ProfileSetupScreen onFinish={() => setIsSettingUp(false)} />}
        </Stack.Screen>
      ) : (
        (user ? signedInRoutes : signedOutRoutes).map(renderRoute)
      )}
    </Stack.Navigator>
  );
}

function renderRoute({ name, component, title }) {
  return <Stack.Screen key={name} name={name} component={component} options={{ title }} />;
}
