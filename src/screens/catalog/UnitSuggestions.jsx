import { useFormContext, useWatch } from 'react-hook-form';

import { FilterChips } from '../../components';
import { COMMON_UNITS } from '../../utils/units';

const OPTIONS = COMMON_UNITS.map(unit => ({ value: unit, label: unit }));

/** Common units for the text field `name`, shown while it is empty. */
export function UnitSuggestions({ name }) {
  const { setValue } = useFormContext();
  const isEmpty = useWatch({ name, exact: true }) === '';
  const selectUnit = unit => setValue(name, unit, { shouldDirty: true, shouldValidate: true });
  return isEmpty && <FilterChips options={OPTIONS} onChange={selectUnit} />;
}
