import {
  findCustomerColumn,
  findNameColumn,
  nameImportedFields,
  type FieldImportPreview,
  type FieldNaming,
} from '@swathline/domain';
import { useMemo, useState } from 'react';

export type ImportChoices = ReturnType<typeof useImportChoices>;
export type ImportRow = ImportChoices['rows'][number];

/** The naming and the selection of a preview. Every field that the operation lacks starts selected. */
export function useImportChoices({
  columns,
  fields,
  fileName,
}: FieldImportPreview) {
  const [initialNaming] = useState<FieldNaming>(() => ({
    nameColumnIndex: findNameColumn(columns),
    customerColumnIndex: findCustomerColumn(columns),
    customer: '',
  }));
  const [naming, setNaming] = useState(initialNaming);
  const [excludedIndexes, setExcludedIndexes] = useState<ReadonlySet<number>>(
    new Set(),
  );

  const rows = useMemo(
    () =>
      nameImportedFields(fields, fileName, naming).map(choice => ({
        ...fields[choice.index]!,
        ...choice,
      })),
    [fields, fileName, naming],
  );
  const selectedRows = useMemo<ReadonlySet<(typeof rows)[number]>>(
    () =>
      new Set(
        rows.filter(
          row => row.existingName === null && !excludedIndexes.has(row.index),
        ),
      ),
    [rows, excludedIndexes],
  );

  function setRowsSelected(
    changedRows: readonly { index: number }[],
    isSelected: boolean,
  ) {
    setExcludedIndexes(previousIndexes => {
      const indexes = new Set(previousIndexes);
      changedRows.forEach(({ index }) =>
        isSelected ? indexes.delete(index) : indexes.add(index),
      );
      return indexes;
    });
  }

  return {
    naming,
    updateNaming: (changes: Partial<FieldNaming>) =>
      setNaming(previous => ({ ...previous, ...changes })),
    rows,
    selectedRows,
    setRowsSelected,
    hasChanges: naming !== initialNaming || excludedIndexes.size > 0,
  };
}
