import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { positiveQuantitySchema } from '../model';
import {
  createTypedNumberSchema,
  describeTypedNumber,
  formatTypedNumber,
  parseTypedNumber,
} from './typedNumber';

describe('parseTypedNumber', () => {
  it.each([
    ['en-US', '.5', 0.5],
    ['en-US', '5.', 5],
    ['en-US', ' 12\u00a0', 12],
    ['en-US', '007', 7],
    ['en-US', '1,500', 1500],
    ['en-US', '1,234,567.25', 1234567.25],
    ['en-US', '1 500', 1500],
    ['en-US', '1 1/2', 1.5],
    ['en-US', '1-1/2', 1.5],
    ['en-US', '3 / 4', 0.75],
    ['en-US', '½', 0.5],
    ['en-US', '1½', 1.5],
    ['en-US', '−4', -4],
    ['en-US', '-0', 0],
    ['en_US', '+2', 2],
    ['de-DE', '1,5', 1.5],
    ['de-DE', '1,500', 1.5],
    ['de-DE', ',5', 0.5],
    ['de-DE', '1.234,5', 1234.5],
    ['de-DE', '1.234.567', 1234567],
    ['pt-BR', '1.5', 1.5],
    ['pt-BR', '0.125', 0.125],
    ['fr-CA', '1\u202f234,5', 1234.5],
    ['de-CH', '1’234.5', 1234.5],
    ['es-MX', '1,500', 1500],
  ])('reads locale=%s, text=%j as %d', (locale, text, value) => {
    expect(parseTypedNumber(text, locale)).toEqual({ isValid: true, value });
  });

  it.each([
    ['en-US', '1,5', 'period for decimals'],
    ['en-US', '0,125', 'period for decimals'],
    ['en-US', '1234,567', 'period for decimals'],
    ['en-US', '1.234,5', 'period for decimals'],
    ['en-US', '1.2.3', 'period for decimals'],
    ['en-US', '1 5', 'period for decimals'],
    ['en-US', '5-10', 'period for decimals'],
    ['en-US', '', 'Enter a number'],
    ['en-US', '.', 'Enter a number'],
    ['en-US', 'Infinity', 'Enter a number'],
    ['en-US', '1e3', 'only the number'],
    ['en-US', '12 oz', 'only the number'],
    ['en-US', '2²', 'only the number'],
    ['en-US', '11/2', 'fraction'],
    ['en-US', '1/0', 'fraction'],
    ['en-US', '1.5/2', 'fraction'],
    ['en-US', '9'.repeat(400), 'too long'],
    ['de-DE', '2.875', 'Enter 2,875 or 2875'],
    ['de-DE', '1,234.5', 'comma for decimals'],
  ])('refuses locale=%s, text=%j', (locale, text, message) => {
    expect(parseTypedNumber(text, locale)).toEqual({
      isValid: false,
      message: expect.stringContaining(message),
    });
  });
});

describe('formatTypedNumber', () => {
  it.each([
    [1237.5, 'en-US', '1237.5'],
    [2.875, 'de-DE', '2,875'],
    [1e-7, 'en-US', '0.0000001'],
    [4 / 3, 'en-US', '1 1/3'],
    [null, 'en-US', ''],
  ])('writes value=%s, locale=%s as %j', (value, locale, expected) => {
    expect(formatTypedNumber(value, locale)).toBe(expected);
  });

  it('round-trips through parseTypedNumber', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: -1e9, max: 1e9 }),
        fc.oneof(
          fc.constantFrom(1, 10, 1000),
          fc.integer({ min: 1, max: 200 }),
          fc.integer({ min: 1, max: 1e9 }),
        ),
        fc.constantFrom('en-US', 'de-DE', 'fr-FR'),
        (dividend, divisor, locale) => {
          const value = dividend / divisor;
          expect(
            parseTypedNumber(formatTypedNumber(value, locale), locale),
          ).toEqual({ isValid: true, value });
        },
      ),
      { seed: 1, numRuns: 3000 },
    );
  });
});

describe('createTypedNumberSchema', () => {
  const schema = createTypedNumberSchema(positiveQuantitySchema, 'en-US');

  it.each([
    ['', 'Enter a number.'],
    ['0', 'Enter more than 0.'],
    ['1,5', 'Use a period for decimals, like 1.5 or 1,250.5.'],
  ])('reports one issue for text=%j', (text, message) => {
    expect(schema.safeParse(text).error?.issues).toMatchObject([{ message }]);
  });

  it('returns the number, or null for blank text with a nullable schema', () => {
    expect(schema.parse('1 1/2')).toBe(1.5);
    expect(
      createTypedNumberSchema(positiveQuantitySchema.nullable(), 'en-US').parse(
        ' ',
      ),
    ).toBeNull();
  });
});

describe('describeTypedNumber', () => {
  it.each([
    ['de-DE', '1,200', 'Read as 1,2 lb, not 1200'],
    ['de-DE', '2.5', 'Read as 2,5 lb'],
    ['de-DE', '0,125', undefined],
    ['en-US', '1,200', 'Read as 1200 lb'],
    ['en-US', '1 1/2', 'Read as 1.5 lb'],
    ['en-US', '1.200', undefined],
  ])('echoes locale=%s, text=%s as %s', (locale, text, expected) => {
    expect(describeTypedNumber(text, locale, 'lb')).toBe(expected);
  });
});
