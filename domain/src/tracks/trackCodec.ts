import { concatBytes } from '@noble/hashes/utils.js';
import { isNotNil } from 'es-toolkit';
import { RefusalError } from '../api';
import type { LonLat, Polygon } from '../model';
import { decodeColumn, encodeColumn } from './columnCodec';
import type { TrackLog, TrackLogPoint } from './trackLog';
import { encodeVarints, VarintReader } from './varint';

// Layout: signature, version, and the counts of points, swaths, rings and
// vertices as varints; then the columns in the order that encodeTrack lists.

const SIGNATURE = 0x535754;
const FORMAT_VERSION = 1;

const MAX_TRACK_POINTS = 1_000_000;
const MAX_SWATH_VERTICES = 2_000_000;

/** A value in [min, max] is stored as round(value × scale). */
const COLUMN_FORMATS = {
  time: { scale: 1, min: 0, max: Date.UTC(9999, 0, 1) },
  latitude: { scale: 1e6, min: -90, max: 90 },
  longitude: { scale: 1e6, min: -180, max: 180 },
  altitude: { scale: 10, min: -1e9, max: 1e9 },
  speed: { scale: 10, min: -1e9, max: 1e9 },
  flag: { scale: 1, min: 0, max: 1 },
  'swath size': { scale: 1, min: 1, max: MAX_SWATH_VERTICES },
};
type ColumnType = keyof typeof COLUMN_FORMATS;

function encodeValues(type: ColumnType, values: readonly number[]): Uint8Array {
  const { scale, min, max } = COLUMN_FORMATS[type];
  return encodeColumn(
    values.map(value => {
      if (!(value >= min && value <= max)) {
        throw new RefusalError(
          'invalid_payload',
          `This track has an impossible ${type}: ${value}.`,
        );
      }
      return Math.round(value * scale);
    }),
  );
}

function decodeValues(
  reader: VarintReader,
  type: ColumnType,
  count: number,
): Float64Array {
  const { scale, min, max } = COLUMN_FORMATS[type];
  const values = decodeColumn(reader, count, min * scale, max * scale);
  return scale === 1 ? values : values.map(value => value / scale);
}

/** Writes a column of presence flags, then a column of the non-null values. */
function encodeNullableValues(
  type: ColumnType,
  values: readonly (number | null)[],
): Uint8Array {
  return concatBytes(
    encodeColumn(values.map(value => (value === null ? 0 : 1))),
    encodeValues(type, values.filter(isNotNil)),
  );
}

function decodeNullableValues(
  reader: VarintReader,
  type: ColumnType,
  count: number,
): (number | null)[] {
  const flags = Array.from(decodeValues(reader, 'flag', count));
  const values = decodeValues(reader, type, flags.filter(Boolean).length);
  let index = 0;
  return flags.map(flag => (flag ? values[index++]! : null));
}

/**
 * Equal input gives equal bytes. Positions are rounded to 1e-6°, times to
 * 1 ms, altitudes to 0.1 m and speeds to 0.1 m/s. Throws RefusalError for
 * input that `decodeTrack` would refuse.
 */
export function encodeTrack(
  points: readonly TrackLogPoint[],
  swaths: readonly Polygon[] = [],
): Uint8Array {
  const rings = swaths.flatMap(swath => swath.coordinates);
  const vertices = rings.flat();
  if (
    points.length > MAX_TRACK_POINTS ||
    vertices.length > MAX_SWATH_VERTICES
  ) {
    throw new RefusalError(
      'payload_too_large',
      'This log has too many points. Export one field at a time.',
    );
  }
  return concatBytes(
    encodeVarints([
      SIGNATURE,
      FORMAT_VERSION,
      points.length,
      swaths.length,
      rings.length,
      vertices.length,
    ]),
    encodeNullableValues(
      'time',
      points.map(point => point.t),
    ),
    encodeValues(
      'latitude',
      points.map(point => point.lat),
    ),
    encodeValues(
      'longitude',
      points.map(point => point.lon),
    ),
    encodeNullableValues(
      'altitude',
      points.map(point => point.alt),
    ),
    encodeNullableValues(
      'speed',
      points.map(point => point.spd),
    ),
    encodeColumn(points.map(point => (point.spraying ? 1 : 0))),
    encodeValues(
      'swath size',
      swaths.map(swath => swath.coordinates.length),
    ),
    encodeValues(
      'swath size',
      rings.map(ring => ring.length),
    ),
    encodeValues(
      'longitude',
      vertices.map(vertex => vertex[0]),
    ),
    encodeValues(
      'latitude',
      vertices.map(vertex => vertex[1]),
    ),
  );
}

