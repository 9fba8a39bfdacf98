import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation, { PositionError } from 'react-native-geolocation-service';

const POSITION_OPTIONS = { enableHighAccuracy: true, timeout: 15_000, maximumAge: 60_000 };

// iOS asks only once, so a denial can be changed only in Settings.
const STATUS_BY_IOS_AUTHORIZATION = {
  granted: 'granted',
  denied: 'blocked',
  restricted: 'blocked',
  disabled: 'unavailable',
};

async function requestIosPermission() {
  return STATUS_BY_IOS_AUTHORIZATION[await Geolocation.requestAuthorization('whenInUse')];
}

// Android 12 and later require both permissions in one request and may grant only the coarse one.
async function requestAndroidPermission() {
  const { PERMISSIONS, RESULTS } = PermissionsAndroid;
  const results = Object.values(
    await PermissionsAndroid.requestMultiple([
      PERMISSIONS.ACCESS_FINE_LOCATION,
      PERMISSIONS.ACCESS_COARSE_LOCATION,
    ]),
  );
  if (results.includes(RESULTS.GRANTED)) {
    return 'granted';
  }
  return results.includes(RESULTS.NEVER_ASK_AGAIN) ? 'blocked' : 'denied';
}

function readPosition() {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', lat: coords.latitude, lng: coords.longitude }),
      ({ code }) =>
        resolve({ status: code === PositionError.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      POSITION_OPTIONS,
    );
  });
}

export const location = {
  async getCurrentPosition() {
    const status =
      Platform.OS === 'ios' ? await requestIosPermission() : await requestAndroidPermission();
    return status === 'granted' ? readPosition() : { status };
  },
};
