import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import type { Bounds } from '../model';
import { planRouteTiles } from './planRouteTiles';
import { getTileRange, type TileCoverage } from './tileGrid';

const WORLD: TileCoverage = {
  minZoom: 0,
  maxZoom: 19,
  bounds: [-180, -90, 180, 90],
};
const getFieldBounds = (lon: number, lat: number): Bounds => [
  lon - 0.005,
  lat - 0.004,
  lon + 0.005,
  lat + 0.004,
];
const getMaxZoom = (tileKeys: string[]) =>
  Number(tileKeys.at(-1)!.split('/')[1]);

test('getTileRange keeps the poles and the antimeridian inside the grid', () => {
  expect(getTileRange(WORLD.bounds, 3)).toEqual({
    z: 3,
    minX: 0,
    minY: 0,
    maxX: 7,
    maxY: 7,
  });
});

test('planRouteTiles covers each field to zoom 16, and the leg between them to zoom 12', () => {
  const fields = [getFieldBounds(-98.5, 40.8), getFieldBounds(-97, 42.1)];
  const tileKeys = planRouteTiles('satellite', WORLD, [fields]);
  // The leg runs from the tile 12/927/1538 to 12/944/1518.
  expect(tileKeys).toEqual(
    expect.arrayContaining([
      'satellite/16/14836/24619',
      'satellite/16/15109/24303',
      'satellite/12/935/1528',
    ]),
  );
  expect(tileKeys).not.toContain('satellite/12/927/1518');
  expect(tileKeys).not.toContain('satellite/13/1871/3057');
  expect([getMaxZoom(tileKeys), new Set(tileKeys).size]).toEqual([
    16,
    tileKeys.length,
  ]);
  expect(
    planRouteTiles(
      'satellite',
      WORLD,
      fields.map(field => [field]),
    ),
  ).not.toContain('satellite/12/935/1528');
});

test('planRouteTiles drops whole zoom levels to stay within 10,000 tiles', () => {
  const route = range(900).map(index =>
    getFieldBounds(
      -99 + (index % 30) * 0.05,
      40 + Math.floor(index / 30) * 0.05,
    ),
  );
  const tileKeys = planRouteTiles('satellite', WORLD, [route]);
  expect(tileKeys.length).toBeLessThanOrEqual(10_000);
  expect(getMaxZoom(tileKeys)).toBe(14);
  expect(tileKeys).toContain('satellite/14/3709/6154');
});
