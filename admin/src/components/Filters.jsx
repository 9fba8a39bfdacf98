import { Search } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedValue } from '../../../src/hooks/useDebouncedValue';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 100;

export function SearchInput({ label, value = '', onChange }) {
  const [text, setText] = useState(value);
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);

  const reportSearch = useEffectEvent(() => search !== value && onChange(search));
  useEffect(() => {
    reportSearch();
  }, [search]);

  // A link or Back can change `value` too.
  const showValue = useEffectEvent(() => value !== search && setText(value));
  useEffect(() => {
    showValue();
  }, [value]);

  return (
    <label className="search-input">
      <Search />
      <input
        type="search"
        aria-label={label}
        placeholder={label}
        maxLength={MAX_SEARCH_LENGTH}
        value={text}
        onChange={event => setText(event.target.value)}
      />
    </label>
  );
}

/** `statuses` maps each value to its `{ label }`. */
export function StatusFilter({ statuses, value, onChange }) {
  return (
    <div className="status-filter" role="group" aria-label="Status">
      {Object.entries(statuses).map(([status, { label }]) => (
        <button
          key={status}
          type="button"
          aria-pressed={status === value}
          onClick={() => onChange(status)}
        >
          {label}
        </button>
      ))}
    </div>
  );
}
