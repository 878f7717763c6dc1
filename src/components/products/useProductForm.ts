import {
  createTypedNumberSchema,
  formatTypedNumber,
  productInputSchema,
  type Product,
} from '@swathline/domain';
import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useLocale } from '../../hooks/useLocale';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useUseCase } from '../../hooks/useUseCase';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { deleteProduct } from '../../usecases/deleteProduct';
import { restoreRows } from '../../usecases/restoreRows';
import { saveProduct } from '../../usecases/saveProduct';
import { useLostEditsSheet } from '../sync/LostEditsSheet';
import { useToast } from '../ui';

export interface ProductFormOptions {
  /** Absent for a new product. Read once. */
  product?: Product;
  /** Pre-fills a new product. */
  name?: string;
  returnTo?: 'JobEditor';
}

function createProductFormSchema(locale: string) {
  const { shape } = productInputSchema;
  return productInputSchema.extend({
    rate: createTypedNumberSchema(shape.rate, locale),
    density: createTypedNumberSchema(shape.density, locale),
    reiHours: createTypedNumberSchema(shape.reiHours, locale),
  });
}

export function useProductForm({
  product,
  name = '',
  returnTo,
}: ProductFormOptions) {
  const navigation = useAppNavigation();
  const locale = useLocale();
  const showToast = useToast();
  const showLostEdits = useLostEditsSheet();
  const [openedProduct] = useState(product);
  const [productId] = useState(() => product?.id ?? createUuid());
  const form = useSchemaForm(createProductFormSchema(locale), {
    name: product?.name ?? name,
    form: product?.form ?? 'liquid',
    rate: formatTypedNumber(product?.rate ?? null, locale),
    rateUnit: product?.rateUnit ?? 'gal/ac',
    density: formatTypedNumber(product?.density ?? null, locale),
    epaRegistrationNo: product?.epaRegistrationNo ?? '',
    isRestrictedUse: product?.isRestrictedUse ?? false,
    reiHours: formatTypedNumber(product?.reiHours ?? null, locale),
  });
  const { draftStatus, closeDraft } = useFormDraft(
    form,
    `product:${product?.id ?? 'new'}`,
  );
  const save = useUseCase(saveProduct);
  const remove = useUseCase(deleteProduct);
  const restore = useUseCase(restoreRows);

  const submitProduct = form.handleSubmit(async values => {
    const outcome = await save.run({ productId, openedProduct, values });
    if (!outcome.isSuccess) {
      return;
    }
    await closeDraft();
    if (returnTo && !openedProduct) {
      navigation.popTo(
        returnTo,
        { createdProductId: productId },
        { merge: true },
      );
    } else {
      navigation.goBack();
    }
    if (outcome.result.conflictIds.length > 0) {
      showLostEdits(outcome.result.conflictIds);
    }
  });

  async function removeProduct() {
    if ((await remove.run(productId)).isSuccess) {
      await closeDraft();
      navigation.goBack();
      showToast({
        message: `Deleted ${openedProduct?.name}.`,
        actionLabel: 'Undo',
        onAction: () => restore.run('product', [productId]),
      });
    }
  }

  return { form, draftStatus, submitProduct, removeProduct };
}
