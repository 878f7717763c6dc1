import { useState } from 'react';
import { useAllRows } from '../../hooks/useRow';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { describeProduct, filterProducts } from '../products/productTexts';
import { SearchPickerSheet } from '../ui';
import type { JobMix } from './useJobMix';

interface ProductSearchSheetProps {
  jobMix: JobMix;
  onDismiss(): void;
}

export function ProductSearchSheet({
  jobMix,
  onDismiss,
}: ProductSearchSheetProps) {
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState('');
  const unusedProducts = useAllRows('product').data?.filter(
    ({ id }) => !jobMix.lines.some(line => line.productId === id),
  );
  return (
    <SearchPickerSheet
      title="Add product"
      searchLabel="Search products"
      items={unusedProducts && filterProducts(unusedProducts, searchText)}
      describeItem={product => ({
        key: product.id,
        label: product.name,
        detail: describeProduct(product),
      })}
      onSearch={setSearchText}
      onSelect={jobMix.addProduct}
      onDismiss={onDismiss}
      createLabel="New product"
      onCreate={name =>
        navigation.navigate('ProductEditor', { name, returnTo: 'JobEditor' })
      }
    />
  );
}
