import {
  writeTrackGeoJson,
  writeTrackGpx,
  type LonLat,
} from '@swathline/domain';
import { expect, test } from 'vitest';
import { writeShapefileLayer } from '../../../../domain/src/cockpit/writeShapefileLayer';
import { buildBoundary } from '../../../../test/builders';
import {
  buildKml,
  buildKmlPolygon,
  buildZip,
} from '../../../../test/builders/importFiles';
import { readLogFile } from './readLogFile';

/** 07:00:00 in America/Chicago. */
const START_MS = Date.UTC(2027, 6, 1, 12);
const [FIRST_TIME, SECOND_TIME] = [
  '2027-07-01T12:00:00Z',
  '2027-07-01T12:00:01Z',
];
const EXPECTED_POINTS = [
  { t: START_MS, lat: 40.5, lon: -98.5 },
  { t: START_MS + 1000, lat: 40.75, lon: -98.25 },
];
const CSV = `lat,lon,time\n40.5,-98.5,${FIRST_TIME}\n40.75,-98.25,${SECOND_TIME}\n`;
const GX_TRACK = `<gx:Track><when>${FIRST_TIME}</when><when>${SECOND_TIME}</when><gx:coord> -98.5\t40.5 600</gx:coord><gx:coord>-98.25  40.75 600</gx:coord></gx:Track>`;

const readContent = (content: Uint8Array | string) =>
  readLogFile(Buffer.from(content), {
    timezone: 'America/Chicago',
    startAt: START_MS,
  });
const replaceTimes = (firstTime: string, secondTime: string) =>
  CSV.replace(FIRST_TIME, firstTime).replace(SECOND_TIME, secondTime);

test.each(
  Object.entries({
    'plain CSV': CSV,
    'tabs and CRLF': CSV.replaceAll(',', '\t').replaceAll('\n', '\r\n'),
    'semicolons and decimal commas': CSV.replaceAll(',', ';').replaceAll(
      '.',
      ',',
    ),
    'title, blank and total rows': `Spray log, July\n\n${CSV},,\nTotal,2,\n`,
    'a byte order mark': `\uFEFF${CSV}`,
    'UTF-16': Buffer.from(`\uFEFF${CSV}`, 'utf16le'),
    'other header spellings': CSV.replace(
      'lat,lon,time',
      '"GPS Latitude (deg)", LONGITUDE ,Time_Stamp',
    ),
    'X and Y headers': CSV.replace('lat,lon', 'Y,X'),
    'hemisphere letters and minutes': CSV.replace(
      '40.5,-98.5',
      '40 30.0 N,98 30.0 W',
    ),
    'hemisphere columns': CSV.replace('lat,lon', 'lat,N/S,lon,E/W')
      .replace('-98.5', 'N,98.5,W')
      .replace('-98.25', 'N,-98.25,W'),
    'two GPX tracks and a point without a position': `<gpx><trk><trkseg><trkpt lat="40.5" lon="-98.5"><time>${FIRST_TIME}</time></trkpt><trkpt/></trkseg></trk><trk><trkseg><trkpt lat="40.75" lon="-98.25"><time>${SECOND_TIME}</time></trkpt></trkseg></trk></gpx>`,
    'a negative number in parentheses': CSV.replace('-98.5', '(98.5)'),
    'rows without a fix': `${CSV}0,0,${SECOND_TIME}\n,,${SECOND_TIME}\n`,
    'local month-first times': replaceTimes(
      '7/1/2027 7:00:00 AM',
      '7/1/2027 7:00:01 AM',
    ),
    'local day-first times': replaceTimes(
      '01.07.2027 07:00:00',
      '01.07.2027 07:00:01',
    ),
    'times with an offset': replaceTimes(
      '2027-07-01 06:00:00-06:00',
      '2027-07-01 14:00:01+02',
    ),
    'epoch times': replaceTimes(`${START_MS / 1000}`, `${START_MS + 1000}`),
    'separate date and time columns': replaceTimes(
      '2027-07-01,12:00:00',
      '2027-07-01,12:00:01',
    ).replace('time', 'Date,Time (UTC)'),
    'zipped CSV': buildZip({ 'LOG.CSV': CSV }),
    'a KMZ gx:Track beside a marker and the field outline': buildZip({
      'doc.kml': buildKml(
        '<Point><coordinates>-98,40</coordinates></Point>',
        GX_TRACK,
        buildKmlPolygon(buildBoundary()),
      ),
    }),
  }),
)('reads the same two points from %s', (_name, content) => {
  expect(readContent(content)).toMatchObject({
    points: EXPECTED_POINTS.map(point => ({ ...point, spraying: false })),
    swaths: [],
  });
});

