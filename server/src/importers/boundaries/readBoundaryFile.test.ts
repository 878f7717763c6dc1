import { randomBytes } from 'node:crypto';
import {
  writeFieldsKml,
  writeFieldsShapefileZip,
  type LonLat,
  type Polygon,
} from '@swathline/domain';
import { mapKeys, omit, range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { writeShapefileLayer } from '../../../../domain/src/cockpit/writeShapefileLayer';
import {
  buildBoundary,
  buildField,
  buildHazard,
} from '../../../../test/builders';
import {
  buildGeoJson,
  buildKml,
  buildKmlPolygon,
  buildZip,
} from '../../../../test/builders/importFiles';
import { readBoundaryFile } from './readBoundaryFile';

const buildRing = (acres: number, center?: LonLat) =>
  buildBoundary(acres, center).coordinates[0]!;
const buildSquare = (x: number, y: number, size: number): LonLat[] => [
  [x, y],
  [x, y + size],
  [x + size, y + size],
  [x + size, y],
  [x, y],
];
const buildLayer = (parts: LonLat[][], name = 'North') =>
  writeShapefileLayer('fields', 'polygon', [
    { parts, attributes: { NAME: name } },
  ]);
const readContent = (content: Uint8Array | string) =>
  readBoundaryFile(Buffer.from(content));
const readAcres = (content: Uint8Array | string) =>
  readContent(content).fields.map(field => field.acres);

const BOUNDARY = buildBoundary(160);
const RING = buildRing(160);
const KML = buildKml(buildKmlPolygon(BOUNDARY));
const LAYER = buildLayer([RING]);

function buildUtm14Prj(
  datum: string,
  unit = '"Meter",1',
  falseEasting = 500_000,
) {
  return `PROJCS["UTM_14N",GEOGCS["GCS",DATUM[${datum}],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",${falseEasting}],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",-99],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT[${unit}]]`;
}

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

describe('projections', () => {
  // On the central meridian, ground area is grid area divided by 0.9996².
  test('a .prj in US survey feet gives 160.13 ac for a grid square of 2,640 ft', () => {
    const prj = buildUtm14Prj(
      '"D_North_American_1983",SPHEROID["GRS_1980",6378137,298.257222101]',
      '"Foot_US",0.3048006096012192',
      1_640_416.667,
    );
    expect(
      readAcres(
        buildZip({
          ...buildLayer([buildSquare(1_640_000, 14_800_000, 2640)]),
          'fields.prj': prj,
        }),
      ),
    ).toEqual([160.13]);
  });

  test('a legacy crs member gives 247.30 ac for a grid square of 1 km', () => {
    const crs = {
      type: 'name',
      properties: { name: 'urn:ogc:def:crs:EPSG::26914' },
    };
    expect(
      readAcres(
        buildGeoJson(
          [
            [
              {
                type: 'Polygon',
                coordinates: [buildSquare(499_500, 4_500_000, 1000)],
              },
            ],
          ],
          { crs },
        ),
      ),
    ).toEqual([247.3]);
  });

  const readCentroid = (prj: string, [x, y] = [540_000, 4_500_000]) =>
    readContent(
      buildZip({
        ...buildLayer([buildSquare(x - 100, y - 100, 200)]),
        'fields.prj': prj,
      }),
    ).fields[0]?.centroid;

  test.each([
    [
      '"D_North_American_1927",\n  SPHEROID["Clarke_1866",6378206.4,294.9786982]',
      [-98.527251, 40.651785],
    ],
    [
      '"D_South_American_1969",SPHEROID["GRS_1967_Truncated",6378160,298.25]',
      [-98.527551, 40.649417],
    ],
  ])(
    'the datum %j is shifted to within 5 m of the position that GDAL computes',
    (datum, expected) => {
      expect(readCentroid(buildUtm14Prj(datum))).toEqual(
        expected.map(degrees => expect.closeTo(degrees, 4)),
      );
    },
  );

  test('a south-oriented grid counts west and south', () => {
    const prj = buildUtm14Prj(
      '"D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]',
      '"Meter",1',
      0,
    ).replace('Transverse_Mercator', '$&_South_Orientated');
    expect(readCentroid(prj, [40_000, 3_000_000])).toEqual(
      [-99.403598, -27.12189].map(degrees => expect.closeTo(degrees, 4)),
    );
  });

  test('a local datum without a known shift is refused', () => {
    expect(() =>
      readCentroid(
        buildUtm14Prj(
          '"D_Tokyo",SPHEROID["Bessel_1841",6377397.155,299.1528128]',
        ),
      ),
    ).toThrow('fields.prj is not supported');
  });
});

test.each([undefined, 'System', '1252', '88591'])(
  'decodes a single-byte .dbf with cpg=%s',
  cpg => {
    const layer = omit(buildLayer([RING], 'Pe?a'), ['fields.cpg']);
    const dbf = Buffer.from(layer['fields.dbf']!);
    dbf.write('Peña', dbf.indexOf('Pe?a'), 'latin1');
    const { fields } = readContent(
      buildZip({
        ...layer,
        'fields.dbf': dbf,
        ...(cpg && { 'fields.cpg': cpg }),
      }),
    );
    expect(fields[0]?.values).toEqual(['Peña']);
  },
);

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
