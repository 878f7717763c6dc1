import type { Bounds, LonLat, Polygon } from '../model';
import { getMetersPerDegree } from './createLocalProjection';

// Bounds never wrap: those of a shape across the antimeridian span every longitude between its vertices.

/** For no points the result is inverted and infinite, so it contains and intersects nothing. */
export function computeBounds(points: readonly LonLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const point of points) {
    bounds[0] = Math.min(bounds[0], point[0]);
    bounds[1] = Math.min(bounds[1], point[1]);
    bounds[2] = Math.max(bounds[2], point[0]);
    bounds[3] = Math.max(bounds[3], point[1]);
  }
  return bounds;
}

export function computePolygonBounds(polygon: Polygon): Bounds {
  return computeBounds(polygon.coordinates[0] ?? []);
}

export function getBoundsCenter([west, south, east, north]: Bounds): LonLat {
  return [(west + east) / 2, (south + north) / 2];
}

/** Adds at least `marginM` on every side, clamped to valid coordinates. */
export function expandBounds(
  [west, south, east, north]: Bounds,
  marginM: number,
): Bounds {
  // A degree of latitude is shortest at the equator, and one of longitude nearest the pole.
  const marginLat = marginM / getMetersPerDegree(0)[1];
  const polewardLat = Math.min(90, Math.max(-south, north) + marginLat);
  const marginLon = marginM / getMetersPerDegree(polewardLat)[0];
  return [
    Math.max(-180, west - marginLon),
    Math.max(-90, south - marginLat),
    Math.min(180, east + marginLon),
    Math.min(90, north + marginLat),
  ];
}

export function doBoundsIntersect(first: Bounds, second: Bounds): boolean {
  return (
    first[0] <= second[2] &&
    second[0] <= first[2] &&
    first[1] <= second[3] &&
    second[1] <= first[3]
  );
}

export function isPointInBounds([lon, lat]: LonLat, bounds: Bounds): boolean {
  return doBoundsIntersect([lon, lat, lon, lat], bounds);
}
