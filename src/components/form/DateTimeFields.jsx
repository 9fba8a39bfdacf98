import moment from 'moment';
import { useController } from 'react-hook-form';

import { usePlatform } from '../../platform/PlatformContext';
import { PickerField } from './PickerField';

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

function DateTimeField({ mode, name, minimumDate, maximumDate, ...fieldProps }) {
  const { DateTimePicker } = usePlatform();
  const controller = useController({ name });
  const { field } = controller;
  const { valueFormat, textFormat, icon } = MODES[mode];

  // The picker works in the phone's time zone. Parsing and formatting in that zone shifts nothing.
  function toPickerDate(value) {
    return value ? moment(value, valueFormat).toDate() : undefined;
  }

  function renderPicker(onClose) {
    return (
      <DateTimePicker
        mode={mode}
        value={toPickerDate(field.value || minimumDate) ?? new Date()}
        minimumDate={toPickerDate(minimumDate)}
        maximumDate={toPickerDate(maximumDate)}
        onConfirm={date => {
          onClose();
          field.onChange(moment(date).format(valueFormat));
          field.onBlur();
        }}
        onCancel={onClose}
      />
    );
  }

  return (
    <PickerField
      controller={controller}
      text={field.value && moment(field.value, valueFormat).format(textFormat)}
      icon={icon}
      renderPicker={renderPicker}
      {...fieldProps}
    />
  );
}
