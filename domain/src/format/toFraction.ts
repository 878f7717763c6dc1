import Fraction from 'fraction.js';

/** The greatest denominator of a typed fraction. */
export const MAX_TYPED_DENOMINATOR = 128;
const EXACT_DOUBLE_DIGITS = 15;

export const getPowerOfTen = (exponent: number): bigint =>
  BigInt(`1${'0'.repeat(exponent)}`);

/**
 * The exact value that was typed to produce `value`: 11/5 for 2.2, and 5/6 for 0.8333333333333334.
 * `new Fraction(value)` approximates instead, in up to 10^7 iterations.
 */
export function toFraction(value: number | Fraction): Fraction {
  if (typeof value !== 'number') {
    return value;
  }
  const [mantissa = '', exponent = ''] = value.toExponential().split('e');
  const [integerDigits = '', decimalDigits = ''] = mantissa.split('.');
  if (decimalDigits.length >= EXACT_DOUBLE_DIGITS - 2) {
    for (let divisor = 3; divisor <= MAX_TYPED_DENOMINATOR; divisor += 1) {
      const dividend = Math.round(value * divisor);
      if (dividend / divisor === value) {
        return new Fraction(dividend, divisor);
      }
    }
  }
  const significand = BigInt(integerDigits + decimalDigits);
  const scale = Number(exponent) - decimalDigits.length;
  return scale < 0
    ? new Fraction(significand, getPowerOfTen(-scale))
    : new Fraction(significand * getPowerOfTen(scale));
}
