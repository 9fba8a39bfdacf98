import { useId } from 'react';
import { useController } from 'react-hook-form';

export function Field({ name, label, hint, isMultiline = false, ...inputProps }) {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const description = fieldState.error?.message ?? hint;
  const Control = isMultiline ? 'textarea' : 'input';

  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      <Control
        id={id}
        autoComplete="off"
        aria-invalid={fieldState.invalid}
        aria-describedby={`${id}-description`}
        {...inputProps}
        {...field}
      />
      <small id={`${id}-description`} className={fieldState.invalid ? 'field-error' : undefined}>
        {description}
      </small>
    </div>
  );
}
