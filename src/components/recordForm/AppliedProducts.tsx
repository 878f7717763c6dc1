import {
  computeAppliedMix,
  createRecordProduct,
  createTypedNumberSchema,
  LIMITS,
  parseProductCorrections,
  positiveQuantitySchema,
  type Product,
  type ProductCorrection,
  type ProductTotal,
  type RecordPrefill,
} from '@swathline/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { useLocale } from '../../hooks/useLocale';
import { SectionRow, useToast } from '../ui';
import { AppliedProductRow } from './AppliedProductRow';
import { ProductCorrectionInputs } from './ProductCorrectionInputs';
import { RecordProductPicker } from './RecordProductPicker';
import type { RecordForm } from './useRecordForm';

interface AppliedProductsProps {
  form: RecordForm;
  prefill: RecordPrefill;
}

export function AppliedProducts({ form, prefill }: AppliedProductsProps) {
  const { control } = form;
  const locale = useLocale();
  const showToast = useToast();
  const [expandedProductId, setExpandedProductId] = useState<string>();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { field } = useController({ control, name: 'productCorrections' });
  const acres = createTypedNumberSchema(
    positiveQuantitySchema,
    locale,
  ).safeParse(useWatch({ control, name: 'acresApplied' })).data;
  const { edits, errors } = parseProductCorrections(
    field.value,
    prefill.products,
    locale,
  );
  const { productTotals } = computeAppliedMix(prefill, acres ?? 0, edits);

  function correctProduct(productId: string, changes: ProductCorrection) {
    const corrections = form.getValues('productCorrections');
    field.onChange({
      ...corrections,
      [productId]: { ...corrections[productId], ...changes },
    });
  }

  function addProduct(product: Product) {
    const wasRemoved = field.value[product.id]?.isRemoved;
    correctProduct(
      product.id,
      wasRemoved
        ? { isRemoved: false }
        : { addedProduct: createRecordProduct(product) },
    );
    setExpandedProductId(product.id);
  }

  function removeProduct({ productId, name }: ProductTotal) {
    correctProduct(productId, { isRemoved: true });
    showToast({
      message: `${name} removed.`,
      actionLabel: 'Undo',
      onAction: () => correctProduct(productId, { isRemoved: false }),
    });
  }

  return (
    <View>
      {productTotals.map(total => {
        const { productId } = total;
        const isExpanded = productId === expandedProductId;
        return (
          <AppliedProductRow
            key={productId}
            total={total}
            isAmountTyped={edits[productId]?.total !== undefined}
            onPress={() =>
              setExpandedProductId(isExpanded ? undefined : productId)
            }
          >
            {(isExpanded || productId in errors) && (
              <ProductCorrectionInputs
                total={total}
                correction={field.value[productId] ?? {}}
                errors={errors[productId] ?? {}}
                onChange={changes => {
                  setExpandedProductId(productId);
                  correctProduct(productId, changes);
                }}
                onRemove={() => removeProduct(total)}
              />
            )}
          </AppliedProductRow>
        );
      })}
      {productTotals.length < LIMITS.recordProducts && (
        <SectionRow
          icon="plus"
          label="Add a product"
          labelColor="primary"
          hasChevron={false}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && (
        <RecordProductPicker
          excludedIds={productTotals.map(total => total.productId)}
          onSelect={addProduct}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}
