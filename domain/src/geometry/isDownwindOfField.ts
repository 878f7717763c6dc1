import type { LonLat, Polygon } from '../model';
import { createLocalProjection } from './createLocalProjection';
import { findCrossing, getSegments, type Segment } from './planar';
import { RADIANS_PER_DEGREE } from './units';

/** A wind given as one of 8 compass points can be this far from the true direction. */
const DRIFT_HALF_ANGLE_DEG = 22.5;
const UPWIND_RAY_LENGTH_M = 1e6;

/** Whether any part of the field lies in the sector upwind of `point`. A point inside the outer ring always is. */
export function isDownwindOfField(
  point: LonLat,
  boundary: Polygon,
  windFromDeg: number,
): boolean {
  const ring = boundary.coordinates[0]!.map(
    createLocalProjection(point).project,
  );
  const upwindX = Math.sin(windFromDeg * RADIANS_PER_DEGREE);
  const upwindY = Math.cos(windFromDeg * RADIANS_PER_DEGREE);
  const upwindRay: Segment = [
    [0, 0],
    [upwindX * UPWIND_RAY_LENGTH_M, upwindY * UPWIND_RAY_LENGTH_M],
  ];
  const minCosine = Math.cos(DRIFT_HALF_ANGLE_DEG * RADIANS_PER_DEGREE);
  // An edge that passes through the sector without a vertex in it crosses the sector's axis.
  return (
    ring.some(
      ([x, y]) => x * upwindX + y * upwindY >= minCosine * Math.hypot(x, y),
    ) || getSegments(ring).some(edge => findCrossing(edge, upwindRay))
  );
}
