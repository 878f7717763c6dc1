import { createTypedNumberSchema } from '../format';
import { positiveQuantitySchema, quantitySchema } from '../model';
import { RATE_UNITS } from '../quantities';
import type { ProductEdits } from './computeAppliedMix';
import type { RecordProduct } from './createRecordPrefill';
import type { RecordFormValues } from './recordFormValues';

export interface ProductCorrectionErrors {
  rate?: string;
  amount?: string;
}

/** Text that does not parse is left out of `edits` and reported in `errors`, by product id. */
export function parseProductCorrections(
  corrections: RecordFormValues['productCorrections'],
  products: readonly RecordProduct[],
  locale: string,
) {
  const rateSchema = createTypedNumberSchema(positiveQuantitySchema, locale);
  const amountSchema = createTypedNumberSchema(
    quantitySchema.positive('Enter more than 0.'),
    locale,
  );
  const edits: ProductEdits = {};
  const errors: Record<string, ProductCorrectionErrors> = {};

  for (const [productId, correction] of Object.entries(corrections)) {
    const { addedProduct, isRemoved, rate, amountText } = correction;
    const product =
      addedProduct ?? products.find(other => other.productId === productId);
    if (!product) {
      continue;
    }
    const rateUnit = rate?.unit ?? product.rateUnit;
    const parsedRate = rate && rateSchema.safeParse(rate.text);
    const parsedAmount =
      amountText === undefined ? undefined : amountSchema.safeParse(amountText);
    edits[productId] = {
      addedProduct,
      isRemoved,
      rate: parsedRate?.success
        ? { rate: parsedRate.data, rateUnit }
        : undefined,
      total: parsedAmount?.success
        ? { amount: parsedAmount.data, unit: RATE_UNITS[rateUnit].amountUnit }
        : undefined,
    };
    if (!isRemoved && (parsedRate?.error || parsedAmount?.error)) {
      errors[productId] = {
        rate: parsedRate?.error?.issues[0]?.message,
        amount: parsedAmount?.error?.issues[0]?.message,
      };
    }
  }
  return { edits, errors };
}
