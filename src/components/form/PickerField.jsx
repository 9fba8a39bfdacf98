import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Touchable } from '../Touchable';
import { FieldFrame } from './FieldFrame';
import { PickerBox } from './Input';

/**
 * A field that shows `text` and is changed in a sheet or a dialog, which `renderPicker(onClose)`
 * returns. `controller` is the result of `useController`. Other props go to the `FieldFrame`.
 */
export function PickerField({
  controller: { field, fieldState },
  label,
  'aria-label': accessibleName = label,
  text,
  placeholder,
  icon,
  renderPicker,
  ...frameProps
}) {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={field.ref} {...frameProps}>
      <Touchable aria-label={accessibleName} accessibilityHint={text} onPress={openPicker}>
        <PickerBox
          text={text}
          placeholder={placeholder}
          icon={icon}
          hasError={fieldState.invalid}
        />
      </Touchable>
      {isOpen && renderPicker(() => setIsOpen(false))}
    </FieldFrame>
  );
}
