import moment from 'moment';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { usePlatform } from '../../platform/PlatformContext';
import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './Input';

const MODES = {
  date: { valueFormat: 'YYYY-MM-DD', textFormat: 'D MMM YYYY', icon: 'calendar-blank-outline' },
  time: { valueFormat: 'HH:mm', textFormat: 'h:mm a', icon: 'clock-outline' },
};

/** Holds `YYYY-MM-DD`, or `''`. `minimumDate` and `maximumDate` are plain dates too. */
export function DateField(props) {
  return <DateTimeField mode="date" placeholder="Choose date" {...props} />;
}

/** Holds `HH:mm`, or `''`. */
export function TimeField(props) {
  return <DateTimeField mode="time" placeholder="Choose time" {...props} />;
}

function DateTimeField({
  mode,
  name,
  label,
  placeholder,
  minimumDate,
  maximumDate,
  ...frameProps
}) {
  const { DateTimePicker } = usePlatform();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const { valueFormat, textFormat, icon } = MODES[mode];
  const text = field.value && moment(field.value, valueFormat).format(textFormat);

  // The picker works in the phone's time zone. Parsing and formatting in that zone shifts nothing.
  function toPickerDate(value) {
    return value ? moment(value, valueFormat).toDate() : undefined;
  }

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function confirmDate(date) {
    setIsOpen(false);
    field.onChange(moment(date).format(valueFormat));
    field.onBlur();
  }

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={field.ref} {...frameProps}>
      <Touchable aria-label={label} accessibilityValue={{ text }} onPress={openPicker}>
        <PickerBox
          text={text}
          placeholder={placeholder}
          icon={icon}
          hasError={fieldState.invalid}
        />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode={mode}
          value={toPickerDate(field.value || minimumDate) ?? new Date()}
          minimumDate={toPickerDate(minimumDate)}
          maximumDate={toPickerDate(maximumDate)}
          onConfirm={confirmDate}
          onCancel={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
