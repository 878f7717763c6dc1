import type Fraction from 'fraction.js';
import { METERS_PER_MILE, METERS_PER_NAUTICAL_MILE } from '../geometry';
import type { AmountUnit, RateUnit } from '../model';
import { getPowerOfTen, toFraction } from './toFraction';

export type Numeric = number | Fraction;
export type DistanceUnit = 'NM' | 'mi';

const MILES_PER_NM = METERS_PER_NAUTICAL_MILE / METERS_PER_MILE;
const SIGNIFICANT_DIGITS = 3;

/**
 * US notation ("1,237.5"), rounded once from the exact value, half away from zero.
 * Trailing zeros beyond `minDecimals` are dropped.
 */
export function formatNumber(
  value: Numeric,
  maxDecimals = 0,
  minDecimals = maxDecimals,
): string {
  if (typeof value === 'number' && !Number.isFinite(value)) {
    return '—';
  }
  const exactValue = toFraction(value);
  const scaled = exactValue.abs().mul(getPowerOfTen(maxDecimals)).round();
  const digits = scaled.n.toString().padStart(maxDecimals + 1, '0');
  const pointIndex = digits.length - maxDecimals;
  const integerPart = digits
    .slice(0, pointIndex)
    .replace(/\B(?=(\d{3})+$)/g, ',');
  const decimalPart = digits
    .slice(pointIndex)
    .replace(/0+$/, '')
    .padEnd(minDecimals, '0');
  const sign = exactValue.lt(0) && scaled.gt(0) ? '-' : '';
  return `${sign}${integerPart}${decimalPart && '.'}${decimalPart}`;
}

/** The decimal count, at least `minDecimals`, at which `value` keeps three significant digits. */
export function getSignificantDecimals(
  value: Numeric,
  minDecimals: number,
): number {
  const magnitude = Math.floor(Math.log10(Math.abs(value.valueOf())));
  return Number.isFinite(magnitude)
    ? Math.max(minDecimals, SIGNIFICANT_DIGITS - 1 - magnitude)
    : minDecimals;
}

/** "412.50 ac" */
export function formatAcres(acres: Numeric): string {
  return `${formatNumber(acres, 2)} ac`;
}

/** "12 fl oz/ac", "0.25% v/v". A rate of up to 6 decimals is shown exactly, a longer one to 3. */
export function formatRate(rate: Numeric, rateUnit: RateUnit): string {
  const exactRate = toFraction(rate);
  const decimals = exactRate.round(6).equals(exactRate)
    ? 6
    : getSignificantDecimals(rate, 3);
  const separator = rateUnit === '% v/v' ? '' : ' ';
  return `${formatNumber(rate, decimals, 0)}${separator}${rateUnit}`;
}

/** The decimal count of a product amount. */
export function getAmountDecimals(amount: Numeric, unit: AmountUnit): number {
  return getSignificantDecimals(amount, unit === 'gal' ? 2 : 1);
}

/** A product amount, with at least three significant digits: "12.89 gal", "0.859 gal", "117.3 lb". */
export function formatAmount(amount: Numeric, unit: AmountUnit): string {
  return `${formatNumber(amount, getAmountDecimals(amount, unit))} ${unit}`;
}

/** A load size, a field total or a water amount: "412.5 gal". */
export function formatTotal(amount: Numeric, unit: AmountUnit): string {
  return `${formatNumber(amount, 1)} ${unit}`;
}

export function formatCapacity(capacity: number, unit: AmountUnit): string {
  return `${formatNumber(capacity, 2, 0)} ${unit}`;
}

/** "4.6 NM", "5.3 mi", "128 NM" */
export function formatDistance(distanceNm: number, unit: DistanceUnit): string {
  const distance = unit === 'NM' ? distanceNm : distanceNm * MILES_PER_NM;
  return `${formatNumber(distance, distance < 99.95 ? 1 : 0)} ${unit}`;
}

/** "1 load", "1,200 loads" */
export function formatCount(
  count: number,
  singular: string,
  plural = `${singular}s`,
): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
