import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import {
  computeBounds,
  computeDestination,
  createBoxProjection,
  createPivotBoundary,
  expandBounds,
  formatBearing,
  getCompassPoint,
  isPointInBounds,
  isPointInPolygon,
  simplifyLine,
  simplifyPolygon,
  validateBoundary,
} from '.';
import {
  buildOffsetPath,
  buildOffsetPoint,
  buildOffsetPolygon,
  buildRectangleRing,
} from '../../../test/builders/planarShapes';

const QUARTER_MILE_M = 402.336;

it.each([0, 40, -65])(
  'expandBounds covers the margin and under 2 percent more at lat=%d',
  lat => {
    const bounds = expandBounds(computeBounds([[10, lat]]), 1609);
    for (const bearingDeg of [0, 90, 180, 270]) {
      expect(
        isPointInBounds(
          computeDestination([10, lat], bearingDeg, 1609),
          bounds,
        ),
      ).toBe(true);
      expect(
        isPointInBounds(
          computeDestination([10, lat], bearingDeg, 1640),
          bounds,
        ),
      ).toBe(false);
    }
  },
);

it('createPivotBoundary gives a quarter-mile pivot 40π acres', () => {
  const boundary = createPivotBoundary([-100, 40], QUARTER_MILE_M);
  expect(validateBoundary(boundary)).toMatchObject({ acres: 125.66, boundary });
});

it('createPivotBoundary sweeps a sector clockwise through north', () => {
  const boundary = createPivotBoundary([-100, 40], QUARTER_MILE_M, {
    startBearingDeg: 270,
    endBearingDeg: 180,
  });
  expect(validateBoundary(boundary)).toMatchObject({ acres: 94.25, boundary });
  expect(isPointInPolygon(buildOffsetPoint(100, -100), boundary)).toBe(true);
  expect(isPointInPolygon(buildOffsetPoint(-100, -100), boundary)).toBe(false);
});

it('createBoxProjection centers the bounds north up without distortion', () => {
  const bounds = computeBounds(buildOffsetPath([-400, -200, 400, 200]));
  const { project, metersPerUnit } = createBoxProjection(bounds, {
    width: 100,
    height: 100,
    padding: 10,
  });
  expect(metersPerUnit).toBeCloseTo(10);
  expect(project(buildOffsetPoint(-400, 200))).toEqual([
    expect.closeTo(10),
    expect.closeTo(30),
  ]);
});

it('createBoxProjection centers a single point', () => {
  expect(
    createBoxProjection([5, 5, 5, 5], { width: 80, height: 40 }).project([
      5, 5,
    ]),
  ).toEqual([40, 20]);
});

it('simplifyLine drops deviations within the tolerance and keeps a reversal', () => {
  const outbound = range(11).flatMap(index => [index * 100, index % 2]);
  expect(simplifyLine(buildOffsetPath([...outbound, 500, 0]), 2)).toEqual(
    buildOffsetPath([0, 0, 1000, 0, 500, 0]),
  );
});

it('simplifyPolygon drops a collapsed hole but never the outer ring', () => {
  const outer = buildRectangleRing(0, 0, 100, 100);
  const polygon = buildOffsetPolygon(outer, buildRectangleRing(10, 10, 12, 12));
  expect(simplifyPolygon(polygon, 5)).toEqual(buildOffsetPolygon(outer));
  expect(simplifyPolygon(polygon, 500)).toEqual(buildOffsetPolygon(outer));
});

it('getCompassPoint returns the nearest of 8 or 16 points', () => {
  expect(
    [0, 22, 23, 350, -90].map(bearingDeg => getCompassPoint(bearingDeg)),
  ).toEqual(['N', 'N', 'NE', 'N', 'W']);
  expect(getCompassPoint(200, 16)).toBe('SSW');
});

it('formatBearing writes three digits and north as 360', () => {
  expect([4.4, 0.2, 359.85].map(formatBearing)).toEqual([
    '004°',
    '360°',
    '360°',
  ]);
});
