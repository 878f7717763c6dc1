import { expect, test } from 'vitest';
import {
  buildGeoJson,
  buildLayer,
  buildSquare,
  buildZip,
} from '../../../../test/builders/importFiles';
import { readBoundaryFile } from '../boundaries/readBoundaryFile';

const readContent = (content: Uint8Array | string) =>
  readBoundaryFile(Buffer.from(content));
const readAcres = (content: Uint8Array | string) =>
  readContent(content).fields.map(field => field.acres);

function buildUtm14Prj(
  datum: string,
  unit = '"Meter",1',
  falseEasting = 500_000,
) {
  return `PROJCS["UTM_14N",GEOGCS["GCS",DATUM[${datum}],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],PARAMETER["False_Easting",${falseEasting}],PARAMETER["False_Northing",0],PARAMETER["Central_Meridian",-99],PARAMETER["Scale_Factor",0.9996],PARAMETER["Latitude_Of_Origin",0],UNIT[${unit}]]`;
}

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
