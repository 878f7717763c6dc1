import {
  LIMITS,
  sanitizeText,
  type FieldImportPreview,
  type FieldNaming,
} from '@swathline/domain';
import { useMemo, useState } from 'react';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { searchKnownCustomers } from '../../repositories/customerRepository';
import {
  EqualColumns,
  PickerInput,
  SearchPickerSheet,
  SelectInput,
} from '../ui';

const FILE_NAME_OPTION = { value: 'none', label: 'File name and a number' };
const KNOWN_CUSTOMER_COUNT = 20;

interface ImportColumn {
  name: string;
  example: string;
}

interface NamingProps {
  naming: FieldNaming;
  onChange(changes: Partial<FieldNaming>): void;
}

export function ImportNamingInputs({
  preview,
  naming,
  onChange,
}: NamingProps & { preview: FieldImportPreview }) {
  const columns = useMemo(
    () =>
      preview.columns.map((name, index) => ({
        name,
        example:
          preview.fields.find(field => field.values[index])?.values[index] ??
          '',
      })),
    [preview],
  );
  return (
    <EqualColumns minColumnWidth={240}>
      {columns.length > 0 && (
        <SelectInput
          label="Field names from"
          options={[
            FILE_NAME_OPTION,
            ...columns.map(({ name, example }, index) => ({
              value: String(index),
              label: `${name} (${example.slice(0, 30)})`,
            })),
          ]}
          value={String(naming.nameColumnIndex ?? FILE_NAME_OPTION.value)}
          onChange={value =>
            onChange({
              nameColumnIndex:
                value === FILE_NAME_OPTION.value ? null : Number(value),
            })
          }
        />
      )}
      <CustomerInput columns={columns} naming={naming} onChange={onChange} />
    </EqualColumns>
  );
}

const describeColumn = ({ name }: ImportColumn) => `From the ${name} column`;

function CustomerInput({
  columns,
  naming,
  onChange,
}: NamingProps & { columns: ImportColumn[] }) {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const typedName = sanitizeText(searchText.slice(0, LIMITS.nameLength));
  const { data: customers = [] } = useLocalQuery({
    queryKey: ['importCustomers', typedName],
    topics: ['job', 'field'],
    read: ({ database }) =>
      searchKnownCustomers(database, typedName, KNOWN_CUSTOMER_COUNT),
    keepsPreviousData: true,
  });
  const createNameOption = (customer: string) => ({
    key: `name:${customer}`,
    label: customer || 'No customer',
    changes: { customer, customerColumnIndex: null },
  });
  const options = [
    ...(typedName ? [] : [createNameOption('')]),
    ...customers.map(({ name }) => createNameOption(name)),
    ...columns.flatMap((column, index) =>
      column.name.toLowerCase().includes(typedName.toLowerCase())
        ? {
            key: `column:${index}`,
            label: describeColumn(column),
            detail: column.example,
            changes: { customer: '', customerColumnIndex: index },
          }
        : [],
    ),
  ];
  const selectedColumn = columns[naming.customerColumnIndex ?? -1];
  const isNewName =
    typedName !== '' && !customers.some(({ name }) => name === typedName);
  return (
    <>
      <PickerInput
        label="Customer"
        valueText={
          selectedColumn ? describeColumn(selectedColumn) : naming.customer
        }
        placeholder="No customer"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPickerSheet
          title="Customer"
          searchLabel="Search, or type a new name"
          items={options}
          describeItem={option => option}
          onSearch={setSearchText}
          onSelect={option => onChange(option.changes)}
          createLabel={isNewName ? `Use “${typedName}”` : undefined}
          onCreate={() => onChange(createNameOption(typedName).changes)}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
