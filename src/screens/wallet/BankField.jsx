import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useBanks } from '../../api/wallet';
import {
  BottomSheet,
  ChoiceRow,
  Divider,
  FieldFrame,
  PagedList,
  PickerBox,
  SearchInput,
  Touchable,
} from '../../components';

/** Holds the code of a bank, chosen from a searchable list. */
export function BankField({ name, label }) {
  const { field, fieldState } = useController({ name });
  const query = useBanks();
  const [isOpen, setIsOpen] = useState(false);
  const bankName = query.data?.find(bank => bank.code === field.value)?.name;

  function openSheet() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function selectBank(code) {
    field.onChange(code);
    setIsOpen(false);
  }

  return (
    <FieldFrame label={label} error={fieldState.error} focusRef={field.ref}>
      <Touchable aria-label={label} aria-valuetext={bankName} onPress={openSheet}>
        <PickerBox text={bankName} placeholder="Choose your bank" hasError={fieldState.invalid} />
      </Touchable>
      {isOpen && (
        <BottomSheet title="Choose your bank" isScrollable={false} onClose={() => setIsOpen(false)}>
          <BankList query={query} selectedCode={field.value} onSelect={selectBank} />
        </BottomSheet>
      )}
    </FieldFrame>
  );
}

function BankList({ query, selectedCode, onSelect }) {
  const [search, setSearch] = useState('');
  const matches = query.data?.filter(bank => toSearchKey(bank.name).includes(toSearchKey(search)));
  return (
    <PagedList
      query={{ ...query, data: matches }}
      header={<SearchInput placeholder="Search banks" onSearch={setSearch} />}
      empty={{
        icon: 'bank-off-outline',
        tone: 'neutral',
        title: 'No bank found',
        message: 'Check the spelling, or type fewer letters.',
      }}
      keyExtractor={bank => bank.code}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: bank }) => (
        <ChoiceRow
          role="radio"
          title={bank.name}
          isSelected={bank.code === selectedCode}
          onPress={() => onSelect(bank.code)}
        />
      )}
    />
  );
}

/** Lets `GT Bank` match `GTBank`, and `firstbank` match `First Bank`. */
function toSearchKey(text) {
  return text.toLowerCase().replace(/[\s.-]/g, '');
}
