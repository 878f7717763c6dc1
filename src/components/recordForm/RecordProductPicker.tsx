import { formatRate, type Product } from '@swathline/domain';
import { useState } from 'react';
import { useAllRows } from '../../hooks/useRow';
import { normalizeSearchText } from '../../repositories/searchKeys';
import { SearchPickerSheet } from '../ui';

interface RecordProductPickerProps {
  excludedIds: readonly string[];
  onSelect(product: Product): void;
  onDismiss(): void;
}

export function RecordProductPicker({
  excludedIds,
  ...handlers
}: RecordProductPickerProps) {
  const [searchText, setSearchText] = useState('');
  const products = useAllRows('product').data?.filter(
    ({ id, name }) =>
      !excludedIds.includes(id) &&
      normalizeSearchText(name).includes(
        normalizeSearchText(searchText.trim()),
      ),
  );
  return (
    <SearchPickerSheet
      {...handlers}
      title="Add a product"
      searchLabel="Search products"
      items={products}
      describeItem={({ id, name, rate, rateUnit }) => ({
        key: id,
        label: name,
        detail: formatRate(rate, rateUnit),
      })}
      onSearch={setSearchText}
    />
  );
}
