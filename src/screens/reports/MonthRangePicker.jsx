import { useState } from 'react';

import { AppText, Column, FieldRow, SegmentedControl, Select } from '../../components';
import {
  getRecentRange,
  listMonthOptions,
  MAX_RANGE_MONTH_COUNT,
  setRangeEnd,
  setRangeStart,
} from './months';

const DEFAULT_MONTH_COUNT = 6;
const CUSTOM = 'custom';
const PRESET_OPTIONS = [
  { value: 3, label: '3 months' },
  { value: 6, label: '6 months' },
  { value: 12, label: '1 year' },
  { value: CUSTOM, label: 'Custom' },
];

export function getDefaultRange() {
  return getRecentRange(DEFAULT_MONTH_COUNT);
}

/** `range` must start as `getDefaultRange()`. */
export function MonthRangePicker({ range, onChange }) {
  const [preset, setPreset] = useState(DEFAULT_MONTH_COUNT);

  function selectPreset(selectedPreset) {
    setPreset(selectedPreset);
    if (selectedPreset !== CUSTOM) {
      onChange(getRecentRange(selectedPreset));
    }
  }

  return (
    <Column gap="sm">
      <SegmentedControl
        label="Period"
        options={PRESET_OPTIONS}
        value={preset}
        onChange={selectPreset}
      />
      {preset === CUSTOM && <CustomRange range={range} onChange={onChange} />}
    </Column>
  );
}

function CustomRange({ range, onChange }) {
  const options = listMonthOptions('MMM YYYY');
  return (
    <>
      <FieldRow>
        <Select
          label="From"
          options={options}
          value={range.from}
          onChange={from => onChange(setRangeStart(range, from))}
        />
        <Select
          label="To"
          options={options}
          value={range.to}
          onChange={to => onChange(setRangeEnd(range, to))}
        />
      </FieldRow>
      <AppText variant="caption">Up to {MAX_RANGE_MONTH_COUNT} months at a time.</AppText>
    </>
  );
}
