import { memoize } from 'es-toolkit';
import { z } from 'zod';
import { formatNumber, getSignificantDecimals } from './numbers';
import { MAX_TYPED_DENOMINATOR, toFraction } from './toFraction';

export type TypedNumberResult =
  { isValid: true; value: number } | { isValid: false; message: string };

const MAX_TEXT_LENGTH = 40;
const FRACTION = /^(?:(\d+)(?: ?- ?| ))?(\d+) ?\/ ?(\d+)$/;
const SINGLE_SEPARATOR = /^-?\d*([.,]\d*)?$/;
const GROUPED_INTEGER = /^[1-9]\d{0,2}([ ',.])\d{3}(?:\1\d{3})*$/;

const usesDecimalComma = memoize((locale: string) =>
  new Intl.NumberFormat(locale.replaceAll('_', '-')).format(1.5).includes(','),
);

const acceptValue = (value: number): TypedNumberResult => ({
  isValid: true,
  value,
});
const refuseText = (message: string): TypedNumberResult => ({
  isValid: false,
  message,
});

function normalizeText(text: string): string {
  return (
    text
      // Without the space, NFKC turns "1½" into "11⁄2".
      .replace(/[¼-¾⅐-⅞]/g, glyph => ` ${glyph.normalize('NFKC')}`)
      .replaceAll('⁄', '/')
      .replace(/[−–]/g, '-')
      .replaceAll('’', "'")
      .replace(/\s+/g, ' ')
      .trim()
  );
}

function parseFraction(text: string): TypedNumberResult {
  const [, whole = 0, numerator, denominator] = FRACTION.exec(text) ?? [];
  const dividend = Number(numerator);
  const divisor = Number(denominator);
  // An improper fraction is refused because "11/2" is usually "1 1/2" without its space.
  return dividend < divisor && divisor <= MAX_TYPED_DENOMINATOR
    ? acceptValue((Number(whole) * divisor + dividend) / divisor)
    : refuseText('Write a fraction like 3/4 or 1 1/2.');
}

function parseDecimal(text: string, decimalMark: string): number | null {
  const [integerPart = '', decimalPart = '', ...extraParts] =
    text.split(decimalMark);
  const isWellFormed =
    extraParts.length === 0 &&
    /^\d*$/.test(decimalPart) &&
    (/^\d*$/.test(integerPart) || GROUPED_INTEGER.test(integerPart));
  return isWellFormed
    ? Number(`${integerPart.replace(/\D/g, '')}.${decimalPart}`)
    : null;
}

function parseUnsigned(text: string, locale: string): TypedNumberResult {
  if (!/\d/.test(text)) {
    return refuseText('Enter a number.');
  }
  if (/[^\d ',./-]/.test(text)) {
    return refuseText('Enter only the number, without letters or symbols.');
  }
  if (text.includes('/')) {
    return parseFraction(text);
  }
  if (!usesDecimalComma(locale)) {
    const value = parseDecimal(text, '.');
    return value === null
      ? refuseText('Use a period for decimals, like 1.5 or 1,250.5.')
      : acceptValue(value);
  }
  // Labels and screens print a decimal point, and some keypads have no comma, so both notations are read.
  const localeValue = parseDecimal(text, ',');
  const pointValue = text.includes(',') ? null : parseDecimal(text, '.');
  if (
    localeValue !== null &&
    pointValue !== null &&
    localeValue !== pointValue
  ) {
    return refuseText(
      `This can be read two ways. Enter ${text.replace('.', ',')} or ${text.replace('.', '')}.`,
    );
  }
  const value = localeValue ?? pointValue;
  return value === null
    ? refuseText('Use a comma for decimals, like 1,5 or 1250,5.')
    : acceptValue(value);
}

/** Reads a number as people type it. `locale` decides whether a comma is the decimal mark or groups thousands. */
export function parseTypedNumber(
  text: string,
  locale: string,
): TypedNumberResult {
  const normalizedText = normalizeText(text);
  if (normalizedText.length > MAX_TEXT_LENGTH) {
    return refuseText('That number is too long.');
  }
  const result = parseUnsigned(normalizedText.replace(/^[+-] ?/, ''), locale);
  return result.isValid && result.value !== 0 && normalizedText.startsWith('-')
    ? acceptValue(-result.value)
    : result;
}

/** The text that pre-fills an input; `parseTypedNumber` reads it back as `value`. null gives the empty string. */
export function formatTypedNumber(
  value: number | null,
  locale: string,
): string {
  if (value === null) {
    return '';
  }
  const exactValue = toFraction(value);
  if (
    exactValue.d <= MAX_TYPED_DENOMINATOR &&
    !exactValue.round(7).equals(exactValue)
  ) {
    return exactValue.toFraction(true);
  }
  const maxDecimals = getSignificantDecimals(value, 0) + 14;
  const text = formatNumber(exactValue, maxDecimals, 0).replaceAll(',', '');
  return usesDecimalComma(locale) ? text.replace('.', ',') : text;
}

/** Echoes the value of `text`, unless that is plain digits around the locale's decimal mark and has one reading. */
export function describeTypedNumber(
  text: string,
  locale: string,
  unit = '',
): string | undefined {
  const result = parseTypedNumber(text, locale);
  if (!result.isValid) {
    return undefined;
  }
  const valueText = formatTypedNumber(result.value, locale);
  const description = `Read as ${valueText} ${unit}`.trim();
  // Screens and labels print 1200 as "1,200", which a decimal-comma locale reads as 1.2.
  const usResult = parseTypedNumber(text, 'en-US');
  if (usResult.isValid && usResult.value !== result.value) {
    return `${description}, not ${formatTypedNumber(usResult.value, locale)}`;
  }
  return SINGLE_SEPARATOR.test(text) && text.startsWith(valueText)
    ? undefined
    : description;
}

/** A form input's schema: reads typed text, then applies `valueSchema`. Blank text is null. */
export function createTypedNumberSchema<Value extends number | null>(
  valueSchema: z.ZodType<Value>,
  locale: string,
) {
  return z
    .string()
    .transform((text, context): unknown => {
      if (text.trim() === '') {
        return null;
      }
      const result = parseTypedNumber(text, locale);
      if (!result.isValid) {
        context.addIssue({ code: 'custom', message: result.message });
        return z.NEVER;
      }
      return result.value;
    })
    .pipe(valueSchema);
}
