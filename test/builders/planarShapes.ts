import type { LonLat, Polygon, TrackPoint } from '@swathline/domain';
import { chunk } from 'es-toolkit';
import { TEST_TIME_MS } from './defaults';

// Lengths of one degree on WGS84 at 40° N.
const METERS_PER_LON_DEGREE = 85_393.857;
const METERS_PER_LAT_DEGREE = 111_034.633;

/** The point at an offset from 40° N, 100° W. */
export function buildOffsetPoint(eastM: number, northM: number): LonLat {
  return [
    -100 + eastM / METERS_PER_LON_DEGREE,
    40 + northM / METERS_PER_LAT_DEGREE,
  ];
}

/** `offsetsM` alternates east and north. */
export function buildOffsetPath(offsetsM: number[]): LonLat[] {
  return chunk(offsetsM, 2).map(([eastM = 0, northM = 0]) =>
    buildOffsetPoint(eastM, northM),
  );
}

/** Closes each ring. */
export function buildOffsetPolygon(...rings: number[][]): Polygon {
  return {
    type: 'Polygon',
    coordinates: rings.map(ring =>
      buildOffsetPath([...ring, ...ring.slice(0, 2)]),
    ),
  };
}

export function buildRectangleRing(
  westM: number,
  southM: number,
  eastM: number,
  northM: number,
): number[] {
  return [westM, southM, eastM, southM, eastM, northM, westM, northM];
}

export function buildOffsetFix(
  elapsedSeconds: number,
  eastM: number,
  northM: number,
  spraying: boolean,
): TrackPoint {
  const [lon, lat] = buildOffsetPoint(eastM, northM);
  return {
    t: TEST_TIME_MS + elapsedSeconds * 1000,
    lat,
    lon,
    alt: 700,
    spd: 60,
    spraying,
  };
}
