import type { LonLat } from '@swathline/domain';
import { expect, test } from 'vitest';
import { buildField, buildHazard } from '../../../../test/builders';
import { buildDirectToFeatures } from './buildDirectToFeatures';
import { buildHazardFeatures } from './buildHazardFeatures';
import { buildRouteFeatures } from './buildRouteFeatures';
import { layOutMarkers } from './layOutMarkers';
import { mergeFeatures, type MapFeatures } from './mapFeatures';

// At the equator, 0.01° is 29 px at zoom 12 and 117 px at zoom 14.
const DEGREES_PER_PIXEL_AT_ZOOM_12 = 360 / 2 ** 20;
const field = buildField({
  centroid: [0, 0],
  boundary: {
    type: 'Polygon',
    coordinates: [
      [
        [-0.005, -0.005],
        [0.005, -0.005],
        [0.005, 0.005],
        [-0.005, 0.005],
        [-0.005, -0.005],
      ],
    ],
  },
});
const route = buildRouteFeatures([{ id: 'a', stopNumber: 1, field }]);

function buildTowerFeatures(point: LonLat, isSelected = false): MapFeatures {
  const tower = buildHazard({ type: 'tower', point });
  return buildHazardFeatures([tower], isSelected ? tower.id : null);
}

function listMarkers(zoom: number, ...features: MapFeatures[]) {
  return layOutMarkers(mergeFeatures(features).markers, {
    camera: { center: [0, 0], zoom },
    size: { width: 400, height: 800 },
    insets: { top: 80, right: 70, bottom: 300, left: 30 },
  });
}

test('a stop is a badge in a field of 117 px, and a pin on the north edge of one of 29 px', () => {
  expect(listMarkers(14, route)).toMatchObject([
    { point: [0, 0], anchor: { y: 0.5 } },
  ]);
  expect(listMarkers(12, route)).toMatchObject([
    { point: [0, 0.005], anchor: { y: 1 }, content: { text: '1' } },
  ]);
});

test('at zoom 14 a stop moves off a tower in the middle of its field, and is drawn below it', () => {
  expect(listMarkers(14, buildTowerFeatures([0.001, 0]), route)).toMatchObject([
    { target: { kind: 'stop' }, point: [0, 0.005] },
    { target: { kind: 'hazard' }, point: [0.001, 0] },
  ]);
});

test.each([
  { zoom: 13, isSelected: false, diameterPx: 26 },
  { zoom: 12, isSelected: false, diameterPx: 15 },
  { zoom: 6, isSelected: false, diameterPx: 8 },
  { zoom: 6, isSelected: true, diameterPx: 26 },
])(
  'a hazard has diameterPx=$diameterPx for zoom=$zoom, isSelected=$isSelected',
  ({ zoom, isSelected, diameterPx }) => {
    expect(
      listMarkers(zoom, buildTowerFeatures([0, 0], isSelected)),
    ).toMatchObject([{ content: { diameterPx }, widthPx: 44 }]);
  },
);

test.each([
  { corner: 'top left', x: 30, y: 80, destinationLat: -1 },
  { corner: 'bottom right', x: 330, y: 500, destinationLat: 1 },
])(
  'the direct-to label stays inside the insets for an origin in their $corner corner',
  ({ x, y, destinationLat }) => {
    const origin: LonLat = [
      (x - 200) * DEGREES_PER_PIXEL_AT_ZOOM_12,
      (400 - y) * DEGREES_PER_PIXEL_AT_ZOOM_12,
    ];
    const { anchor, widthPx, heightPx } = listMarkers(
      12,
      buildDirectToFeatures(origin, [0, destinationLat]),
    )[0]!;
    const leftPx = x - anchor!.x * widthPx;
    const topPx = y - anchor!.y * heightPx;
    expect(leftPx).toBeGreaterThanOrEqual(30);
    expect(leftPx + widthPx).toBeLessThanOrEqual(330);
    expect(topPx).toBeGreaterThanOrEqual(80);
    expect(topPx + heightPx).toBeLessThanOrEqual(500);
  },
);
