import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onWarningStopParsing } from '@xmldom/xmldom';
import { range, sortBy } from 'es-toolkit';
import { unzipSync } from 'fflate';
import { parseZip } from 'shpjs';
import { expect, it } from 'vitest';
import {
  writeFieldsKml,
  writeFieldsShapefileZip,
  writeRouteFpl,
  writeRouteGpx,
  writeTrackGeoJson,
  writeTrackGpx,
  writeTrackKml,
  type RouteWaypoint,
} from '.';
import { buildField, buildHazard, buildObstacle } from '../../../test/builders';
import type { LineString, Polygon } from '../model';

const NAME = 'Peña & <Sons> "北" 🌾 &amp;';
// prettier-ignore
const BOUNDARY: Polygon = {
  type: 'Polygon',
  coordinates: [
    [[-100, 40], [-99.99, 40], [-99.99, 40.01], [-100, 40.01], [-100, 40]],
    [[-99.998, 40.002], [-99.998, 40.004], [-99.996, 40.002], [-99.998, 40.002]],
  ],
};
const WIRE: LineString = {
  type: 'LineString',
  coordinates: [
    [-100, 40],
    [-100, 40.02],
  ],
};
const FIELD = buildField({
  name: NAME,
  customer: '=1+1',
  acres: 229.61,
  boundary: BOUNDARY,
});
const CONTENT = {
  fields: [FIELD, FIELD],
  hazards: [
    buildHazard({
      type: 'powerline',
      point: [-100, 40],
      lineGeometry: WIRE,
      heightFt: null,
      note: 'Low\u0007 <b>wire</b>',
    }),
  ],
  obstacles: [
    buildObstacle({ type: 'TOWER', heightAglFt: 190, point: [-99.98, 40] }),
  ],
};
const WAYPOINTS: RouteWaypoint[] = [
  { name: NAME, point: [-100.5, 40.25] },
  { name: "O'Neil north quarter by the river", point: [1e-7, 52] },
];
const TRACK = {
  points: [0, 1, 10, 11].map(seconds => ({
    t: seconds * 1000,
    lat: 40,
    lon: seconds / 1000,
    alt: 700.5,
    spd: 60,
    spraying: seconds < 5,
  })),
  swaths: [BOUNDARY],
};

function parseXml(text: string) {
  return new DOMParser({ onError: onWarningStopParsing }).parseFromString(
    text,
    'text/xml',
  );
}

function getElementTexts(xml: string, tagName: string) {
  return [...parseXml(xml).getElementsByTagName(tagName)].map(
    element => element.textContent,
  );
}

it('writeFieldsShapefileZip keeps holes and UTF-8 names, and writes each row once', async () => {
  // parseZip returns the layers in the order in which their inflation ends.
  const layers = await parseZip(Buffer.from(writeFieldsShapefileZip(CONTENT)));
  expect(sortBy([layers].flat(), ['fileName'])).toMatchObject([
    {
      fileName: 'boundaries',
      features: [
        {
          geometry: {
            type: 'Polygon',
            coordinates: BOUNDARY.coordinates.map(ring =>
              [...ring]
                .reverse()
                .map(point => point.map(value => expect.closeTo(value, 10))),
            ),
          },
          properties: { NAME, CUSTOMER: '=1+1', ACRES: 229.61 },
        },
      ],
    },
    {
      fileName: 'hazards',
      features: [
        { properties: { NAME: 'Power line' } },
        {
          geometry: { coordinates: [-99.98, 40] },
          properties: { NAME: 'TOWER 190 ft', HEIGHT_FT: 190 },
        },
      ],
    },
    { fileName: 'powerlines', features: [{ geometry: WIRE }] },
  ]);
});

