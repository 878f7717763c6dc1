import { formatTypedNumber, type Product } from '@swathline/domain';
import { useFieldArray } from 'react-hook-form';
import { useLocale } from '../../hooks/useLocale';
import { useRows } from '../../hooks/useRow';
import type { JobForm } from './jobFormSchema';

export function useJobMix({ control, getValues }: JobForm) {
  const locale = useLocale();
  const {
    fields: lines,
    append,
    move,
    remove,
  } = useFieldArray({ control, name: 'mix' });
  const products = useRows(
    'product',
    lines.map(line => line.productId),
  );

  function addProduct({ id, rate, rateUnit }: Product) {
    if (!getValues('mix').some(line => line.productId === id)) {
      append(
        { productId: id, rate: formatTypedNumber(rate, locale), rateUnit },
        { shouldFocus: false },
      );
    }
  }

  return { lines, products, addProduct, moveLine: move, removeLine: remove };
}

export type JobMix = ReturnType<typeof useJobMix>;
