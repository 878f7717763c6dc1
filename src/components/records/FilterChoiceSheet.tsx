import { capitalize } from 'es-toolkit';
import { useState } from 'react';
import type { SqlExecutor } from '../../database/types';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { findAllRows, selectRows } from '../../repositories/entityRepository';
import { listRecordCustomers } from '../../repositories/recordSearchRepository';
import {
  normalizeSearchText,
  splitSearchWords,
} from '../../repositories/searchKeys';
import { SearchPickerSheet } from '../ui';
import type { FilterChoice } from './useRecordList';

export type ChoiceKind = 'customer' | 'applicator' | 'product';

const CHOICE_READERS: Record<
  ChoiceKind,
  (executor: SqlExecutor) => Promise<FilterChoice[]>
> = {
  customer: async executor =>
    (await listRecordCustomers(executor)).map(name => ({ id: name, name })),
  applicator: executor => findAllRows(executor, 'member'),
  // Deleted products stay on their records.
  product: executor =>
    selectRows(executor, 'product', 'ORDER BY deleted, name'),
};

interface FilterChoiceSheetProps {
  kind: ChoiceKind;
  onSelect(choice: FilterChoice): void;
  onDismiss(): void;
}

export function FilterChoiceSheet({
  kind,
  ...handlers
}: FilterChoiceSheetProps) {
  const [words, setWords] = useState<string[]>([]);
  const choices = useLocalQuery({
    queryKey: ['recordFilterChoices', kind],
    topics: [],
    read: ({ database }) => CHOICE_READERS[kind](database),
  }).data;
  return (
    <SearchPickerSheet
      {...handlers}
      title={capitalize(kind)}
      searchLabel={`Search ${kind}s`}
      items={choices?.filter(({ name }) =>
        words.every(word => normalizeSearchText(name).includes(word)),
      )}
      describeItem={({ id, name }) => ({ key: id, label: name })}
      onSearch={searchText => setWords(splitSearchWords(searchText))}
    />
  );
}