it('writeFieldsShapefileZip truncates text between characters and omits empty layers', async () => {
  const zip = writeFieldsShapefileZip({
    fields: [{ ...FIELD, name: '北'.repeat(200) }],
    hazards: [],
  });
  expect(Object.keys(unzipSync(zip))).toEqual(
    ['shp', 'shx', 'dbf', 'prj', 'cpg'].map(
      extension => `boundaries.${extension}`,
    ),
  );
  expect(await parseZip(Buffer.from(zip))).toMatchObject({
    features: [{ properties: { NAME: '北'.repeat(84) } }],
  });
});

it('writeFieldsKml keeps geometry and escapes text', () => {
  expect(kml(parseXml(writeFieldsKml(NAME, CONTENT))).features).toMatchObject([
    { geometry: BOUNDARY, properties: { name: NAME, CUSTOMER: '=1+1' } },
    {
      geometry: WIRE,
      properties: { name: 'Power line', NOTE: 'Low <b>wire</b>' },
    },
    { geometry: { type: 'Point', coordinates: [-99.98, 40] } },
  ]);
});

it('writeRouteGpx lists the stops in order without exponent notation', () => {
  const xml = writeRouteGpx('July 14', WAYPOINTS);
  expect(xml).toContain('lon="0.0000001"');
  expect(gpx(parseXml(xml)).features).toMatchObject([
    {
      properties: { name: 'July 14' },
      geometry: { coordinates: WAYPOINTS.map(({ point }) => point) },
    },
    ...WAYPOINTS.map(({ name }) => ({ properties: { name } })),
  ]);
});

it('writeRouteFpl restricts text to the characters and lengths of the schema', () => {
  const xml = writeRouteFpl('Tue, Jul 14', WAYPOINTS);
  expect(getElementTexts(xml, 'identifier')).toEqual(['1PENAS', '2ONEIL']);
  expect(getElementTexts(xml, 'waypoint-identifier')).toEqual([
    '1PENAS',
    '2ONEIL',
  ]);
  expect(getElementTexts(xml, 'comment')).toEqual([
    'PENA SONS AMP',
    'ONEIL NORTH QUARTER BY TH',
  ]);
  expect(getElementTexts(xml, 'country-code')).toEqual(['', '']);
  expect(getElementTexts(xml, 'lat')).toEqual(['40.25', '52']);
  expect(getElementTexts(xml, 'route-name')).toEqual(['TUE JUL 14']);
});

it('writeRouteFpl gives 300 stops unique identifiers and refuses 301', () => {
  const waypoints = range(301).map((): RouteWaypoint => ({
    name: '111111',
    point: [0, 0],
  }));
  expect(
    new Set(
      getElementTexts(writeRouteFpl('', waypoints.slice(1)), 'identifier'),
    ).size,
  ).toBe(300);
  expect(() => writeRouteFpl('', waypoints)).toThrow('at most 300 stops');
});

it('writeTrackGpx starts a segment at each gap and refuses a log without points', () => {
  const xml = writeTrackGpx(NAME, TRACK);
  expect(getElementTexts(xml, 'trkseg')).toHaveLength(2);
  expect(getElementTexts(xml, 'time')[2]).toBe('1970-01-01T00:00:10.000Z');
  expect(getElementTexts(xml, 'type')).toEqual(['spraying', 'spraying']);
  expect(() => writeTrackGpx(NAME, { ...TRACK, points: [] })).toThrow(
    'only swaths',
  );
});

it('writeTrackKml writes the track, its passes and imported swaths', () => {
  const { features } = kml(parseXml(writeTrackKml(NAME, TRACK)));
  expect(features.map(feature => feature.properties?.name)).toEqual([
    'Track',
    'Track',
    'Pass 1',
    'Swath 1',
  ]);
});

it('writeTrackGeoJson writes every value of a fix', () => {
  const { features } = JSON.parse(writeTrackGeoJson(NAME, TRACK));
  expect(features[1]).toEqual({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [0.001, 40] },
    properties: {
      time: '1970-01-01T00:00:01.000Z',
      altitudeM: 700.5,
      speedMps: 60,
      spraying: true,
    },
  });
  expect(features[4].geometry).toEqual(BOUNDARY);
});
