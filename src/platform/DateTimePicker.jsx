import NativeDateTimePicker from '@react-native-community/datetimepicker';

export function DateTimePicker({ onConfirm, onCancel, ...pickerProps }) {
  return (
    <NativeDateTimePicker
      {...pickerProps}
      onValueChange={(_event, date) => onConfirm(date)}
      onDismiss={onCancel}
    />
  );
}
