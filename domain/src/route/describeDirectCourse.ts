import { formatDistance, formatDuration } from '../format';
import {
  computeBearingDeg,
  computeDistanceM,
  formatBearing,
  METERS_PER_NAUTICAL_MILE,
} from '../geometry';
import type { LonLat } from '../model';

/** About 3 mph, above the speed noise of a receiver at rest. */
export const MIN_MOVING_SPEED_MPS = 1.5;

export interface DirectCourse {
  bearingDeg: number;
  distanceM: number;
  /** "058°T · 4.6 NM", for every role. */
  text: string;
  /** At the present ground speed; null while stationary. */
  timeEnRouteText: string | null;
}

export function describeDirectCourse(
  origin: LonLat,
  destination: LonLat,
  speedMps = 0,
): DirectCourse {
  const bearingDeg = computeBearingDeg(origin, destination);
  const distanceM = computeDistanceM(origin, destination);
  return {
    bearingDeg,
    distanceM,
    text: `${formatBearing(bearingDeg)}T · ${formatDistance(distanceM / METERS_PER_NAUTICAL_MILE, 'NM')}`,
    timeEnRouteText:
      speedMps >= MIN_MOVING_SPEED_MPS
        ? formatDuration((1000 * distanceM) / speedMps)
        : null,
  };
}
