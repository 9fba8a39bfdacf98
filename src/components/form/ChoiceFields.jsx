import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { RowGroup } from '../Card';
import { Chip } from '../Chips';
import { Row } from '../Layout';
import { ChoiceRow } from '../ListRow';
import { SegmentedControl } from '../SegmentedControl';
import { FieldFrame } from './FieldFrame';

/** The field holds one option's value, or a list of values with `isMultiple`. */
function useChoiceField(name, isMultiple) {
  const { field, fieldState } = useController({ name });

  function getOptionProps(value) {
    if (!isMultiple) {
      return {
        role: 'radio',
        isSelected: field.value === value,
        onPress: () => field.onChange(value),
      };
    }
    const isSelected = field.value.includes(value);
    const toggledValues = isSelected
      ? field.value.filter(other => other !== value)
      : [...field.value, value];
    return { role: 'checkbox', isSelected, onPress: () => field.onChange(toggledValues) };
  }

  return { getOptionProps, frameProps: { error: fieldState.error, focusRef: field.ref } };
}

/** `options` is a list of `{ value, label, icon? }`. */
export function ChipsField({ name, label, hint, options, isMultiple = false }) {
  const { getOptionProps, frameProps } = useChoiceField(name, isMultiple);
  return (
    <FieldFrame label={label} hint={hint} {...frameProps}>
      <Row
        gap="none"
        isWrapping
        role={isMultiple ? 'group' : 'radiogroup'}
        aria-label={label}
        style={styles.chips}
      >
        {options.map(option => (
          <Chip
            key={option.value}
            label={option.label}
            icon={option.icon}
            {...getOptionProps(option.value)}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}

/** For options that need explaining: `{ value, label, description?, icon? }`. */
export function ChoiceListField({ name, label, hint, options, isMultiple = false }) {
  const { getOptionProps, frameProps } = useChoiceField(name, isMultiple);
  return (
    <FieldFrame label={label} hint={hint} {...frameProps}>
      <RowGroup>
        {options.map(option => (
          <ChoiceRow
            key={option.value}
            title={option.label}
            subtitle={option.description}
            icon={option.icon}
            {...getOptionProps(option.value)}
          />
        ))}
      </RowGroup>
    </FieldFrame>
  );
}

export function SegmentedField({ name, label, options, ...frameProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={field.ref} {...frameProps}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </FieldFrame>
  );
}

export function CheckboxField({ name, label, hint }) {
  const { field, fieldState } = useController({ name });
  return (
    <FieldFrame error={fieldState.error} focusRef={field.ref}>
      <ChoiceRow
        title={label}
        subtitle={hint}
        isSelected={field.value}
        onPress={() => field.onChange(!field.value)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  chips: { columnGap: spacing.sm },
});
