import {
  computeDestination,
  createLocalProjection,
  type LonLat,
} from '@swathline/domain';
import { describe, expect, it } from 'vitest';
import { TEST_CENTER } from '../../../test/builders';
import {
  addCutoutCorner,
  addOuterCorner,
  addPivotPoint,
  closeRing,
  deleteCorner,
  insertCornerAfter,
  listPivotHandles,
  moveCorner,
  movePivotHandle,
  togglePivotSector,
  type Outline,
} from './outline';
import { validateOutline } from './validateOutline';

const EMPTY_OUTLINE: Outline = {
  rings: [[]],
  openRingIndex: null,
  pivot: null,
};
/** A square furlong is 10 ac. */
const FURLONG_M = 201.168;
const { unproject } = createLocalProjection(TEST_CENTER);

/** `x` and `y` are furlongs east and north of TEST_CENTER. */
const getPoint = (x: number, y: number) =>
  unproject([x * FURLONG_M, y * FURLONG_M]);
const listSquareCorners = (min: number, max: number): LonLat[] => [
  getPoint(min, min),
  getPoint(max, min),
  getPoint(max, max),
  getPoint(min, max),
];
const QUARTER_SECTION = listSquareCorners(-2, 2).reduce(
  addOuterCorner,
  EMPTY_OUTLINE,
);
const SECOND_CORNER = { ringIndex: 0, pointIndex: 1 };

function getAcresOrMessage(outline: Outline): number | string {
  const result = validateOutline(outline);
  return result.isValid ? result.acres : result.message;
}

describe('corners', () => {
  it('adds, moves, inserts and deletes without changing the input', () => {
    expect(
      [
        moveCorner(QUARTER_SECTION, SECOND_CORNER, getPoint(4, -2)),
        insertCornerAfter(QUARTER_SECTION, SECOND_CORNER, getPoint(3, 0)),
        deleteCorner(QUARTER_SECTION, SECOND_CORNER),
        QUARTER_SECTION,
      ].map(getAcresOrMessage),
    ).toEqual([200, 180, 80, 160]);
  });

  it('keeps tap order while drawing, and locates the crossing', () => {
    expect(
      validateOutline(addOuterCorner(QUARTER_SECTION, getPoint(6, 0))),
    ).toMatchObject({
      message: 'This boundary crosses itself. Drag a corner to fix it.',
      point: [expect.closeTo(getPoint(2, 0)[0], 6), expect.any(Number)],
    });
  });

  it('puts a new corner of a finished ring on its closest edge', () => {
    const outline = addOuterCorner(closeRing(QUARTER_SECTION), getPoint(6, 0));
    expect(outline.rings[0]![2]).toEqual(getPoint(6, 0));
    expect(getAcresOrMessage(outline)).toBe(240);
  });

  it('refuses an empty outline and one of 5,760 ac', () => {
    expect(
      [
        EMPTY_OUTLINE,
        listSquareCorners(-12, 12).reduce(addOuterCorner, EMPTY_OUTLINE),
      ].map(getAcresOrMessage),
    ).toEqual([
      'A boundary needs at least 3 corners. Tap the map to add them.',
      'A field must be under 5,000 acres. Draw it smaller, or as several fields.',
    ]);
  });
});

describe('cutouts', () => {
  it('subtracts each cutout', () => {
    const first = listSquareCorners(-1.5, -0.5).reduce(
      addCutoutCorner,
      QUARTER_SECTION,
    );
    const second = listSquareCorners(0.5, 1.5).reduce(
      addCutoutCorner,
      closeRing(first),
    );
    expect([first, second].map(getAcresOrMessage)).toEqual([150, 140]);
  });

  it('refuses an unfinished cutout until its last corner is deleted', () => {
    const outline = addCutoutCorner(QUARTER_SECTION, TEST_CENTER);
    expect(getAcresOrMessage(outline)).toBe(
      'A cutout needs at least 3 corners. Finish it or delete it.',
    );
    expect(
      deleteCorner(outline, { ringIndex: 1, pointIndex: 0 }).rings,
    ).toEqual(QUARTER_SECTION.rings);
  });

  it('refuses a cutout that reaches outside', () => {
    expect(
      getAcresOrMessage(
        listSquareCorners(1, 3).reduce(addCutoutCorner, QUARTER_SECTION),
      ),
    ).toBe('A cutout reaches outside the boundary. Drag a corner to fix it.');
  });
});

describe('pivots', () => {
  const edge = computeDestination(TEST_CENTER, 0, 2 * FURLONG_M);
  const circle = [TEST_CENTER, edge].reduce(addPivotPoint, EMPTY_OUTLINE);

  it('draws a full, half and three-quarter circle of radiusFt=1320', () => {
    const half = togglePivotSector(circle);
    const west = computeDestination(TEST_CENTER, 270, 50);
    expect(
      [
        circle,
        half,
        movePivotHandle(half, 'end', west),
        togglePivotSector(half),
      ].map(getAcresOrMessage),
    ).toEqual([125.66, 62.83, 94.25, 125.66]);
  });

  it('keeps the radius when the centre moves', () => {
    const outline = movePivotHandle(circle, 'center', getPoint(5, 5));
    expect(getAcresOrMessage(outline)).toBe(125.66);
    expect(listPivotHandles(outline)[0]).toEqual(['center', getPoint(5, 5)]);
  });

  it('replaces a boundary only once the edge is placed', () => {
    const centered = addPivotPoint(QUARTER_SECTION, TEST_CENTER);
    expect(
      [centered, addPivotPoint(centered, edge)].map(getAcresOrMessage),
    ).toEqual([160, 125.66]);
  });

  it('becomes a plain polygon when a corner is edited', () => {
    expect(listPivotHandles(deleteCorner(circle, SECOND_CORNER))).toEqual([]);
  });
});
