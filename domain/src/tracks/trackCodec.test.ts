import { attempt, range } from 'es-toolkit';
import fc from 'fast-check';
import { deflateRawSync } from 'node:zlib';
import { expect, it } from 'vitest';
import { decodeTrack, encodeTrack } from '.';
import { buildOffsetFix } from '../../../test/builders/planarShapes';
import { RefusalError } from '../api';
import { encodeVarints } from './varint';

const SIGNATURE = 0x535754;
const POINT = {
  t: 1_784_030_400_123,
  lat: 40.1234564,
  lon: -100.9876546,
  alt: 701.26,
  spd: 61.04,
  spraying: true,
};
const CURVE = range(200).map(index =>
  buildOffsetFix(index, 500 * Math.sin(index / 9), index * 3, index % 20 < 12),
);

function createScaledArbitrary(min: number, max: number, scale: number) {
  return fc
    .integer({ min: min * scale, max: max * scale })
    .map(value => value / scale);
}

it('decodeTrack inverts encodeTrack for any points and swaths', () => {
  const lat = createScaledArbitrary(-90, 90, 1e6);
  const lon = createScaledArbitrary(-180, 180, 1e6);
  const point = fc.record({
    t: fc.option(fc.integer({ min: 0, max: Date.UTC(9999, 0, 1) })),
    lat,
    lon,
    alt: fc.option(createScaledArbitrary(-400, 9000, 10)),
    spd: fc.option(createScaledArbitrary(0, 300, 10)),
    spraying: fc.boolean(),
  });
  const swath = fc.record({
    type: fc.constant('Polygon' as const),
    coordinates: fc.array(fc.array(fc.tuple(lon, lat), { minLength: 4 }), {
      minLength: 1,
      maxLength: 3,
    }),
  });
  fc.assert(
    fc.property(fc.array(point), fc.array(swath), (points, swaths) => {
      expect(decodeTrack(encodeTrack(points, swaths))).toEqual({
        points,
        swaths,
      });
    }),
    { seed: 1, numRuns: 200 },
  );
});

it('encodeTrack rounds to 1e-6°, 0.1 m and 0.1 m/s', () => {
  expect(decodeTrack(encodeTrack([POINT])).points).toEqual([
    { ...POINT, lat: 40.123456, lon: -100.987655, alt: 701.3, spd: 61 },
  ]);
});

it('encodeTrack gives the same bytes for a decoded track', () => {
  const bytes = encodeTrack(CURVE);
  expect(encodeTrack(decodeTrack(bytes).points)).toEqual(bytes);
  expect(bytes.length).toBeLessThan(3 * CURVE.length);
});

it('decodeTrack reads the version 1 layout', () => {
  const constantColumns = [
    1, 5000, 40_500_000, -100_250_000, 1, 7012, 0, 0, 1, 0, 0, 0, 0,
  ].flatMap(bias => [0, bias, 0]);
  expect(
    decodeTrack(encodeVarints([SIGNATURE, 1, 1, 0, 0, 0, ...constantColumns]))
      .points,
  ).toEqual([
    { t: 5000, lat: 40.5, lon: -100.25, alt: 701.2, spd: null, spraying: true },
  ]);
});

it('the codec carries 200,000 points without times', () => {
  const points = range(200_000).map(index => ({
    ...POINT,
    t: null,
    lat: ((index * index) % 99_991) / 1e6,
  }));
  const decoded = decodeTrack(encodeTrack(points)).points;
  expect(decoded).toHaveLength(points.length);
  expect(
    decoded.every(
      ({ t, lat }, index) => t === null && lat === points[index]!.lat,
    ),
  ).toBe(true);
});

it.each([{ lat: 91 }, { lon: NaN }, { t: -1 }, { alt: Infinity }])(
  'encodeTrack refuses %o',
  overrides => {
    expect(() => encodeTrack([{ ...POINT, ...overrides }])).toThrow(
      RefusalError,
    );
  },
);

it('decodeTrack refuses every truncation, and trailing bytes', () => {
  const bytes = encodeTrack(CURVE);
  for (const byteLength of range(bytes.length)) {
    expect(() => decodeTrack(bytes.subarray(0, byteLength))).toThrow(
      RefusalError,
    );
  }
  expect(() => decodeTrack(Uint8Array.of(...bytes, 0))).toThrow(RefusalError);
});

it('decodeTrack refuses a corrupted byte or returns values in range', () => {
  const bytes = encodeTrack(CURVE);
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.nat(255), (offset, value) => {
      const [error, log] = attempt(() =>
        decodeTrack(
          bytes.map((byte, index) => (index === offset ? value : byte)),
        ),
      );
      expect(
        log?.points.every(
          ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
        ) ?? error instanceof RefusalError,
      ).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});

it('decodeTrack stops inflating a column that exceeds its point count', () => {
  const oversizedColumn = deflateRawSync(Buffer.alloc(50_000_000));
  const header = encodeVarints([
    SIGNATURE,
    1,
    10,
    0,
    0,
    0,
    0,
    0,
    oversizedColumn.length,
  ]);
  const [error] = attempt(() =>
    decodeTrack(Buffer.concat([header, oversizedColumn])),
  );
  expect(error).toMatchObject({
    code: 'file_unreadable',
    cause: { message: expect.stringContaining('maxByteLength=80') },
  });
});

it('decodeTrack refuses more points than the limit', () => {
  expect(() =>
    decodeTrack(encodeVarints([SIGNATURE, 1, 2 ** 40, 0, 0, 0])),
  ).toThrow(RefusalError);
  expect(() => decodeTrack(encodeTrack(CURVE), { maxPointCount: 199 })).toThrow(
    RefusalError,
  );
});

it('decodeTrack names a newer format version as the cause', () => {
  expect(() => decodeTrack(encodeVarints([SIGNATURE, 2]))).toThrow(
    'newer version',
  );
});
