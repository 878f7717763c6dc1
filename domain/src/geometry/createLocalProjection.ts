import geographiclib from 'geographiclib-geodesic';
import type { LonLat } from '../model';
import type { PlanarPoint } from './planar';
import { RADIANS_PER_DEGREE, wrapLongitude } from './units';

export interface LocalProjection {
  /** Returns meters east and north of the origin. */
  project(point: LonLat): PlanarPoint;
  unproject(point: PlanarPoint): LonLat;
}

/** Length of one degree of longitude and of latitude on WGS84 at `lat`. */
export function getMetersPerDegree(lat: number): PlanarPoint {
  const { a: semiMajorAxisM, f: flattening } = geographiclib.Constants.WGS84;
  const eccentricitySquared = flattening * (2 - flattening);
  const latRad = lat * RADIANS_PER_DEGREE;
  const divisor = 1 - eccentricitySquared * Math.sin(latRad) ** 2;
  const primeVerticalM =
    (semiMajorAxisM * RADIANS_PER_DEGREE) / Math.sqrt(divisor);
  return [
    primeVerticalM * Math.cos(latRad),
    (primeVerticalM * (1 - eccentricitySquared)) / divisor,
  ];
}

/**
 * Equirectangular projection with the ellipsoid's scale at `origin`. At 45°
 * latitude the east-west scale error is 0.016 % per kilometer north or south.
 */
export function createLocalProjection([
  originLon,
  originLat,
]: LonLat): LocalProjection {
  const [scaleX, scaleY] = getMetersPerDegree(originLat);
  return {
    project: point => [
      wrapLongitude(point[0] - originLon) * scaleX,
      (point[1] - originLat) * scaleY,
    ],
    unproject: point => [
      wrapLongitude(originLon + point[0] / scaleX),
      originLat + point[1] / scaleY,
    ],
  };
}
