import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { notifyManager, timeoutManager } from '@tanstack/react-query';
import { act, configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a file loads its modules, which is slow with a cold transform cache.
jest.setTimeout(90_000);
configure({ asyncUtilTimeout: 10_000 });

// Query results arrive outside any event, so React must be told that the updates are expected.
notifyManager.setNotifyFunction(notify => act(notify));

// The cache's garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: intervalId => clearInterval(intervalId),
});
