import { useState } from 'react';
import { useController } from 'react-hook-form';

import { useBanks } from '../../api/wallet';
import {
  BottomSheet,
  ChoiceRow,
  Divider,
  PagedList,
  PickerField,
  SearchInput,
} from '../../components';

/** Holds the code of a bank, chosen from a searchable list. */
export function BankField({ name, label }) {
  const controller = useController({ name });
  const { field } = controller;
  const query = useBanks();

  function renderPicker(onClose) {
    function selectBank(code) {
      field.onChange(code);
      onClose();
    }

    return (
      <BottomSheet title="Choose your bank" isScrollable={false} onClose={onClose}>
        <BankList query={query} selectedCode={field.value} onSelect={selectBank} />
      </BottomSheet>
    );
  }

  return (
    <PickerField
      controller={controller}
      label={label}
      text={query.data?.find(bank => bank.code === field.value)?.name}
      placeholder="Choose your bank"
      renderPicker={renderPicker}
    />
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
