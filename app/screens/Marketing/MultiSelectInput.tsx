import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  CheckIndicator,
  ListRow,
  MessageView,
  NoResultsView,
  PagedList,
  PickerInput,
  SearchBox,
} from '@/components';
import { normalizeSearchText } from '@/utils/text';

const MAX_NAMED_COUNT = 3;
const MIN_SEARCHABLE_COUNT = 8;

export function toggleId(ids: readonly string[], id: string): string[] {
  return ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id];
}

interface MultiSelectInputProps {
  label: string;
  placeholder?: string;
  error?: string;
  emptyMessage: string;
  options: readonly { id: string; name: string }[];
  selectedIds: readonly string[];
  onChange: (ids: string[]) => void;
}

export function MultiSelectInput({
  options,
  selectedIds,
  onChange,
  emptyMessage,
  ...inputProps
}: MultiSelectInputProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const names = options.filter(({ id }) => selectedIds.includes(id)).map(({ name }) => name);
  const canListNames = names.length === selectedIds.length && names.length <= MAX_NAMED_COUNT;
  const searchText = normalizeSearchText(search);
  const matches =
    searchText === '' ? options : options.filter(({ name }) => normalizeSearchText(name).includes(searchText));
  const close = () => setIsOpen(false);
  return (
    <>
      <PickerInput
        valueLabel={canListNames ? names.join(' / ') : t('marketing.selectedCount', { count: selectedIds.length })}
        onPress={() => setIsOpen(true)}
        {...inputProps}
      />
      <BottomSheet
        isVisible={isOpen}
        hasList
        title={inputProps.label}
        onClose={close}
        footer={<Button label={t('common.done')} onPress={close} />}
      >
        {options.length >= MIN_SEARCHABLE_COUNT && (
          <SearchBox value={search} onChangeText={setSearch} placeholder={t('common.search')} />
        )}
        <PagedList
          list={{ items: matches }}
          keyExtractor={({ id }) => id}
          renderItem={({ item: { id, name } }) => (
            <ListRow
              role="checkbox"
              aria-checked={selectedIds.includes(id)}
              title={name}
              trailing={<CheckIndicator isChecked={selectedIds.includes(id)} />}
              onPress={() => onChange(toggleId(selectedIds, id))}
            />
          )}
          emptyView={
            options.length > 0 ? <NoResultsView /> : <MessageView icon="package-variant" title={emptyMessage} />
          }
        />
      </BottomSheet>
    </>
  );
}
