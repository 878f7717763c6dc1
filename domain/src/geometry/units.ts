import { round } from 'es-toolkit';
import type { LonLat } from '../model';

export const METERS_PER_FOOT = 0.3048;
export const METERS_PER_MILE = 1609.344;
export const METERS_PER_NAUTICAL_MILE = 1852;
export const SQUARE_METERS_PER_ACRE = 4046.8564224;
export const MPS_PER_MPH = METERS_PER_MILE / 3600;
export const MPS_PER_KNOT = METERS_PER_NAUTICAL_MILE / 3600;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns acres rounded to 0.01. */
export function convertToAcres(areaM2: number): number {
  return Math.round((areaM2 / SQUARE_METERS_PER_ACRE) * 100) / 100;
}

/** Maps any angle to [0, 360). */
export function normalizeBearingDeg(angleDeg: number): number {
  return ((angleDeg % 360) + 360) % 360;
}

/** Maps a longitude, or a difference of two, to [-180, 180]. */
export function wrapLongitude(lon: number): number {
  return Math.abs(lon) <= 180 ? lon : lon - 360 * Math.round(lon / 360);
}

export function isValidLonLat(point: LonLat): boolean {
  return Math.abs(point[0]) <= 180 && Math.abs(point[1]) <= 90;
}

/** Rounds to 1e-8°, about 1 mm. Adding 0 turns -0, which JSON does not preserve, into 0. */
export function roundLonLat([lon, lat]: LonLat): LonLat {
  return [round(lon, 8) + 0, round(lat, 8) + 0];
}
