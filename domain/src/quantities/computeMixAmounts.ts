import { once } from 'es-toolkit';
import Fraction from 'fraction.js';
import { toFraction, type Numeric } from '../format';
import type { MixRecipe, MixRecipeLine } from '../model';
import {
  createAmount,
  scaleAmount,
  sumAmounts,
  sumFractions,
  ZERO,
  type Amount,
} from './amount';
import { normalizeRate, RATE_UNITS, WATER_LB_PER_GAL } from './rateUnits';

export interface ProductAmount {
  line: MixRecipeLine;
  amount: Amount;
}

/** The exact contents of a mix for `acres`. */
export interface MixAmounts {
  acres: Fraction;
  /** In the dispatcher's order. */
  products: ProductAmount[];
  water: Amount;
  /** Water and products: the finished spray. */
  total: Amount;
  /** The products alone exceed the finished spray; every value that depends on the water is then null. */
  exceedsTotal: boolean;
}

const ONE = new Fraction(1);

const isPerAcre = ({ line }: ProductAmount) =>
  RATE_UNITS[line.rateUnit].basis === 'acre';

const sumKnownGal = (rates: ProductAmount[]) =>
  sumFractions(rates.map(({ amount }) => amount.gal ?? ZERO));

/** Solves sprayGal = waterGal + perAcreGal + sprayShare × sprayGal for one acre. */
function solveVolumes(recipe: MixRecipe, rates: ProductAmount[]) {
  const carrierGal = toFraction(recipe.carrierGalPerAc);
  const perAcreGal = sumKnownGal(rates.filter(isPerAcre));
  const sprayShare = sumKnownGal(rates.filter(rate => !isPerAcre(rate)));
  const hasAllVolumes = rates.every(({ amount }) => amount.gal !== null);
  if (recipe.carrierBasis === 'water') {
    const exceedsTotal = sprayShare.gte(ONE);
    return {
      waterGal: carrierGal,
      sprayGal:
        hasAllVolumes && !exceedsTotal
          ? carrierGal.add(perAcreGal).div(ONE.sub(sprayShare))
          : null,
      exceedsTotal,
    };
  }
  const waterGal = carrierGal.mul(ONE.sub(sprayShare)).sub(perAcreGal);
  // A product of unknown volume still needs more than zero.
  const exceedsTotal = hasAllVolumes ? waterGal.lt(ZERO) : waterGal.lte(ZERO);
  return {
    waterGal: hasAllVolumes && !exceedsTotal ? waterGal : null,
    sprayGal: carrierGal,
    exceedsTotal,
  };
}

/** `perAcre` is the result of `computeMixAmounts` for one acre. */
export function scaleMixAmounts(
  perAcre: MixAmounts,
  acres: Fraction,
): MixAmounts {
  const getProducts = once(() =>
    perAcre.products.map(({ line, amount }) => ({
      line,
      amount: scaleAmount(amount, acres),
    })),
  );
  return {
    acres,
    // Lazy, because a plan of 200 fields shows the products of only a few.
    get products() {
      return getProducts();
    },
    water: scaleAmount(perAcre.water, acres),
    total: scaleAmount(perAcre.total, acres),
    exceedsTotal: perAcre.exceedsTotal,
  };
}

/** Without `acres`, the per-acre amounts. */
export function computeMixAmounts(
  recipe: MixRecipe,
  acres?: Numeric,
): MixAmounts {
  const rates = recipe.lines.map(line => ({
    line,
    amount: createAmount(
      normalizeRate(line),
      RATE_UNITS[line.rateUnit].amountUnit,
      line.density,
    ),
  }));
  const { waterGal, sprayGal, exceedsTotal } = solveVolumes(recipe, rates);
  const products = rates.map(rate =>
    isPerAcre(rate)
      ? rate
      : { ...rate, amount: scaleAmount(rate.amount, sprayGal) },
  );
  const water = createAmount(waterGal, 'gal', WATER_LB_PER_GAL);
  const { lb } = sumAmounts([water, ...products.map(({ amount }) => amount)]);
  const perAcre = {
    acres: ONE,
    products,
    water,
    total: { gal: sprayGal, lb },
    exceedsTotal,
  };
  return acres === undefined
    ? perAcre
    : scaleMixAmounts(perAcre, toFraction(acres));
}

/** True for a spread of dry products without water. */
export function isDryMix({ carrierGalPerAc, lines }: MixRecipe): boolean {
  return carrierGalPerAc === 0 && lines.every(line => line.form === 'dry');
}
