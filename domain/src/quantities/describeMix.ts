import { formatAmount, formatRate, formatTotal } from '../format';
import type { AmountUnit, MixRecipe } from '../model';
import type { Amount } from './amount';
import {
  computeMixAmounts,
  isDryMix,
  type ProductAmount,
} from './computeMixAmounts';
import { formatMeasure } from './formatMeasure';

/** Shown wherever a description holds null. */
export const MISSING_DENSITY_LABEL = 'set density';

/** An amount in both units, the leading one first. A known value always precedes a null. */
export type AmountTexts = [leading: string | null, other: string | null];

export interface ProductAmountDescription {
  productId: string;
  name: string;
  /** "12 fl oz/ac" */
  rateText: string;
  /** "12 gal 114 fl oz"; liquids by volume and dry products by weight, where that is known. */
  measureText: string | null;
  /** ["12.89 gal", "117.3 lb"] */
  amountTexts: AmountTexts;
}

function orderUnits(
  amount: Amount,
  preferredUnit: AmountUnit,
): [AmountUnit, AmountUnit] {
  const otherUnit = preferredUnit === 'gal' ? 'lb' : 'gal';
  return amount[preferredUnit]
    ? [preferredUnit, otherUnit]
    : [otherUnit, preferredUnit];
}

function describeAmount(
  amount: Amount,
  leadingUnit: AmountUnit,
  formatValue: typeof formatAmount,
): AmountTexts {
  const [leadingText = null, otherText = null] = orderUnits(
    amount,
    leadingUnit,
  ).map(unit => amount[unit] && formatValue(amount[unit], unit));
  return [leadingText, otherText];
}

/** For water and finished spray: ["412.5 gal", "3,440.3 lb"]. */
export function describeTotal(
  amount: Amount,
  leadingUnit: AmountUnit,
): AmountTexts {
  return describeAmount(amount, leadingUnit, formatTotal);
}

export function describeProductAmount(
  { line, amount }: ProductAmount,
  leadingUnit: AmountUnit,
): ProductAmountDescription {
  const [measureText] = describeAmount(
    amount,
    line.form === 'dry' ? 'lb' : 'gal',
    formatMeasure,
  );
  return {
    productId: line.productId,
    name: line.name,
    rateText: formatRate(line.rate, line.rateUnit),
    measureText,
    amountTexts: describeAmount(amount, leadingUnit, formatAmount),
  };
}

/** The water rate ("2.875 gal/ac") and the finished rate ("3 gal/ac"; "150 lb/ac" for a dry mix). */
export function describeMixRates(recipe: MixRecipe): {
  waterRateText: string | null;
  totalRateText: string | null;
} {
  const { water, total } = computeMixAmounts(recipe);
  const totalUnit = isDryMix(recipe) ? 'lb' : 'gal';
  const totalRate = total[totalUnit];
  return {
    waterRateText: water.gal && formatRate(water.gal, 'gal/ac'),
    totalRateText: totalRate && formatRate(totalRate, `${totalUnit}/ac`),
  };
}

/** "Azoxy 2SC + 2", or "Water only". */
export function formatProductSummary(
  products: readonly { name: string }[],
): string {
  const [firstProduct] = products;
  if (!firstProduct) {
    return 'Water only';
  }
  return products.length > 1
    ? `${firstProduct.name} + ${products.length - 1}`
    : firstProduct.name;
}
