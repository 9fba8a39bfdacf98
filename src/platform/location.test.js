import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  __esModule: true,
  default: { requestAuthorization: jest.fn(), getCurrentPosition: jest.fn() },
  PositionError: { PERMISSION_DENIED: 1 },
}));

const grantedResult = { status: 'granted', lat: 6.5, lng: 3.37 };

function mockAndroidPermissions(fineResult, coarseResult) {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
    'android.permission.ACCESS_FINE_LOCATION': fineResult,
    'android.permission.ACCESS_COARSE_LOCATION': coarseResult,
  });
}

function mockIosAuthorization(authorization) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  Geolocation.requestAuthorization.mockResolvedValue(authorization);
}

beforeEach(() => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 6.5, longitude: 3.37 } }),
  );
});

test.each([
  ['granted', 'granted', grantedResult],
  ['denied', 'granted', grantedResult],
  ['denied', 'denied', { status: 'denied' }],
  ['never_ask_again', 'never_ask_again', { status: 'blocked' }],
])('maps fine %s and coarse %s on Android to %j', async (fineResult, coarseResult, expected) => {
  mockAndroidPermissions(fineResult, coarseResult);

  expect(await location.getCurrentPosition()).toEqual(expected);
});

test.each([
  ['granted', grantedResult],
  ['denied', { status: 'blocked' }],
  ['restricted', { status: 'blocked' }],
  ['disabled', { status: 'unavailable' }],
])('maps the authorization %s on iOS to %j', async (authorization, expected) => {
  mockIosAuthorization(authorization);

  expect(await location.getCurrentPosition()).toEqual(expected);
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'unavailable'],
  [5, 'unavailable'],
])('maps the position error code %i to %s', async (code, expectedStatus) => {
  mockAndroidPermissions('granted', 'granted');
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) => onError({ code }));

  expect(await location.getCurrentPosition()).toEqual({ status: expectedStatus });
});
