import { range } from 'es-toolkit';
import fc from 'fast-check';
import { assert, expect, it } from 'vitest';
import { computeDistanceM, validateBoundary, type BoundaryProblem } from '.';
import {
  buildOffsetPoint,
  buildOffsetPolygon,
  buildRectangleRing,
} from '../../../test/builders/planarShapes';
import { findRingConflict } from './findRingConflict';
import {
  computePlanarDistance,
  computeSignedArea,
  findCrossing,
  findNearestPointOnSegment,
  getSegments,
} from './planar';

const SQUARE = buildRectangleRing(-400, -400, 400, 400);
const HOLE = buildRectangleRing(0, 0, 100, 100);

// prettier-ignore
const VALID_CASES: [name: string, areaM2: number, rings: number[][]][] = [
  ['a clockwise ring', 10_000, [[0, 0, 0, 100, 100, 100, 100, 0]]],
  ['repeated vertices', 10_000, [[0, 0, 0, 0, 100, 0, 100, 100, 100, 100, 0, 100, 0, 0]]],
  ['a spike that returns to its vertex', 10_000, [[0, 0, 100, 0, 150, 0, 100, 0, 100, 100, 0, 100]]],
  ['a collinear vertex', 10_000, [[0, 0, 50, 0, 100, 0, 100, 100, 0, 100, 0, 50]]],
  ['a hole', 630_000, [SQUARE, HOLE]],
  ['a hole without area', 640_000, [SQUARE, [0, 0, 10, 0, 20, 0], []]],
  ['a hole that touches a corner', 625_000, [SQUARE, [400, 400, 200, 300, 300, 200]]],
  ['a hole that touches an edge', 635_000, [SQUARE, [-400, 0, -300, 50, -300, -50]]],
  ['a touching hole rounded 5 mm across the edge', 635_000, [SQUARE, [400.005, 0, 300, 50, 300, -50]]],
  ['holes that touch at a point', 620_000, [SQUARE, HOLE, buildRectangleRing(-100, -100, 0, 0)]],
  ['a hole encoded as a loop of the outer ring', 625_000, [[...SQUARE, -200, 300, -300, 200, -400, 400]]],
];

// prettier-ignore
const INVALID_CASES: [name: string, problem: BoundaryProblem, rings: number[][]][] = [
  ['no vertices', 'too_few_vertices', [[]]],
  ['2 distinct vertices', 'too_few_vertices', [[0, 0, 100, 0, 100, 0]]],
  ['collinear vertices', 'zero_area', [[0, 0, 100, 0, 200, 0]]],
  ['an area that rounds to 0', 'zero_area', [[0, 0, 3, 0, 3, 3]]],
  ['a bow tie', 'self_intersection', [[0, 0, 100, 100, 100, 0, 0, 100]]],
  ['a crossing at a repeated vertex', 'self_intersection', [[0, 0, 50, 50, 100, 100, 100, 0, 50, 50, 0, 100]]],
  ['two lobes joined at a vertex', 'self_intersection', [[...HOLE, 0, 0, -100, 0, -100, -100, 0, -100]]],
  ['a vertex on another edge', 'self_intersection', [[0, 0, 100, 0, 100, 100, 50, 0, 0, 100]]],
  ['a bow tie hole', 'self_intersection', [SQUARE, [0, 0, 100, 100, 100, 0, 0, 100]]],
  ['a hole across the outer ring', 'hole_outside', [SQUARE, buildRectangleRing(300, 0, 401, 100)]],
  ['a hole north of the outer ring', 'hole_outside', [SQUARE, buildRectangleRing(0, 500, 100, 600)]],
  ['a hole that touches from outside', 'hole_outside', [SQUARE, [400, 400, 500, 400, 500, 500]]],
  ['a hole around the outer ring', 'hole_outside', [HOLE, SQUARE]],
  ['overlapping holes', 'holes_overlap', [SQUARE, HOLE, buildRectangleRing(50, 50, 150, 150)]],
  ['identical holes', 'holes_overlap', [SQUARE, HOLE, HOLE]],
  ['nested holes', 'holes_overlap', [SQUARE, buildRectangleRing(20, 20, 80, 80), HOLE]],
  ['5,004 acres', 'too_large', [buildRectangleRing(-2250, -2250, 2250, 2250)]],
  ['NaN', 'invalid_coordinates', [[0, 0, NaN, 0, 100, 100]]],
];

