import type { LonLat } from '@swathline/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { buildField, buildHazard } from '../../../../test/builders';
import type { MapViewport } from '../../../device';
import { buildDirectToFeatures } from './buildDirectToFeatures';
import { buildDriverFeatures } from './buildDriverFeatures';
import { buildEditorFeatures } from './buildEditorFeatures';
import { buildHazardFeatures } from './buildHazardFeatures';
import { buildRouteFeatures } from './buildRouteFeatures';
import { mergeFeatures, type MapFeatures } from './mapFeatures';

const createSquare = (size: number): LonLat[] => [
  [-size, -size],
  [size, -size],
  [size, size],
  [-size, size],
  [-size, -size],
];
const listLabels = ({ markers }: MapFeatures) =>
  markers?.map(marker => marker.accessibilityLabel);

test('a route joins its stops in order, and a field is green only when all its stops are completed', () => {
  const first = buildField({ name: 'North', centroid: [-98.5, 40.801] });
  const second = buildField({ name: 'South', centroid: [-98.5, 40.799] });
  const route = buildRouteFeatures(
    [
      { id: 'a', stopNumber: 1, field: first, isCompleted: true },
      { id: 'b', stopNumber: 2, field: second, isCompleted: true },
      { id: 'c', stopNumber: 3, field: first },
    ],
    'b',
  );
  const listColors = (id: string) =>
    route
      .polygons!.filter(polygon => polygon.id.includes(id))
      .map(polygon => polygon.strokeColor);
  expect(listColors(first.id)).toEqual(['#0F172A', '#FACC15']);
  expect(listColors(second.id)).toEqual(['#0F172A', '#4ADE80']);
  expect(route.polylines!.at(-1)!.points).toEqual([
    first.centroid,
    second.centroid,
    first.centroid,
  ]);
  expect(listLabels(route)!.at(-1)).toBe('Stop 2, South, completed');
});

test('a stop whose centroid is in a hole is marked on the field itself', () => {
  const field = buildField({
    centroid: [0, 0],
    boundary: {
      type: 'Polygon',
      coordinates: [createSquare(0.01), createSquare(0.005).reverse()],
    },
  });
  const [lon, lat] = buildRouteFeatures([{ id: 'a', stopNumber: 1, field }])
    .markers![0]!.point;
  expect(Math.max(Math.abs(lon), Math.abs(lat))).toBeCloseTo(0.007, 3);
});

test('a driver turns grey after 5 minutes', () => {
  const drivers = [
    { name: 'Truck 1', position: { memberId: 'a', lon: 0, lat: 0, at: 0 } },
  ];
  const getContent = (nowMs: number) =>
    buildDriverFeatures(drivers, nowMs).markers![0]!.content;
  expect(getContent(150_000)).toMatchObject({
    tone: 'info',
    caption: 'Truck 1 · 2 min ago',
  });
  expect(getContent(300_000)).toMatchObject({ tone: 'info' });
  expect(getContent(300_001)).toMatchObject({ tone: 'neutral' });
});

test('direct-to along one degree of the equator reads 090°T and 60.1 NM', () => {
  const features = buildDirectToFeatures([0, 0], [1, 0]);
  const { points } = features.polylines!.at(-1)!;
  expect([points[0], points.at(-1)]).toEqual([
    [0, 0],
    [1, 0],
  ]);
  expect(listLabels(features)).toEqual(['Direct to, 090°T · 60.1 NM']);
});

test('a power line is drawn as a line, and a hazard listed twice is drawn once', () => {
  const coordinates = createSquare(1).slice(0, 2);
  const hazard = buildHazard({
    type: 'powerline',
    heightFt: 40,
    lineGeometry: { type: 'LineString', coordinates },
  });
  const merged = mergeFeatures([
    buildHazardFeatures([hazard]),
    null,
    buildHazardFeatures([hazard], hazard.id),
  ]);
  expect(merged.polylines.map(line => line.points)).toEqual([
    coordinates,
    coordinates,
  ]);
  expect(merged.markers).toMatchObject([
    { accessibilityLabel: 'Power line, 40 ft', content: { isSelected: true } },
  ]);
});

test('the editor draws two corners as a line, and thins the handles of a dense ring', () => {
  const viewport: MapViewport = {
    center: [0, 0],
    zoom: 14,
    bounds: [-0.02, -0.02, 0.02, 0.02],
  };
  const line = buildEditorFeatures({
    rings: [createSquare(0.01).slice(0, 2)],
    viewport,
  });
  expect([line.polygons, line.polylines!.length]).toEqual([[], 2]);
  expect(listLabels(line)).toEqual([
    'Add a corner after 1',
    'Corner 1',
    'Corner 2',
  ]);

  const circle = range(20_000).map((index): LonLat => [
    0.01 * Math.cos((index * Math.PI) / 10_000),
    0.01 * Math.sin((index * Math.PI) / 10_000),
  ]);
  const countHandles = (zoom: number) =>
    buildEditorFeatures({ rings: [circle], viewport: { ...viewport, zoom } })
      .markers!.length;
  // At zoom 14 the circumference is 732 px, and handles are 28 px apart.
  expect(countHandles(14)).toBe(27);
  expect(countHandles(18)).toBeLessThanOrEqual(80);

  const selectedCorner = { ringIndex: 0, pointIndex: 6 };
  expect(
    listLabels(
      buildEditorFeatures({ rings: [circle], viewport, selectedCorner }),
    ),
  ).toContain('Corner 7');
});
