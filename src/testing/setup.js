import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The first render of a file loads its modules, which is slow with a cold transform cache.
jest.setTimeout(90_000);
configure({ asyncUtilTimeout: 10_000 });

// Queries, lists and navigators update on timers of their own, outside `act`. Tests wait for
// conditions instead of flushing those timers, so React's warning about them does not apply.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

// The cache's garbage collection timers must not keep the process alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: timeoutId => clearTimeout(timeoutId),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearInterval: intervalId => clearInterval(intervalId),
});
