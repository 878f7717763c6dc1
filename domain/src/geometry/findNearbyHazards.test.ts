import { expect, it } from 'vitest';
import {
  computeHazardBounds,
  computeHazardSearchBounds,
  doBoundsIntersect,
  findNearbyHazards,
} from '.';
import { buildField, buildHazard, buildObstacle } from '../../../test/builders';
import {
  buildOffsetPath,
  buildOffsetPoint,
  buildOffsetPolygon,
  buildRectangleRing,
} from '../../../test/builders/planarShapes';
import type { Hazard, HazardType } from '../model';

const FIELD = buildField({
  boundary: buildOffsetPolygon(
    buildRectangleRing(-400, -400, 400, 400),
    buildRectangleRing(-350, -350, -250, -250),
  ),
});

function buildNeighbor(
  type: HazardType,
  eastM: number,
  northM: number,
): Hazard {
  return buildHazard({
    fieldId: 'other-field',
    type,
    point: buildOffsetPoint(eastM, northM),
  });
}

function buildPowerLine(offsetsM: number[]): Hazard {
  return {
    ...buildNeighbor('powerline', offsetsM[0]!, offsetsM[1]!),
    lineGeometry: {
      type: 'LineString',
      coordinates: buildOffsetPath(offsetsM),
    },
  };
}

it.each([
  ['NE corner', buildNeighbor('tower', 350, 350)],
  ['W side', buildNeighbor('tower', -400, 0)],
  ['Mid-field', buildNeighbor('tower', 20, -20)],
  ['SW corner', buildNeighbor('house', -300, -300)],
  ['450 ft SE', buildNeighbor('house', 497, -497)],
  ['1,000 ft E', buildNeighbor('house', 704.8, 390)],
  ['0.5 mi N', buildNeighbor('tower', 0, 1204)],
  ['1.0 mi S', buildNeighbor('apiary', 0, -2009)],
  ['Crosses N side', buildPowerLine([-5000, 300, 5000, 300])],
  ['Crosses the field', buildPowerLine([-5000, -5000, 5000, 5000])],
  ['100 ft E', buildPowerLine([430.48, -5000, 430.48, 5000, 9000, 5000])],
])('findNearbyHazards locates a hazard at "%s"', (locationLabel, hazard) => {
  expect(findNearbyHazards(FIELD, { hazards: [hazard] })).toMatchObject([
    { locationLabel, hazard },
  ]);
  expect(
    doBoundsIntersect(
      computeHazardBounds(hazard),
      computeHazardSearchBounds(FIELD.boundary),
    ),
  ).toBe(true);
});

it('findNearbyHazards omits deleted and distant rows, except own hazards', () => {
  const entries = findNearbyHazards(FIELD, {
    hazards: [
      buildNeighbor('tower', 0, 1206),
      buildNeighbor('tower', 1000, 1000),
      buildNeighbor('apiary', 0, -2011),
      { ...buildNeighbor('tower', 0, 0), deleted: true },
      { ...buildNeighbor('house', 3619, 0), fieldId: FIELD.id },
    ],
    obstacles: [
      buildObstacle({ point: buildOffsetPoint(2011, 0) }),
      buildObstacle({ point: buildOffsetPoint(0, 0), deleted: true }),
    ],
  });
  expect(entries).toMatchObject([{ locationLabel: '2.0 mi E' }]);
});

it('findNearbyHazards sorts wires, towers and obstacles first, then by distance', () => {
  const house = buildNeighbor('house', 0, 0);
  const apiary = buildNeighbor('apiary', 500, 0);
  const tower = buildNeighbor('tower', 900, 0);
  const wire = buildNeighbor('powerline', 450, 0);
  const obstacle = buildObstacle({ point: buildOffsetPoint(2000, 0) });
  const entries = findNearbyHazards(FIELD, {
    hazards: [apiary, house, tower, wire],
    obstacles: [obstacle],
  });
  expect(entries).toMatchObject([
    { hazard: wire },
    { hazard: tower },
    { obstacle },
    { hazard: house },
    { hazard: apiary },
  ]);
});

it.each([
  ['house', 450, 0, 270, true],
  ['house', 450, 0, 90, false],
  ['house', 450, 0, null, false],
  ['water', 0, -600, 0, true],
  ['apiary', 1000, 900, 270, true],
  ['apiary', 1000, 1100, 270, false],
  ['house', -300, -300, 180, true],
  ['tower', 450, 0, 270, false],
] as const)(
  '%s at eastM=%d, northM=%d with windFromDeg=%s has isDownwind=%s',
  (type, eastM, northM, windFromDeg, isDownwind) => {
    const hazards = [buildNeighbor(type, eastM, northM)];
    expect(findNearbyHazards(FIELD, { hazards, windFromDeg })).toMatchObject([
      { isDownwind },
    ]);
  },
);
