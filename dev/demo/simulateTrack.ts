import {
  isPointInPolygon,
  type Polygon,
  type TrackPoint,
} from '@swathline/domain';
import { advanceTrip, type TripStep } from '../simulator/advanceTrip';
import { planSprayTrip, type SprayProfile } from '../simulator/planTrips';
import { GROUND_ELEVATION_M } from './sectionGrid';

/** A 1 Hz track of spray passes over `boundary`, with the spray on inside it. */
export function simulateTrack(
  boundary: Polygon,
  profile: SprayProfile,
  startTimeMs: number,
): TrackPoint[] {
  const trip = planSprayTrip(boundary.coordinates[0]!, profile);
  const points: TrackPoint[] = [];
  let step: TripStep = { position: trip.waypoints[0]!, headingDeg: null, trip };
  while (step.trip) {
    const [lon, lat] = step.position;
    points.push({
      t: startTimeMs + points.length * 1000,
      lon,
      lat,
      alt: GROUND_ELEVATION_M,
      spd: trip.speedMps,
      spraying: isPointInPolygon(step.position, boundary),
    });
    step = advanceTrip(step.position, step.trip);
  }
  return points;
}