test.each([
  ['Spray', 'ON', 'off'],
  ['Boom State', '1', '0'],
  ['VRAPPRATEV', '12.8', '0'],
  ['Rate_Appld', '17.9', '0'],
  ['GPA', '2', '0'],
  ['Applied Rate (gal/ac)', '2.5', '0.0'],
])('takes the spray state from the column %s', (column, onValue, offValue) => {
  const { points } = readContent(
    `lat,lon,Target Rate,${column}\n40,-98,5,${onValue}\n40,-98,5,${offValue}\n`,
  );
  expect(points.map(point => point.spraying)).toEqual([true, false]);
});

test('converts measurements with a stated unit, and omits the others', () => {
  expect(
    readContent(
      'lat,lon,Alt (ft),Speed mph,Swath Width (m)\n40,-98,1 000.0,100,30.48\n',
    ),
  ).toMatchObject({
    points: [{ alt: 304.8, spd: expect.closeTo(44.704) }],
    swathWidthFt: 100,
  });
  expect(
    readContent('lat,lon,Alt,Speed,Swath Width\n40,-98,1000,100,60\n'),
  ).toMatchObject({
    points: [{ alt: null, spd: null }],
    swathWidthFt: null,
  });
});

test.each([writeTrackGpx, writeTrackGeoJson])(
  'round-trips the output of $name',
  writeTrack => {
    const points = EXPECTED_POINTS.map((point, index) => ({
      ...point,
      alt: 600,
      spd: null,
      spraying: index === 1,
    }));
    expect(
      readContent(writeTrack('North', { points, swaths: [] })).points,
    ).toEqual(points);
  },
);

test('orders the points of a shapefile by boom section, with the width unit of its sidecar', () => {
  const features = [0, 1, 2, 3].map(index => ({
    parts: [[[-98, 40 + index] as LonLat]],
    attributes: {
      SECTIONID: index % 2,
      IsoTime: index < 2 ? FIRST_TIME : SECOND_TIME,
      SWATHWIDTH: 30,
    },
  }));
  const log = readContent(
    buildZip({
      ...writeShapefileLayer('log', 'point', features),
      'log-Deere-Metadata.json': JSON.stringify({
        DataAttributes: [{ Name: 'SWATHWIDTH', Unit: 'ft' }],
      }),
    }),
  );
  expect(log.points.map(point => point.lat)).toEqual([40, 42, 41, 43]);
  expect(log.swathWidthFt).toBe(30);
});

test('counts a swath with rate 0 but does not keep it as sprayed', () => {
  const features = [5, 0].map(rate => ({
    parts: buildBoundary(0.3).coordinates,
    attributes: { RATE: rate },
  }));
  const log = readContent(
    buildZip(writeShapefileLayer('log', 'polygon', features)),
  );
  expect([log.swathCount, log.swaths.length]).toEqual([2, 1]);
});

test.each([
  [
    'a CSV without position columns',
    'a,b\n1,2\n',
    'no latitude and longitude columns',
  ],
  ['a CSV without rows', 'lat,lon\n', 'no track points'],
  [
    'projected coordinates',
    'Title\nx,y\n500000,4500000\n',
    'Row 3 has latitude "4500000"',
  ],
  ['a truncated CSV', CSV.slice(0, -25), 'cut short'],
  [
    'an unknown spray state',
    'lat,lon,spray\n40,-98,auto\n',
    '"spray" has the value "auto"',
  ],
  [
    'a field outline',
    buildKml(buildKmlPolygon(buildBoundary())),
    'not an as-applied log',
  ],
  [
    'a GPX route',
    '<gpx><rte><rtept lat="40" lon="-98"/></rte></gpx>',
    'no recorded track',
  ],
  [
    'a truncated GPX',
    '<gpx><trk><trkseg><trkpt lat="40" lon="-98"/>',
    'cut short',
  ],
])('refuses %s', (_name, content, expectedMessage) => {
  expect(() => readContent(content)).toThrow(expectedMessage);
});
