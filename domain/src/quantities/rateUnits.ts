import Fraction from 'fraction.js';
import { toFraction } from '../format';
import type { AmountUnit, MixLine, RateUnit } from '../model';

export type Rate = Pick<MixLine, 'rate' | 'rateUnit'>;

interface RateUnitDefinition {
  amountUnit: AmountUnit;
  /** Whether the rate applies to each acre or to each gallon of finished spray. */
  basis: 'acre' | 'sprayGal';
  /** rate / divisor is the count of `amountUnit` per unit of `basis`. */
  divisor: number;
}

export const FL_OZ_PER_GAL = 128;
export const OZ_PER_LB = 16;
export const WATER_LB_PER_GAL = new Fraction(834, 100);

export const RATE_UNITS: Record<RateUnit, RateUnitDefinition> = {
  'gal/ac': { amountUnit: 'gal', basis: 'acre', divisor: 1 },
  'qt/ac': { amountUnit: 'gal', basis: 'acre', divisor: 4 },
  'pt/ac': { amountUnit: 'gal', basis: 'acre', divisor: 8 },
  'fl oz/ac': { amountUnit: 'gal', basis: 'acre', divisor: FL_OZ_PER_GAL },
  'lb/ac': { amountUnit: 'lb', basis: 'acre', divisor: 1 },
  'oz/ac': { amountUnit: 'lb', basis: 'acre', divisor: OZ_PER_LB },
  'qt/100 gal': { amountUnit: 'gal', basis: 'sprayGal', divisor: 400 },
  'lb/100 gal': { amountUnit: 'lb', basis: 'sprayGal', divisor: 100 },
  '% v/v': { amountUnit: 'gal', basis: 'sprayGal', divisor: 100 },
};

/** The rate in gal or lb per unit of its basis. */
export function normalizeRate({ rate, rateUnit }: Rate): Fraction {
  return toFraction(rate).div(RATE_UNITS[rateUnit].divisor);
}
