import { normalizeBearingDeg } from './units';

// prettier-ignore
const COMPASS_POINTS = [
  'N', 'NNE', 'NE', 'ENE', 'E', 'ESE', 'SE', 'SSE',
  'S', 'SSW', 'SW', 'WSW', 'W', 'WNW', 'NW', 'NNW',
] as const;

export type CompassPoint = (typeof COMPASS_POINTS)[number];

export function getCompassPoint(
  bearingDeg: number,
  pointCount: 8 | 16 = 8,
): CompassPoint {
  const sectorIndex =
    Math.round((normalizeBearingDeg(bearingDeg) / 360) * pointCount) %
    pointCount;
  return COMPASS_POINTS[(sectorIndex * COMPASS_POINTS.length) / pointCount]!;
}

/** Three digits from "001°" to "360°": in aviation, north is 360. */
export function formatBearing(bearingDeg: number): string {
  return `${String(Math.round(normalizeBearingDeg(bearingDeg)) || 360).padStart(3, '0')}°`;
}
