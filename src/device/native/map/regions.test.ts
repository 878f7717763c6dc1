import { expect, test } from 'vitest';
import {
  computeViewport,
  convertCameraToRegion,
  convertRegionToCamera,
} from './regions';

// Tile 2/1/1 spans longitude -90 to 0 and latitude 0 to 66.51326; its center is at latitude 40.979898.
const TILE_SIZE = { width: 256, height: 256 };
const TILE_CENTER: [number, number] = [-45, 40.979898];
const matchNumbers = (values: number[]) =>
  values.map(value => expect.closeTo(value, 4));

test('a 256 px view at zoom 2 shows exactly one tile', () => {
  const camera = { center: TILE_CENTER, zoom: 2 };
  expect(computeViewport(camera, TILE_SIZE).bounds).toEqual(
    matchNumbers([-90, 0, 0, 66.51326]),
  );
  expect(convertCameraToRegion(camera, TILE_SIZE)).toMatchObject({
    longitude: -45,
    latitude: 40.979898,
    longitudeDelta: 90,
  });
});

test.each([
  ['ios', 40.979898],
  ['android', 33.25663],
] as const)(
  'an %s region at latitude %d has the center of the tile',
  (platform, latitude) => {
    const region = {
      latitude,
      longitude: -45,
      latitudeDelta: 66.51326,
      longitudeDelta: 90,
    };
    expect(convertRegionToCamera(region, TILE_SIZE, platform)).toEqual({
      center: matchNumbers(TILE_CENTER),
      zoom: 2,
    });
  },
);

test('a region across the antimeridian keeps its zoom', () => {
  const region = {
    latitude: 0,
    longitude: 179,
    latitudeDelta: 40,
    longitudeDelta: -315,
  };
  expect(convertRegionToCamera(region, TILE_SIZE, 'android').zoom).toBe(3);
});
