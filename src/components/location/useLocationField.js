import { useEffect, useEffectEvent, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { useAddressMatch } from '../../api/places';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { usePlatform } from '../../platform/PlatformContext';
import { applyAddressMatch } from './locationValue';

const GEOCODE_DELAY_MS = 500;

/** The state of a `LocationField`: its value, the match of the typed address and the GPS request. */
export function useLocationField(name) {
  const { location } = usePlatform();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name });
  const [positionStatus, setPositionStatus] = useState(null);
  // Only text typed after the point was set is matched, so a match never overrides a newer pin.
  const [typedAddress, setTypedAddress] = useState(field.value.point ? '' : field.value.address);
  const debouncedAddress = useDebouncedValue(typedAddress, GEOCODE_DELAY_MS);
  const isTyping = debouncedAddress !== typedAddress;
  const matchQuery = useAddressMatch(isTyping ? '' : typedAddress.trim());
  const match = matchQuery.data;

  const applyMatch = useEffectEvent(place => field.onChange(applyAddressMatch(field.value, place)));
  useEffect(() => {
    if (match?.precision === 'locality') {
      applyMatch(match);
    }
  }, [match]);

  function setAddress(address) {
    const { point, isPinned } = field.value;
    setTypedAddress(address);
    setPositionStatus(null);
    field.onChange({ address, point: isPinned ? point : null, isPinned });
  }

  function setPin({ lat, lng }) {
    setTypedAddress('');
    setPositionStatus(null);
    field.onChange({ address: getValues(name).address, point: { lat, lng }, isPinned: true });
  }

  const positionRequest = useAsyncAction(async () => {
    const position = await location.getCurrentPosition();
    if (position.status === 'granted') {
      setPin(position);
    } else {
      setPositionStatus(position.status);
    }
  });

  return {
    field,
    error: fieldState.error,
    matchQuery,
    isTyping,
    positionRequest,
    positionStatus,
    setAddress,
    setPin,
  };
}
