import type Fraction from 'fraction.js';
import { formatNumber, formatRate } from '../format';
import type { MixRecipe, Product } from '../model';
import { createAmount, scaleAmount } from './amount';
import { computeMixAmounts } from './computeMixAmounts';
import {
  normalizeRate,
  RATE_UNITS,
  WATER_LB_PER_GAL,
  type Rate,
} from './rateUnits';

const MAX_UNCONFIRMED_RATIO = 2;

type RatedProduct = Pick<Product, 'id' | 'rate' | 'rateUnit' | 'density'>;

export interface ExcessiveRate {
  productId: string;
  /** The job's rate divided by the product's default rate. */
  ratio: number;
  message: string;
}

function getRateRatio(
  rate: Rate,
  product: RatedProduct,
  sprayGalPerAc: Fraction | null,
): Fraction | null {
  const hasSameBasis =
    RATE_UNITS[rate.rateUnit].basis === RATE_UNITS[product.rateUnit].basis;
  const [rateGal, defaultGal] = [rate, product].map(source => {
    const { amountUnit, basis } = RATE_UNITS[source.rateUnit];
    const amount = createAmount(
      normalizeRate(source),
      amountUnit,
      product.density ?? WATER_LB_PER_GAL,
    );
    return (
      hasSameBasis || basis === 'acre'
        ? amount
        : scaleAmount(amount, sprayGalPerAc)
    ).gal;
  });
  return rateGal && defaultGal?.gt(0) ? rateGal.div(defaultGal) : null;
}

/**
 * The lines whose rate is above twice the product's default, across units.
 * For this check alone a missing density counts as water's, so gal typed for oz is still caught.
 */
export function findExcessiveRates(
  recipe: MixRecipe,
  products: readonly RatedProduct[],
): ExcessiveRate[] {
  const { total } = computeMixAmounts({
    ...recipe,
    lines: recipe.lines.map(line => ({
      ...line,
      density: line.density ?? WATER_LB_PER_GAL.valueOf(),
    })),
  });
  return recipe.lines.flatMap(line => {
    const product = products.find(({ id }) => id === line.productId);
    const ratio = product && getRateRatio(line, product, total.gal);
    if (!product || !ratio?.gt(MAX_UNCONFIRMED_RATIO)) {
      return [];
    }
    const rateText = formatRate(line.rate, line.rateUnit);
    const defaultRateText = formatRate(product.rate, product.rateUnit);
    return {
      productId: product.id,
      ratio: ratio.valueOf(),
      message: `${line.name} at ${rateText} is ${formatNumber(ratio, 1, 0)} times its usual ${defaultRateText}.`,
    };
  });
}
