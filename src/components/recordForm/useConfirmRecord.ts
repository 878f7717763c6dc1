import {
  findExcessiveRates,
  formatAcres,
  type RecordFormOutput,
  type RecordFormValues,
  type RecordPrefill,
} from '@swathline/domain';
import { useActionSheet, useConfirm } from '../ui';

/** Acres outside these shares of the remaining acres are more than a buffer or an overlap. */
const MIN_COMPLETE_SHARE = 0.9;
const MAX_COMPLETE_SHARE = 1.25;

type Content = RecordFormOutput['content'];

/** Compares each corrected rate with the one that the form offered. */
function listRateWarnings(
  { products, recipe }: RecordPrefill,
  { productCorrections }: RecordFormValues,
  { productTotals }: Content,
): string[] {
  const offeredProducts = [
    ...products,
    ...Object.values(productCorrections).flatMap(
      correction => correction.addedProduct ?? [],
    ),
  ].filter(({ productId }) => productCorrections[productId]?.rate);
  return findExcessiveRates(
    {
      ...recipe,
      lines: productTotals.map(total => ({
        ...total,
        form: 'liquid',
        density: null,
      })),
    },
    offeredProducts.map(product => ({
      ...product,
      id: product.productId,
      density: null,
    })),
  ).map(({ message }) => message);
}

/** The returned function asks about unlikely quantities, and resolves with the content to save, or null. */
export function useConfirmRecord(prefill: RecordPrefill) {
  const confirm = useConfirm();
  const showActionSheet = useActionSheet();
  const remainingAcres = prefill.acresApplied;

  return async (
    values: RecordFormValues,
    content: Content,
  ): Promise<Content | null> => {
    const acresText = `You entered ${formatAcres(content.acresApplied)} of the ${formatAcres(remainingAcres)} left on this field.`;
    const warnings = listRateWarnings(prefill, values, content);
    if (content.acresApplied > remainingAcres * MAX_COMPLETE_SHARE) {
      warnings.push(acresText);
    }
    const isConfirmed =
      warnings.length === 0 ||
      (await confirm({
        title: 'Is that right?',
        message: warnings.join('\n'),
        confirmLabel: 'Save as entered',
        cancelLabel: 'Go back',
      }));
    if (!isConfirmed) {
      return null;
    }
    if (
      content.isPartial ||
      content.acresApplied >= remainingAcres * MIN_COMPLETE_SHARE
    ) {
      return content;
    }
    const isPartial = await showActionSheet({
      title: 'Is the field finished?',
      subtitle: acresText,
      actions: [
        {
          value: true,
          icon: 'circle-half-full',
          label: 'No, leave it open',
          detail: 'The next record starts from the rest.',
        },
        { value: false, icon: 'check-circle', label: 'Yes, complete it' },
      ],
    });
    return isPartial === null ? null : { ...content, isPartial };
  };
}
