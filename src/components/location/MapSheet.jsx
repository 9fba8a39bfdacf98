import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { BottomSheet } from '../overlay/BottomSheet';

const LAGOS_CENTER = { lat: 6.5244, lng: 3.3792 };

/** Lets the user place a pin. The map opens on `initialPoint`, or else `center`, or else Lagos. */
export function MapSheet({
  title = 'Pick the spot',
  initialPoint = null,
  center,
  radiusKm,
  onConfirm,
  onClose,
}) {
  const { MapPicker } = usePlatform();
  const [point, setPoint] = useState(initialPoint);

  function confirmPoint() {
    onConfirm(point);
    onClose();
  }

  const footer = (
    <>
      <AppText variant="caption" align="center">
        {point ? 'Tap the map to move the pin.' : 'Tap the map to place the pin.'}
      </AppText>
      <Button label="Use this spot" isDisabled={!point} onPress={confirmPoint} />
    </>
  );
  return (
    <BottomSheet title={title} isScrollable={false} footer={footer} onClose={onClose}>
      <MapPicker
        point={point}
        center={initialPoint ?? center ?? LAGOS_CENTER}
        radiusKm={radiusKm}
        onChangePoint={setPoint}
        style={styles.map}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
});
