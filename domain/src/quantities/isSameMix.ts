import type { Amount } from './amount';
import type { MixAmounts, ProductAmount } from './computeMixAmounts';
import { RATE_UNITS } from './rateUnits';

function isSameProductAmount(a: ProductAmount, b: ProductAmount): boolean {
  const { amountUnit } = RATE_UNITS[a.line.rateUnit];
  const valueA = a.amount[amountUnit];
  const valueB = b.amount[amountUnit];
  return valueA && valueB
    ? valueA.equals(valueB)
    : a.line.rate === b.line.rate && a.line.rateUnit === b.line.rateUnit;
}

const isSameVolume = (a: Amount, b: Amount) =>
  a.gal !== null && b.gal !== null && a.gal.equals(b.gal);

/** Compares two mixes for equal acres by contents; names, order and the choice of rate units are ignored. */
export function isSameMix(a: MixAmounts, b: MixAmounts): boolean {
  return (
    a.products.length === b.products.length &&
    (isSameVolume(a.total, b.total) || isSameVolume(a.water, b.water)) &&
    a.products.every(productA =>
      b.products.some(
        productB =>
          productA.line.productId === productB.line.productId &&
          isSameProductAmount(productA, productB),
      ),
    )
  );
}
