import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';

import { colors } from '../theme';

const KM_PER_DEGREE = 111.2;
const CITY_SPAN_KM = 25;
const STREET_SPAN_KM = 2;
const RADIUS_FILL_COLOR = `${colors.primary}1F`;

function calculateSpanDegrees(point, radiusKm) {
  if (!point) {
    return CITY_SPAN_KM / KM_PER_DEGREE;
  }
  return (radiusKm > 0 ? radiusKm * 2.5 : STREET_SPAN_KM) / KM_PER_DEGREE;
}

/** Moves the map to `region`. The user's zoom is kept unless the region's span changes. */
function useCameraUpdates(mapRef, isMapReady, { latitude, longitude, latitudeDelta: span }) {
  const appliedSpanRef = useRef(span);
  useEffect(() => {
    if (!isMapReady) {
      return;
    }
    if (appliedSpanRef.current === span) {
      mapRef.current.animateCamera({ center: { latitude, longitude } });
    } else {
      mapRef.current.animateToRegion({
        latitude,
        longitude,
        latitudeDelta: span,
        longitudeDelta: span,
      });
    }
    appliedSpanRef.current = span;
  }, [mapRef, isMapReady, latitude, longitude, span]);
}

export function GoogleMapPicker({ point, center, radiusKm, onChangePoint, style }) {
  const mapRef = useRef(null);
  const [isMapReady, setIsMapReady] = useState(false);
  const { lat: latitude, lng: longitude } = point ?? center;
  const span = calculateSpanDegrees(point, radiusKm);
  const region = { latitude, longitude, latitudeDelta: span, longitudeDelta: span };
  useCameraUpdates(mapRef, isMapReady, region);

  function handleCoordinate({ nativeEvent: { coordinate } }) {
    onChangePoint?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  // A read-only map takes no touches, so the screen around it can scroll.
  return (
    <View style={[styles.container, style]} pointerEvents={onChangePoint ? 'auto' : 'none'}>
      <MapView
        ref={mapRef}
        accessibilityLabel="Map"
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        initialRegion={region}
        userInterfaceStyle="light"
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
        onMapReady={() => setIsMapReady(true)}
        onPress={handleCoordinate}
        // A tap on a labelled shop or school fires only this event.
        onPoiClick={handleCoordinate}
      >
        {point && (
          <Marker
            draggable
            coordinate={{ latitude, longitude }}
            pinColor={colors.primary}
            onDragEnd={handleCoordinate}
          />
        )}
        {point && radiusKm > 0 && (
          <Circle
            center={{ latitude, longitude }}
            radius={radiusKm * 1000}
            strokeColor={colors.primary}
            fillColor={RADIUS_FILL_COLOR}
          />
        )}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
});
