import Fraction from 'fraction.js';
import { expect, it } from 'vitest';
import {
  formatAcres,
  formatAmount,
  formatCount,
  formatDistance,
  formatNumber,
  formatRate,
  formatTotal,
} from './numbers';
import { toFraction } from './toFraction';

it.each([
  [2.2, '11/5'],
  [158.12, '3953/25'],
  [5 / 6, '5/6'],
  [1e-9, '1/1000000000'],
  [-0.5, '-1/2'],
  [1200, '1200'],
  [0, '0'],
])('toFraction returns the typed value of %d', (value, expected) => {
  expect(toFraction(value).toFraction()).toBe(expected);
});

it('formatNumber rounds the decimal value half away from zero', () => {
  expect(formatNumber(1.005, 2)).toBe('1.01');
  expect(formatNumber(-2.5)).toBe('-3');
  expect(formatNumber(-0.04, 1)).toBe('0.0');
  expect(formatNumber(999999.95, 1)).toBe('1,000,000.0');
  expect(formatNumber(2.5, 3, 0)).toBe('2.5');
  expect(formatNumber(NaN)).toBe('—');
});

it('formatAmount keeps at least three significant digits', () => {
  expect(formatAmount(12.890625, 'gal')).toBe('12.89 gal');
  expect(formatAmount(0.859375, 'gal')).toBe('0.859 gal');
  expect(formatAmount(0.00078125, 'gal')).toBe('0.000781 gal');
  expect(formatAmount(1062.5, 'lb')).toBe('1,062.5 lb');
  expect(formatAmount(1.234, 'lb')).toBe('1.23 lb');
  expect(formatAmount(0, 'gal')).toBe('0.00 gal');
});

it('appends the unit to acres, totals, rates, distances and counts', () => {
  expect(formatAcres(412.5)).toBe('412.50 ac');
  expect(formatTotal(100, 'gal')).toBe('100.0 gal');
  expect(formatRate(1.0625, 'pt/ac')).toBe('1.0625 pt/ac');
  expect(formatRate(new Fraction(1245, 128), 'gal/ac')).toBe('9.727 gal/ac');
  expect(formatRate(0.25, '% v/v')).toBe('0.25% v/v');
  expect(formatDistance(4.6, 'NM')).toBe('4.6 NM');
  expect(formatDistance(4.6, 'mi')).toBe('5.3 mi');
  expect(formatDistance(99.96, 'NM')).toBe('100 NM');
  expect(formatCount(1, 'load')).toBe('1 load');
  expect(formatCount(1200, 'load')).toBe('1,200 loads');
});