function buildStarRing(vertexCount: number): number[] {
  return range(vertexCount).flatMap(index => {
    const radiusM = index % 2 ? 1000 : 200;
    const angleRad = (2 * Math.PI * index) / vertexCount;
    return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
  });
}

it.each(VALID_CASES)(
  'validateBoundary normalizes %s idempotently',
  (_name, areaM2, rings) => {
    const result = validateBoundary(buildOffsetPolygon(...rings));
    assert(result.isValid);
    expect(result.acres).toBeCloseTo(areaM2 / 4046.8564224, 2);
    result.boundary.coordinates.forEach((ring, index) => {
      expect(ring.at(-1)).toEqual(ring[0]);
      expect(new Set(ring.map(String)).size).toBe(ring.length - 1);
      expect(computeSignedArea(ring) > 0).toBe(index === 0);
    });
    expect(validateBoundary(result.boundary)).toEqual(result);
  },
);

it.each(INVALID_CASES)(
  'validateBoundary refuses %s as %s',
  (_name, problem, rings) => {
    expect(validateBoundary(buildOffsetPolygon(...rings))).toMatchObject({
      isValid: false,
      problem,
    });
  },
);

it('validateBoundary returns the point where the boundary crosses itself', () => {
  const result = validateBoundary(
    buildOffsetPolygon([0, 0, 300, 300, 300, 0, 0, 100]),
  );
  assert(!result.isValid && result.point);
  expect(computeDistanceM(result.point, buildOffsetPoint(75, 75))).toBeLessThan(
    0.01,
  );
});

it('validateBoundary subtracts holes from the centroid', () => {
  const result = validateBoundary(
    buildOffsetPolygon(SQUARE, buildRectangleRing(-100, -200, 300, 200)),
  );
  assert(result.isValid);
  expect(
    computeDistanceM(result.centroid, buildOffsetPoint(-100 / 3, 0)),
  ).toBeLessThan(0.01);
});

it('validateBoundary accepts a field across the antimeridian', () => {
  const result = validateBoundary({
    type: 'Polygon',
    coordinates: [
      [
        [179.996, 0],
        [-179.994, 0],
        [-179.994, 0.01],
        [179.996, 0.01],
      ],
    ],
  });
  // 1,113.195 m × 1,105.743 m.
  expect(result).toMatchObject({ acres: 304.16, centroid: [-179.999, 0.005] });
});

it('validateBoundary accepts 20,000 vertices and refuses 20,001', () => {
  // The star's area tends to π × 1,000 m × 200 m.
  expect(
    validateBoundary(buildOffsetPolygon(buildStarRing(20_000))),
  ).toMatchObject({ acres: expect.closeTo(155.26, 1) });
  expect(
    validateBoundary(buildOffsetPolygon(buildStarRing(20_001))),
  ).toMatchObject({
    message: 'A boundary can have at most 20,000 corners.',
  });
});

it('findRingConflict agrees with a comparison of all edge pairs', () => {
  const coordinate = fc.integer({ min: 0, max: 5 });
  const ringArbitrary = fc.uniqueArray(fc.tuple(coordinate, coordinate), {
    minLength: 3,
    maxLength: 8,
    selector: String,
  });
  fc.assert(
    fc.property(ringArbitrary, ring => {
      const edges = getSegments([...ring, ring[0]!]);
      const hasContact = edges.some(
        edge =>
          edges.some(other => findCrossing(edge, other)) ||
          ring.some(
            point =>
              !edge.includes(point) &&
              computePlanarDistance(
                point,
                findNearestPointOnSegment(point, edge),
              ) < 1e-9,
          ),
      );
      expect(findRingConflict([ring]) !== null).toBe(hasContact);
    }),
    { seed: 1, numRuns: 5000 },
  );
});
