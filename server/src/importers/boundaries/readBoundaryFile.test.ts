import { randomBytes } from 'node:crypto';
import {
  writeFieldsKml,
  writeFieldsShapefileZip,
  type LonLat,
  type Polygon,
} from '@swathline/domain';
import { mapKeys, omit, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import {
  buildBoundary,
  buildField,
  buildHazard,
} from '../../../../test/builders';
import {
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildLayer,
  buildSquare,
  buildZip,
} from '../../../../test/builders/importFiles';
import { readBoundaryFile } from './readBoundaryFile';

const buildRing = (acres: number, center?: LonLat) =>
  buildBoundary(acres, center).coordinates[0]!;
const readContent = (content: Uint8Array | string) =>
  readBoundaryFile(Buffer.from(content));
const readAcres = (content: Uint8Array | string) =>
  readContent(content).fields.map(field => field.acres);

const BOUNDARY = buildBoundary(160);
const RING = buildRing(160);
const KML = buildKml(buildKmlPolygon(BOUNDARY));
const LAYER = buildLayer([RING]);

test.each(
  Object.entries({
    'KML with one coordinate per line': buildKml(
      buildKmlPolygon(BOUNDARY, ring => `\r\n${ring.join('\r\n')}\r\n`),
    ),
    'KML with tabs and Z values': buildKml(
      buildKmlPolygon(BOUNDARY, ring =>
        ring.map(point => `${point},540`).join('\t'),
      ),
    ),
    'KML with spaces after commas': buildKml(
      buildKmlPolygon(BOUNDARY, ring => ring.join(' ').replaceAll(',', ', ')),
    ),
    'KML with a namespace prefix': KML.replace(/<(\/?)(?=\w)/g, '<$1kml:'),
    'KML with a byte order mark': `\uFEFF${KML}`,
    'KML in UTF-16': Buffer.from(`\uFEFF${KML}`, 'utf16le'),
    'KML with commas between tuples': buildKml(
      buildKmlPolygon(BOUNDARY, ring => ring.join(', ')),
    ),
    'ArcGIS KML with an undeclared prefix': KML.replace(
      '<Document>',
      '<Document xsi:schemaLocation="kml22.xsd">',
    ),
    'a closed line': buildKml(
      `<LineString><coordinates>${RING.join(' ')}</coordinates></LineString>`,
    ),
    KMZ: buildZip({ 'doc.kml': KML, 'files/icon.png': 'PNG' }),
    'a bare GeoJSON geometry': JSON.stringify(BOUNDARY),
    'GeoJSON with numbers as text': JSON.stringify(BOUNDARY).replace(
      /-?[\d.]+/g,
      '"$&"',
    ),
    'upper-case extensions': buildZip(
      mapKeys(LAYER, (_, name) => name.toUpperCase()),
    ),
    'a zip made on a Mac': buildZip({
      '__MACOSX/._fields.shp': 'metadata',
      '._fields.shp': 'metadata',
      ...LAYER,
    }),
    'a shapefile in degrees without .prj': buildZip(
      omit(LAYER, ['fields.prj']),
    ),
    'a zip inside a zip': buildZip({ 'farm.zip': buildZip(LAYER) }),
    'one boundary in two formats': buildZip({ ...LAYER, 'fields.kml': KML }),
  }),
)('reads one field of 160 ac from %s', (_name, content) => {
  expect(readAcres(content)).toEqual([160]);
});

describe('rings', () => {
  test('a hole that touches the outer ring at one corner stays a hole', () => {
    // The triangle has a base of half the diagonal and a height of half the diagonal: a quarter of the area.
    const [, southEast, , northWest] = buildRing(40);
    const rings = [RING, [RING[0]!, southEast!, northWest!, RING[0]!]];
    expect(readAcres(buildZip(buildLayer(rings)))).toEqual([120]);
    expect(
      readAcres(
        buildKml(buildKmlPolygon({ type: 'Polygon', coordinates: rings })),
      ),
    ).toEqual([120]);
  });

  test('a KML hole never becomes the outer ring', () => {
    const hole = `<innerBoundaryIs><LinearRing><coordinates>${buildRing(40).join(' ')}</coordinates></LinearRing></innerBoundaryIs>`;
    const polygons = [
      buildKmlPolygon(BOUNDARY),
      buildKmlPolygon(BOUNDARY, () => ''),
    ];
    expect(
      readAcres(
        buildKml(...polygons).replaceAll('<Polygon>', `<Polygon>${hole}`),
      ),
    ).toEqual([120]);
  });

  test.each([
    [1e-5, [120, 10]],
    [1e-3, [10]],
  ])(
    'a corner loop of %d° leaves fields of %j ac',
    (sizeDeg, expectedAcres) => {
      // The west and south edges overshoot the south-west corner and cross there.
      const [lon, lat] = RING[0]!;
      const ring = [
        [lon - sizeDeg, lat],
        ...RING.slice(1, -1),
        [lon, lat - sizeDeg],
      ];
      expect(
        readAcres(
          buildGeoJson([
            [{ type: 'Polygon', coordinates: [ring, buildRing(40)] }],
            [buildBoundary(10)],
          ]),
        ),
      ).toEqual(expectedAcres);
    },
  );

  test('shapefile rings of any order and winding group into parts, holes and islands', () => {
    const rings = [
      buildRing(40),
      RING,
      buildRing(80, [-97, 41]).reverse(),
      buildRing(10),
    ];
    expect(readAcres(buildZip(buildLayer(rings)))).toEqual([120, 80, 10]);
  });
});

test('lists every skipped placemark with its reason, beside the valid one', () => {
  const crossedBoundary: Polygon = {
    type: 'Polygon',
    coordinates: [[0, 2, 1, 3, 0].map(index => RING[index]!)],
  };
  const file = readContent(
    buildKml(
      `<name>Empty</name>${buildKmlPolygon(BOUNDARY, () => '')}`,
      `<name>Smith & Sons</name>${buildKmlPolygon(BOUNDARY)}`,
      `<Point><coordinates>${RING[0]}</coordinates></Point>`,
      `<name>Lane</name><LineString><coordinates>${RING.slice(0, 4).join(' ')}</coordinates></LineString>`,
      buildKmlPolygon(crossedBoundary),
      buildKmlPolygon(buildBoundary(6000)),
    ),
  );
  expect(file.fields).toMatchObject([{ acres: 160, values: ['Smith & Sons'] }]);
  expect(
    file.skipped.map(({ label, reason }) => `${label}: ${reason}`),
  ).toEqual([
    'Empty: This has no coordinates, or too few for a boundary.',
    'Shape 3: This is a point, not a boundary.',
    'Lane: This line does not close, so it is not a boundary.',
    'Shape 5: This boundary crosses itself.',
    'Shape 6: A field must be under 5,000 acres.',
  ]);
});

test('a GeoJSON feature with malformed coordinates is skipped alone', () => {
  const file = readContent(
    buildGeoJson([
      [{ type: 'Polygon', coordinates: [1, 2] }],
      [{ type: 'MultiPolygon' }],
      [null],
      [BOUNDARY],
    ]),
  );
  expect([file.fields.length, file.skipped.length]).toEqual([1, 3]);
});

test('round-trips the shapefile and the KML that the app exports', () => {
  const boundary: Polygon = {
    type: 'Polygon',
    coordinates: [RING, buildRing(10)],
  };
  const content = {
    fields: [buildField({ name: 'Peña <Norte>', customer: 'A & B', boundary })],
    hazards: [buildHazard()],
  };
  for (const file of [
    writeFieldsShapefileZip(content),
    writeFieldsKml('Day', content),
  ]) {
    const { fields } = readContent(file);
    expect(
      fields.map(({ acres, values }) => [acres, values[0], values[1]]),
    ).toEqual([[150, 'Peña <Norte>', 'A & B']]);
  }
});

function buildZipWithDeclaredSize(byteCount: number): Buffer {
  // Incompressible content keeps the declared size within deflate's maximum ratio of 1032:1.
  const zip = buildZip({ 'doc.kml': randomBytes(byteCount / 1000) });
  const uncompressedSizeOffset = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(byteCount, uncompressedSizeOffset);
  return zip;
}

const buildGrid = (count: number, acres: number, properties?: object) =>
  buildGeoJson(
    range(count).map(index => [
      buildBoundary(acres, [-98 + index / 1000, 40]),
      properties,
    ]),
  );

test.each<[string, Uint8Array | string, string]>([
  ['an empty file', '', 'is empty'],
  ['a PDF', '%PDF-1.7', 'not a boundary file'],
  ['a bare .shp', LAYER['fields.shp']!, 'Zip the .shp'],
  [
    'a truncated zip',
    buildZip(LAYER).subarray(0, 300),
    'zip file is damaged or cut short',
  ],
  [
    'a truncated .shp',
    buildZip({ ...LAYER, 'fields.shp': LAYER['fields.shp']!.slice(0, -16) }),
    'fields.shp is damaged',
  ],
  [
    'a truncated .dbf',
    buildZip({ ...LAYER, 'fields.dbf': LAYER['fields.dbf']!.slice(0, -4) }),
    'fields.dbf is damaged',
  ],
  [
    'truncated KML',
    KML.replace('</Document></kml>', ''),
    'KML file is damaged',
  ],
  [
    'truncated GeoJSON',
    buildGrid(2, 2).slice(0, -2),
    'GeoJSON file is damaged',
  ],
  [
    'a projected shapefile without .prj',
    buildZip(
      omit(buildLayer([buildSquare(500_000, 4_500_000, 100)]), ['fields.prj']),
    ),
    'no .prj',
  ],
  [
    'an unknown projection',
    buildZip({ ...LAYER, 'fields.prj': 'unknown' }),
    'projection in fields.prj',
  ],
  [
    '201 MB of unzipped content',
    buildZipWithDeclaredSize(201_000_000),
    'over 200 MB when unzipped',
  ],
  ['10,001 fields', buildGrid(10_001, 2), 'more than 10,000 fields'],
  [
    'points',
    buildGeoJson([[{ type: 'Point', coordinates: RING[0] }]]),
    'only points',
  ],
  [
    'swath polygons',
    buildGrid(50, 0.3, { AppliedRate: 5 }),
    'swaths of an as-applied log',
  ],
])('refuses %s', (_name, content, expectedMessage) => {
  expect(() => readContent(content)).toThrow(expectedMessage);
});
