import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import PickerSelect from 'react-native-picker-select';

import { FieldFrame } from './FieldFrame';
import { PickerBox } from './Input';

/** The system's picker, bound to no form. `options` is `{ value, label }` with string values. */
export function Select({ label, options, value, onChange, placeholder, error, ...frameProps }) {
  const selectedLabel = options.find(option => option.value === value)?.label;
  return (
    <FieldFrame label={label} error={error} {...frameProps}>
      <View>
        <PickerBox
          aria-hidden
          text={selectedLabel}
          placeholder={placeholder}
          hasError={Boolean(error)}
        />
        <PickerSelect
          items={options}
          value={value}
          onValueChange={selectedValue => onChange(selectedValue)}
          placeholder={placeholder ? { label: placeholder, value: '' } : {}}
          pickerProps={{ accessibilityLabel: label }}
          touchableWrapperProps={{
            role: 'combobox',
            'aria-label': label,
            'aria-valuetext': selectedLabel,
          }}
          style={pickerStyles}
        />
      </View>
    </FieldFrame>
  );
}

/** Holds the selected value, or `''`. */
export function SelectField({ name, placeholder = 'Choose', ...props }) {
  const { field, fieldState } = useController({ name });
  return (
    <Select
      value={field.value}
      onChange={field.onChange}
      placeholder={placeholder}
      error={fieldState.error}
      focusRef={field.ref}
      {...props}
    />
  );
}

// The library's control lies invisibly over the PickerBox, so it looks the same on each platform.
const invisibleControl = { width: '100%', height: '100%', opacity: 0 };
const pickerStyles = {
  viewContainer: StyleSheet.absoluteFill,
  inputAndroid: invisibleControl,
  inputWeb: invisibleControl,
  // Unless its text input ignores touches, the picker does not open on iOS.
  inputIOSContainer: { ...invisibleControl, pointerEvents: 'none' },
};
