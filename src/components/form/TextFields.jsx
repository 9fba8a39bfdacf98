import { useContext, useState } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { formatAmountInput, parseAmount } from '../../utils/money';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { FieldFrame } from './FieldFrame';
import { Input } from './Input';
import { FormActionsContext } from './useFormSubmit';

/**
 * Other props go to the `TextInput`. The return key focuses the field `nextName`, or submits the
 * form with `submitsForm`. `normalizeText` rewrites the text when the user leaves the field.
 */
export function TextField({
  name,
  label,
  hint,
  nextName,
  submitsForm,
  normalizeText,
  isFlexible,
  style,
  ...inputProps
}) {
  const { field, fieldState } = useController({ name });
  const returnKeyProps = useReturnKeyProps({ nextName, submitsForm });

  function handleBlur() {
    const normalizedText = normalizeText?.(field.value) ?? field.value;
    if (normalizedText !== field.value) {
      field.onChange(normalizedText);
    }
    // An empty field is reported at submit, not while the user moves around the form.
    if (field.value !== '') {
      field.onBlur();
    }
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      error={fieldState.error}
      isFlexible={isFlexible}
      style={style}
    >
      <Input
        ref={field.ref}
        aria-label={label}
        value={field.value}
        onChangeText={field.onChange}
        onBlur={handleBlur}
        hasError={fieldState.invalid}
        {...returnKeyProps}
        {...inputProps}
      />
    </FieldFrame>
  );
}

function useReturnKeyProps({ nextName, submitsForm }) {
  const { setFocus } = useFormContext();
  const { submitForm } = useContext(FormActionsContext);
  if (nextName) {
    return {
      enterKeyHint: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => setFocus(nextName),
    };
  }
  return submitsForm ? { enterKeyHint: 'go', onSubmitEditing: submitForm } : {};
}

export function EmailField(props) {
  return (
    <TextField
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

/** `isNew` asks the password manager to suggest a password instead of filling one in. */
export function PasswordField({ isNew = false, ...props }) {
  const [isVisible, setIsVisible] = useState(false);
  const toggle = (
    <IconButton
      icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
      label={isVisible ? 'Hide characters' : 'Show characters'}
      variant="plain"
      color="textSecondary"
      onPress={() => setIsVisible(!isVisible)}
    />
  );
  return (
    <TextField
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={toggle}
      {...props}
    />
  );
}

/** Holds text. `createAmountSchema` turns it into kobo. */
export function AmountField(props) {
  const currencySign = (
    <AppText aria-hidden variant="bodyStrong" color="textSecondary">
      ₦
    </AppText>
  );
  return (
    <TextField
      inputMode="decimal"
      placeholder="0"
      leading={currencySign}
      normalizeText={normalizeAmount}
      {...props}
    />
  );
}

function normalizeAmount(text) {
  const kobo = parseAmount(text);
  return kobo === null ? text : formatAmountInput(kobo);
}

export function QuantityField(props) {
  return <TextField inputMode="decimal" selectTextOnFocus {...props} />;
}

export function IntegerField(props) {
  return <TextField inputMode="numeric" selectTextOnFocus {...props} />;
}
