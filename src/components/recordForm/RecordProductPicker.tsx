import { formatRate, type Product } from '@swathline/domain';
import { deburr } from 'es-toolkit';
import { useState } from 'react';
import { useAllRows } from '../../hooks/useRow';
import { SearchPickerSheet } from '../ui';

interface RecordProductPickerProps {
  excludedIds: readonly string[];
  onSelect(product: Product): void;
  onDismiss(): void;
}

const normalizeText = (text: string) => deburr(text).trim().toLowerCase();

export function RecordProductPicker({
  excludedIds,
  ...handlers
}: RecordProductPickerProps) {
  const [searchText, setSearchText] = useState('');
  const products = useAllRows('product').data?.filter(
    ({ id, name }) =>
      !excludedIds.includes(id) &&
      normalizeText(name).includes(normalizeText(searchText)),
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
