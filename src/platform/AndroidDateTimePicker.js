import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

/**
 * Shows the system dialog while mounted. The library's own component is not used, because it
 * resets the selection whenever a parent renders with a new callback.
 */
export function AndroidDateTimePicker({ mode, onConfirm, onCancel, ...dialogOptions }) {
  const handleValueChange = useEffectEvent((_event, date) => onConfirm(date));
  const handleDismiss = useEffectEvent(() => onCancel());
  const getDialogOptions = useEffectEvent(() => dialogOptions);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      onValueChange: handleValueChange,
      onDismiss: handleDismiss,
      onError: handleDismiss,
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}
