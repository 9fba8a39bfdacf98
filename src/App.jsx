import { AppProviders } from './AppProviders';
import { linking } from './navigation/linking';
import { RootNavigator } from './navigation/RootNavigator';

/** `platform` holds the device capabilities. Each entry point passes its own. */
export function App({ platform }) {
  return (
    <AppProviders platform={platform} navigationProps={{ linking }}>
      <RootNavigator />
    </AppProviders>
  );
}
