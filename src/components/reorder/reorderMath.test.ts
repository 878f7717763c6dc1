import { expect, it } from 'vitest';
import { findDropIndex, getShiftDirection } from './reorderMath';

it.each([
  [99, 1],
  [100, 2],
  [250, 3],
  [9000, 3],
  [-39, 1],
  [-9000, 0],
])(
  'findDropIndex moves row 1 by offsetPx=%i to index %i',
  (offsetPx, expectedIndex) => {
    expect(findDropIndex([80, 100, 200, 100], 1, offsetPx)).toBe(expectedIndex);
  },
);

it('getShiftDirection shifts only the rows that the dragged row has passed', () => {
  const indexes = [-1, 0, 1, 2, 3];
  expect(indexes.map(index => getShiftDirection(index, 0, 2))).toEqual([
    0, 0, -1, -1, 0,
  ]);
  expect(indexes.map(index => getShiftDirection(index, 2, 0))).toEqual([
    0, 1, 1, 0, 0,
  ]);
});
