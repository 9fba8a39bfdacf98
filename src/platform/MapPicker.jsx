import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

function convertToCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

export function MapPicker({ point, center, radiusKm, onChangePoint, style }) {
  function handleCoordinate({ nativeEvent: { coordinate } }) {
    onChangePoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      provider={PROVIDER_GOOGLE}
      style={style}
      region={{
        ...convertToCoordinate(point ?? center),
        latitudeDelta: 0.05,
        longitudeDelta: 0.05,
      }}
      onPress={handleCoordinate}
    >
      {point && <Marker coordinate={convertToCoordinate(point)} />}
      {point && radiusKm > 0 && (
        <Circle center={convertToCoordinate(point)} radius={radiusKm * 1000} />
      )}
    </MapView>
  );
}
