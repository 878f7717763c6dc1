import { expect, it } from 'vitest';
import {
  formatDecimalDegrees,
  formatDegreesMinutes,
  parseCoordinates,
} from '.';

it.each([
  '40.58, -102.3',
  '40.58 -102.3',
  '40.58,-102.3',
  '40.58/-102.3',
  ' (40.58,\u00a0−102.3)\n',
  '+40.58\t–102.3',
  '40,58 -102,3',
  '40,58; -102,3',
  '40,58, -102,3',
  '-102.3, 40.58',
  '40.58N 102.3W',
  '40.58° n, 102.3° w',
  'N40.58W102.3',
  'W102.3 N40.58',
  'N 40.58 W -102.3',
  '40.58 North, 102.3 West',
  'Lat: 40.58 Long: -102.3',
  'lng=-102.3, lat=40.58',
  '"40.58, -102.3"',
  "N40°34.800' W102°18.000'",
  'N40 34.8 W102 18.0',
  '40 34.8 -102 18',
  '40°34\'48"N 102°18\'00"W',
  '40º 34′ 48″ N, 102º 18′ 0″ W',
  '40°34’48” -102°18’00”',
  "40°34'48''N 102°18'W",
  '40 34 48 N 102 18 0 W',
  '40:34:48N 102:18:00W',
  '40d 34m 48s N 102d 18m 0s W',
  '40-34-48.00N 102-18-00.00W',
  '40-34.8N 102-18.0W',
  '403448N1021800W',
  '4034.8N/10218.0W',
  'geo:40.58,-102.3?z=12',
  'https://www.google.com/maps/@40.58,-102.3,15z',
  'https://www.google.com/maps/place/x/@40.1,-102.9,15z/data=!3d40.58!4d-102.3',
  'https://maps.apple.com/?ll=40.58%2C-102.3',
])('parseCoordinates reads %j', text => {
  expect(parseCoordinates(text, [-100, 40])).toEqual({
    isValid: true,
    point: [expect.closeTo(-102.3, 9), expect.closeTo(40.58, 9)],
  });
});

it.each([
  ["37°30'S 143°15'E", [143.25, -37.5]],
  ['52 30, -0 15', [-0.25, 52.5]],
  ['-12.6, -55.8', [-55.8, -12.6]],
  ['40 -98', [-98, 40]],
])('parseCoordinates reads %j as %j', (text, point) => {
  expect(parseCoordinates(text)).toEqual({ isValid: true, point });
});

it.each([
  ['', 'unreadable'],
  ['40.58', 'unreadable'],
  ['40,58', 'unreadable'],
  ['North 40', 'unreadable'],
  ['N40 34.8', 'unreadable'],
  ['40°34.8', 'unreadable'],
  ['40 34 48 N', 'unreadable'],
  ['40.58N 102.3S', 'unreadable'],
  ['N-40.58 W102.3', 'unreadable'],
  ['95.1, -102.3', 'out_of_range'],
  ['40 61 N 102 18 W', 'out_of_range'],
  ['40 34 48 18', 'ambiguous'],
  ['40.58, 102.3', 'missing_hemisphere'],
  ['-89.5, 40.58', 'swapped_axes'],
])('parseCoordinates refuses %j as %s', (text, problem) => {
  expect(parseCoordinates(text, [-98, 40])).toMatchObject({
    isValid: false,
    problem,
  });
});

it('formatDecimalDegrees writes latitude first and no negative zero', () => {
  expect(formatDecimalDegrees([-102.3, 40.58])).toBe('40.58000, -102.30000');
  expect(formatDecimalDegrees([-1e-7, 52.5])).toBe('52.50000, 0.00000');
});

it('formatDegreesMinutes carries 60 minutes into the degrees', () => {
  expect(formatDegreesMinutes([-102.3, 40.58])).toBe(
    "N40°34.800' W102°18.000'",
  );
  expect(formatDegreesMinutes([143.05, -37.9999999])).toBe(
    "S38°00.000' E143°03.000'",
  );
});
