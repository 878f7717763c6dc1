import geographiclib from 'geographiclib-geodesic';
import type { LonLat, Polygon } from '../model';
import {
  convertToAcres,
  METERS_PER_NAUTICAL_MILE,
  normalizeBearingDeg,
} from './units';

const { WGS84, AZIMUTH, DISTANCE } = geographiclib.Geodesic;

export function computeDistanceM(from: LonLat, to: LonLat): number {
  return WGS84.Inverse(from[1], from[0], to[1], to[0], DISTANCE).s12!;
}

export function computeDistanceNm(from: LonLat, to: LonLat): number {
  return computeDistanceM(from, to) / METERS_PER_NAUTICAL_MILE;
}

/** Initial true bearing in [0, 360). */
export function computeBearingDeg(from: LonLat, to: LonLat): number {
  return normalizeBearingDeg(
    WGS84.Inverse(from[1], from[0], to[1], to[0], AZIMUTH).azi1!,
  );
}

export function computeDestination(
  from: LonLat,
  bearingDeg: number,
  distanceM: number,
): LonLat {
  const { lon2, lat2 } = WGS84.Direct(from[1], from[0], bearingDeg, distanceM);
  return [lon2!, lat2!];
}

function computeRingAreaM2(ring: readonly LonLat[]): number {
  const accumulator = WGS84.Polygon();
  ring.forEach(point => accumulator.AddPoint(point[1], point[0]));
  return Math.abs(accumulator.Compute(false, true).area!);
}

/** Area on the WGS84 ellipsoid, holes subtracted, rounded to 0.01. Winding is ignored. */
export function computeAcres(polygon: Polygon): number {
  return convertToAcres(
    polygon.coordinates.reduce(
      (areaM2, ring, index) =>
        areaM2 + (index === 0 ? 1 : -1) * computeRingAreaM2(ring),
      0,
    ),
  );
}
