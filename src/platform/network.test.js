import NetInfo from '@react-native-community/netinfo';

import { network } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [null, true],
  [false, false],
])('maps isConnected %j to isOnline %j', (isConnected, expected) => {
  NetInfo.addEventListener.mockImplementation(onChange => onChange({ isConnected }));
  const listener = jest.fn();

  network.subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});
