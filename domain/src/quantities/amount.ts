import Fraction from 'fraction.js';
import { toFraction } from '../format';
import type { AmountUnit } from '../model';

/** One exact quantity in both units. A unit is null when a missing density leaves it unknown. */
export type Amount = Record<AmountUnit, Fraction | null>;

export const ZERO = new Fraction(0);

export const getMinFraction = (a: Fraction, b: Fraction) => (a.lte(b) ? a : b);
export const getMaxFraction = (a: Fraction, b: Fraction) => (a.gte(b) ? a : b);

/** `minuend` less `subtrahend`, clamped at zero. */
export function subtractClamped(
  minuend: Fraction,
  subtrahend: Fraction,
): Fraction {
  return getMaxFraction(minuend.sub(subtrahend), ZERO);
}

export function sumFractions(values: readonly (number | Fraction)[]): Fraction {
  return values.reduce<Fraction>(
    (sum, value) => sum.add(toFraction(value)),
    ZERO,
  );
}

/** null when any value is null. */
function sumNullableFractions(
  values: readonly (Fraction | null)[],
): Fraction | null {
  return values.every(value => value !== null) ? sumFractions(values) : null;
}

export function createAmount(
  value: Fraction | null,
  unit: AmountUnit,
  lbPerGal: number | Fraction | null,
): Amount {
  const density = lbPerGal === null ? null : toFraction(lbPerGal);
  return unit === 'gal'
    ? { gal: value, lb: value && density && value.mul(density) }
    : { gal: value && density && value.div(density), lb: value };
}

export function scaleAmount(
  { gal, lb }: Amount,
  factor: Fraction | null,
): Amount {
  return {
    gal: gal && factor && gal.mul(factor),
    lb: lb && factor && lb.mul(factor),
  };
}

export function sumAmounts(amounts: readonly Amount[]): Amount {
  return {
    gal: sumNullableFractions(amounts.map(amount => amount.gal)),
    lb: sumNullableFractions(amounts.map(amount => amount.lb)),
  };
}
