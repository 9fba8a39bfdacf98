import { useEffect, useState } from 'react';

import { Button } from '../Button';
import { FieldFrame } from '../form/FieldFrame';
import { Input } from '../form/Input';
import { Column, Row } from '../Layout';
import { hasOpenSheet } from '../overlay/BottomSheet';
import { MatchStatus, PositionFailureNotice } from './LocationStatus';
import { MapSheet } from './MapSheet';
import { useLocationField } from './useLocationField';

/** A typed address, the phone's position or a pin on the map. It holds a `LocationValue`. */
export function LocationField({
  name,
  label = 'Address',
  placeholder = 'Street, area and city',
  hint,
  radiusKm,
}) {
  const {
    field,
    error,
    matchQuery,
    isTyping,
    positionRequest,
    positionStatus,
    setAddress,
    setPin,
  } = useLocationField(name);
  const [isMapOpen, setIsMapOpen] = useState(false);
  const [hasLeftInput, setHasLeftInput] = useState(false);
  const { point } = field.value;
  // A city alone is too wide to match artisans by, so the map opens once the user stops typing.
  const needsPin = hasLeftInput && !point && matchQuery.data?.precision === 'region';

  useEffect(() => {
    if (needsPin && !hasOpenSheet()) {
      setIsMapOpen(true);
    }
  }, [needsPin]);

  return (
    <Column gap="sm">
      <FieldFrame label={label} hint={hint} error={error}>
        <Input
          ref={field.ref}
          aria-label={label}
          placeholder={placeholder}
          value={field.value.address}
          onChangeText={setAddress}
          onFocus={() => setHasLeftInput(false)}
          onBlur={() => setHasLeftInput(true)}
          hasError={Boolean(error)}
          autoComplete="street-address"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="done"
        />
      </FieldFrame>
      <MatchStatus location={field.value} matchQuery={matchQuery} isTyping={isTyping} />
      <PositionFailureNotice status={positionStatus} />
      <Row>
        <Button
          label="Use my location"
          icon="crosshairs-gps"
          variant="secondary"
          isCompact
          isFlexible
          isPending={positionRequest.isPending}
          onPress={positionRequest.run}
        />
        <Button
          label={point ? 'Move the pin' : 'Pick on map'}
          icon="map-marker-outline"
          variant="secondary"
          isCompact
          isFlexible
          onPress={() => setIsMapOpen(true)}
        />
      </Row>
      {isMapOpen && (
        <MapSheet
          initialPoint={point}
          center={matchQuery.data}
          radiusKm={radiusKm}
          onConfirm={setPin}
          onClose={() => setIsMapOpen(false)}
        />
      )}
    </Column>
  );
}
