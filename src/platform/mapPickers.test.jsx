import { fireEvent, render, screen } from '@testing-library/react-native';

import { FallbackMapPicker } from './FallbackMapPicker';
import { GoogleMapPicker } from './GoogleMapPicker';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Circle: 'Circle',
  Marker: 'Marker',
}));

const center = { lat: 6.5, lng: 3.37 };
const movedPoint = { lat: 6.51, lng: 3.38 };
const movedCoordinate = { latitude: 6.51, longitude: 3.38 };

function renderGoogleMap(props) {
  const mapView = { animateCamera: jest.fn(), animateToRegion: jest.fn() };
  const onChangePoint = jest.fn();
  const buildElement = overrides => (
    <GoogleMapPicker point={center} center={center} onChangePoint={onChangePoint} {...overrides} />
  );
  render(buildElement(props), { createNodeMock: () => mapView });
  fireEvent(screen.getByLabelText('Map'), 'mapReady');
  return {
    mapView,
    onChangePoint,
    setProps: overrides => screen.rerender(buildElement(overrides)),
  };
}

test.each(['press', 'poiClick'])('reports the coordinate of a %s event as a point', eventName => {
  const { onChangePoint } = renderGoogleMap();

  fireEvent(screen.getByLabelText('Map'), eventName, {
    nativeEvent: { coordinate: movedCoordinate },
  });

  expect(onChangePoint).toHaveBeenCalledWith(movedPoint);
});

test('follows a moved pin without changing the zoom', () => {
  const { mapView, setProps } = renderGoogleMap();

  setProps({ point: movedPoint });

  expect(mapView.animateCamera).toHaveBeenLastCalledWith({ center: movedCoordinate });
  expect(mapView.animateToRegion).not.toHaveBeenCalled();
});

test('zooms out to fit a larger radius', () => {
  const { mapView, setProps } = renderGoogleMap({ radiusKm: 5 });

  setProps({ radiusKm: 50 });

  const diameterDegrees = 0.9;
  expect(mapView.animateToRegion.mock.lastCall[0].latitudeDelta).toBeGreaterThan(diameterDegrees);
});

test('lets the user confirm the suggested point without a Maps key', () => {
  const onChangePoint = jest.fn();
  render(<FallbackMapPicker point={null} center={center} onChangePoint={onChangePoint} />);

  fireEvent.press(screen.getByRole('button', { name: 'Put the pin here' }));

  expect(onChangePoint).toHaveBeenCalledWith(center);
});