function decodePoints(reader: VarintReader, count: number): TrackLogPoint[] {
  const times = decodeNullableValues(reader, 'time', count);
  const latitudes = decodeValues(reader, 'latitude', count);
  const longitudes = decodeValues(reader, 'longitude', count);
  const altitudes = decodeNullableValues(reader, 'altitude', count);
  const speeds = decodeNullableValues(reader, 'speed', count);
  const sprayFlags = decodeValues(reader, 'flag', count);
  return times.map((t, index) => ({
    t,
    lat: latitudes[index]!,
    lon: longitudes[index]!,
    alt: altitudes[index] ?? null,
    spd: speeds[index] ?? null,
    spraying: sprayFlags[index] === 1,
  }));
}

function splitBySizes<Item>(items: Item[], sizes: Float64Array): Item[][] {
  let offset = 0;
  const groups = Array.from(sizes, size =>
    items.slice(offset, (offset += size)),
  );
  if (offset !== items.length) {
    throw new RangeError(
      `sum of sizes: expected ${items.length}, received ${offset}`,
    );
  }
  return groups;
}

function decodeSwaths(
  reader: VarintReader,
  swathCount: number,
  ringCount: number,
  vertexCount: number,
): Polygon[] {
  const swathSizes = decodeValues(reader, 'swath size', swathCount);
  const ringSizes = decodeValues(reader, 'swath size', ringCount);
  const longitudes = decodeValues(reader, 'longitude', vertexCount);
  const latitudes = decodeValues(reader, 'latitude', vertexCount);
  const vertices = Array.from(longitudes, (lon, index): LonLat => [
    lon,
    latitudes[index]!,
  ]);
  return splitBySizes(splitBySizes(vertices, ringSizes), swathSizes).map(
    coordinates => ({ type: 'Polygon', coordinates }),
  );
}

export interface TrackDecodeLimits {
  maxPointCount?: number;
  maxSwathVertexCount?: number;
}

/** Throws RefusalError for malformed input. The limits are checked before anything is decompressed. */
export function decodeTrack(
  bytes: Uint8Array,
  {
    maxPointCount = MAX_TRACK_POINTS,
    maxSwathVertexCount = MAX_SWATH_VERTICES,
  }: TrackDecodeLimits = {},
): TrackLog {
  const reader = new VarintReader(bytes);
  try {
    reader.readInRange(SIGNATURE, SIGNATURE);
    if (reader.readInRange(1, Infinity) > FORMAT_VERSION) {
      throw new RefusalError(
        'file_unreadable',
        'This track needs a newer version of Swathline.',
      );
    }
    const pointCount = reader.readInRange(
      0,
      Math.min(maxPointCount, MAX_TRACK_POINTS),
    );
    const swathCount = reader.readInRange(0, maxSwathVertexCount);
    const ringCount = reader.readInRange(swathCount, maxSwathVertexCount);
    const vertexCount = reader.readInRange(ringCount, maxSwathVertexCount);
    const points = decodePoints(reader, pointCount);
    const swaths = decodeSwaths(reader, swathCount, ringCount, vertexCount);
    reader.assertEnd();
    return { points, swaths };
  } catch (cause) {
    throw cause instanceof RefusalError
      ? cause
      : Object.assign(
          new RefusalError('file_unreadable', 'This track file is damaged.'),
          { cause },
        );
  }
}
