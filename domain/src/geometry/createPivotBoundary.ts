import { range } from 'es-toolkit';
import type { LonLat, Polygon } from '../model';
import { computeDestination } from './geodesic';
import { normalizeBearingDeg, RADIANS_PER_DEGREE, roundLonLat } from './units';

const MAX_STEP_DEG = 5;

/** The arc runs clockwise from start to end, in degrees true. Equal bearings mean a full circle. */
export interface PivotSector {
  startBearingDeg: number;
  endBearingDeg: number;
}

/** Returns a counterclockwise polygon with the area of the true circle or sector. */
export function createPivotBoundary(
  center: LonLat,
  radiusM: number,
  { startBearingDeg, endBearingDeg }: PivotSector = {
    startBearingDeg: 0,
    endBearingDeg: 0,
  },
): Polygon {
  const sweepDeg = normalizeBearingDeg(endBearingDeg - startBearingDeg) || 360;
  const stepCount = Math.ceil(sweepDeg / MAX_STEP_DEG);
  const stepDeg = sweepDeg / stepCount;
  const stepRad = stepDeg * RADIANS_PER_DEGREE;
  // Vertices on the circle itself would lose 0.16 ac of a quarter-mile pivot to the chords.
  const vertexRadiusM = radiusM * Math.sqrt(stepRad / Math.sin(stepRad));
  const arc = range(stepCount + 1).map(index =>
    roundLonLat(
      computeDestination(
        center,
        endBearingDeg - index * stepDeg,
        vertexRadiusM,
      ),
    ),
  );
  const ring = sweepDeg === 360 ? arc.slice(0, -1) : [center, ...arc];
  return { type: 'Polygon', coordinates: [[...ring, ring[0]!]] };
}
