import {
  computeBearingDeg,
  computeDestination,
  computeDistanceM,
  type LonLat,
} from '@swathline/domain';
import type { Trip } from './deviceState';

export interface TripStep {
  position: LonLat;
  headingDeg: number | null;
  /** null once the last waypoint is reached. */
  trip: Trip | null;
}

/** Moves one second along `trip`. */
export function advanceTrip(
  start: LonLat,
  { waypoints, speedMps }: Trip,
): TripStep {
  let position = start;
  let headingDeg = null;
  let remainingM = speedMps;
  for (const [index, waypoint] of waypoints.entries()) {
    const legM = computeDistanceM(position, waypoint);
    headingDeg = computeBearingDeg(position, waypoint);
    if (legM > remainingM) {
      return {
        position: computeDestination(position, headingDeg, remainingM),
        headingDeg,
        trip: { waypoints: waypoints.slice(index), speedMps },
      };
    }
    remainingM -= legM;
    position = waypoint;
  }
  return { position, headingDeg, trip: null };
}
