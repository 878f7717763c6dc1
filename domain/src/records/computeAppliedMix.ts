import { uniqBy } from 'es-toolkit';
import Fraction from 'fraction.js';
import { z } from 'zod';
import { getAmountDecimals, toFraction } from '../format';
import {
  productTotalSchema,
  type MixRecipe,
  type ProductTotal,
  type RecordContent,
} from '../model';
import {
  computeMixAmounts,
  getMinFraction,
  isDryMix,
  normalizeRate,
  RATE_UNITS,
  sumAmounts,
  type MixAmounts,
  type Rate,
} from '../quantities';
import { recordProductSchema, type RecordPrefill } from './createRecordPrefill';

/** The pilot's corrections of the pre-filled products, by product id. */
export const productEditsSchema = z.record(
  z.string(),
  z
    .object({
      /** A product that the pilot added; see `createRecordProduct`. */
      addedProduct: recordProductSchema,
      isRemoved: z.boolean(),
      /** A corrected rate. The amount follows it and the acres. */
      rate: productTotalSchema.pick({ rate: true, rateUnit: true }),
      /** A typed-over amount. It no longer follows the acres. */
      total: productTotalSchema.pick({ amount: true, unit: true }),
    })
    .partial(),
);
export type ProductEdits = z.infer<typeof productEditsSchema>;

export type AppliedMix = Pick<RecordContent, 'productTotals' | 'sprayGalPerAc'>;

/** The record's size in each rate basis. */
interface RateBases {
  acre: Fraction;
  sprayGal: Fraction | null;
}

type RatedAmount = Rate & { amount: Fraction | null };

/** Draws `acres` from the marked loads in order, then from the job's mix. */
function allocateAcres(
  { markedMixes, recipe }: RecordPrefill,
  acres: Fraction,
) {
  const portions: { recipe: MixRecipe; acres: Fraction }[] = [];
  let unallocatedAcres = acres;
  for (const mix of markedMixes) {
    const portionAcres = getMinFraction(
      new Fraction(mix.acres),
      unallocatedAcres,
    );
    portions.push({ recipe: mix.recipe, acres: portionAcres });
    unallocatedAcres = unallocatedAcres.sub(portionAcres);
    if (unallocatedAcres.equals(0)) {
      return portions;
    }
  }
  return [...portions, { recipe, acres: unallocatedAcres }];
}

function applyRate({ rate, rateUnit }: Rate, bases: RateBases): RatedAmount {
  const basisSize = bases[RATE_UNITS[rateUnit].basis];
  return {
    rate,
    rateUnit,
    amount: basisSize && normalizeRate({ rate, rateUnit }).mul(basisSize),
  };
}

/** Where the mixes hold the product at different rates, the rate is the average over the record. */
function sumProduct(
  productId: string,
  mixes: MixAmounts[],
  bases: RateBases,
): RatedAmount | undefined {
  const uses = mixes.flatMap(mix =>
    mix.products.filter(({ line }) => line.productId === productId),
  );
  if (!uses[0]) {
    return undefined;
  }
  const { rate, rateUnit } = uses[0].line;
  const { amountUnit, basis, divisor } = RATE_UNITS[rateUnit];
  const amount = sumAmounts(uses.map(use => use.amount))[amountUnit];
  const basisSize = bases[basis];
  return {
    rate:
      amount?.gt(0) && basisSize
        ? amount.mul(divisor).div(basisSize).valueOf()
        : rate,
    rateUnit,
    amount,
  };
}

function roundTotal({ rate, rateUnit, amount }: RatedAmount) {
  const unit = RATE_UNITS[rateUnit].amountUnit;
  return {
    rate,
    rateUnit,
    unit,
    amount: amount && amount.round(getAmountDecimals(amount, unit)).valueOf(),
  };
}

/** The record's products for `acresApplied`. Every amount that `edits` has not typed over follows the acres. */
export function computeAppliedMix(
  prefill: RecordPrefill,
  acresApplied: number,
  edits: ProductEdits = {},
): AppliedMix {
  const acres = toFraction(acresApplied);
  const portions = allocateAcres(prefill, acres);
  const mixes = portions.map(portion =>
    computeMixAmounts(portion.recipe, portion.acres),
  );
  const bases = {
    acre: acres,
    sprayGal: sumAmounts(mixes.map(mix => mix.total)).gal,
  };
  const products = uniqBy(
    [
      ...prefill.products,
      ...Object.values(edits).flatMap(edit => edit.addedProduct ?? []),
    ],
    product => product.productId,
  );
  const productTotals = products.flatMap((product): ProductTotal[] => {
    const {
      addedProduct,
      isRemoved,
      rate = addedProduct,
      total,
    } = edits[product.productId] ?? {};
    const ratedAmount = rate
      ? applyRate(rate, bases)
      : sumProduct(product.productId, mixes, bases);
    return ratedAmount && !isRemoved
      ? [{ ...product, ...roundTotal(ratedAmount), ...total }]
      : [];
  });
  const isDry = portions.every(portion => isDryMix(portion.recipe));
  return {
    productTotals,
    sprayGalPerAc:
      bases.sprayGal && acres.gt(0) && !isDry
        ? bases.sprayGal.div(acres).valueOf()
        : null,
  };
}
