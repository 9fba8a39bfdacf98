import { getSimulatedStatus } from './simulatedStatus';

function readPosition() {
  return new Promise(resolve => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) => resolve({ status: 'granted', lat: coords.latitude, lng: coords.longitude }),
      error =>
        resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { timeout: 15_000 },
    );
  });
}

export const location = {
  async getCurrentPosition() {
    const status = getSimulatedStatus('location');
    return status ? { status } : readPosition();
  },
};
