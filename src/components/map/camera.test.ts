import { expect, test } from 'vitest';
import {
  centerCamera,
  fitCamera,
  getFocusPoint,
  getVisibleBounds,
} from './camera';

const SIZE = { width: 356, height: 600 };
const INSETS = { top: 44, right: 100, bottom: 300, left: 0 };
const expectCloseTo = (actual: number[], expected: number[]) =>
  expect(actual).toEqual(expected.map(value => expect.closeTo(value, 3)));

test('fitCamera fills the uncovered 256 px square with one zoom 10 tile', () => {
  const halfTileDeg = 360 / 1024 / 2;
  const bounds: [number, number, number, number] = [
    -halfTileDeg,
    -halfTileDeg,
    halfTileDeg,
    halfTileDeg,
  ];
  const camera = fitCamera(bounds, SIZE, INSETS);
  expectCloseTo(
    [camera.zoom, ...camera.center],
    [10, (halfTileDeg * 50) / 128, -halfTileDeg],
  );
  expectCloseTo(getVisibleBounds(camera, SIZE, INSETS), bounds);
});

test('fitCamera gives a usable zoom for a point, a tiny field and a fully covered map', () => {
  expect(fitCamera([-98, 40, -98, 40], SIZE, INSETS).zoom).toBe(14);
  expect(fitCamera([-98, 40, -97.9999, 40.0001], SIZE, INSETS).zoom).toBe(17);
  expect(
    fitCamera([0, 0, 360 / 1024, 0], { width: 50, height: 50 }, INSETS).zoom,
  ).toBeCloseTo(8);
});

test('getFocusPoint inverts centerCamera, which limits the zoom to 19', () => {
  const camera = centerCamera([-98.5, 40.8], 25, INSETS);
  expectCloseTo(
    [
      camera.zoom,
      ...getFocusPoint(centerCamera([-98.5, 40.8], 8, INSETS), INSETS),
    ],
    [19, -98.5, 40.8],
  );
});
