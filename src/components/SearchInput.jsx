import { useEffect, useEffectEvent, useState } from 'react';

import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { Input } from './form/Input';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

const SEARCH_DELAY_MS = 300;
const MAX_SEARCH_LENGTH = 120;

/** Holds its own text, and calls `onSearch` with the trimmed text when typing pauses. */
export function SearchInput({ placeholder, onSearch }) {
  const [text, setText] = useState('');
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const reportSearch = useEffectEvent(onSearch);

  useEffect(() => {
    reportSearch(search);
  }, [search]);

  return (
    <Input
      aria-label={placeholder}
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      maxLength={MAX_SEARCH_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon name="magnify" />}
      trailing={
        text !== '' && (
          <IconButton
            icon="close"
            label="Clear search"
            variant="plain"
            onPress={() => setText('')}
          />
        )
      }
    />
  );
}
