import {
  createLocalProjection,
  METERS_PER_FOOT,
  MPS_PER_MPH,
  type LonLat,
  type PlanarPoint,
} from '@swathline/domain';
import { range, windowed } from 'es-toolkit';
import type { Trip } from './deviceState';

export const SPRAY_PROFILES = {
  aerial: { speedMph: 140, swathWidthFt: 66, turnLengthM: 330 },
  ground: { speedMph: 14, swathWidthFt: 120, turnLengthM: 12 },
};
export type SprayProfile = typeof SPRAY_PROFILES.aerial;

const ROAD_SPEED_MPH = 50;

/** The northings at which the line x = `eastM` crosses `ring`. */
function findCrossings(ring: PlanarPoint[], eastM: number): number[] {
  return windowed([...ring, ring[0]!], 2).flatMap(edge => {
    const [[startX, startY], [endX, endY]] = edge as [PlanarPoint, PlanarPoint];
    const fraction = (eastM - startX) / (endX - startX);
    return fraction >= 0 && fraction <= 1
      ? [startY + fraction * (endY - startY)]
      : [];
  });
}

/** North-south passes over `outerRing`, one swath apart, joined by teardrop turns. */
export function planSprayTrip(
  outerRing: LonLat[],
  { speedMph, swathWidthFt, turnLengthM }: SprayProfile,
  maxPassCount = Infinity,
): Trip {
  const projection = createLocalProjection(outerRing[0]!);
  const ring = outerRing.map(projection.project);
  const eastings = ring.map(([eastM]) => eastM);
  const swathM = swathWidthFt * METERS_PER_FOOT;
  const westM = Math.min(...eastings);
  const widthM = Math.max(...eastings) - westM;
  const passCount = Math.ceil(widthM / swathM);

  const waypoints = range(Math.min(passCount, maxPassCount)).flatMap(
    (index): PlanarPoint[] => {
      const eastM = westM + ((index + 0.5) * widthM) / passCount;
      const direction = index % 2 === 0 ? 1 : -1;
      const crossings = findCrossings(ring, eastM).sort(
        (first, second) => (first - second) * direction,
      );
      const turnM = direction * turnLengthM;
      const exitM = crossings.at(-1)!;
      return [
        [eastM, crossings[0]! - 0.3 * turnM],
        [eastM, exitM + 0.3 * turnM],
        [eastM - 0.2 * turnLengthM, exitM + 0.7 * turnM],
        [eastM - 0.1 * turnLengthM, exitM + turnM],
        [eastM + 0.15 * turnLengthM, exitM + turnM],
        [eastM + 0.25 * turnLengthM, exitM + 0.7 * turnM],
        [eastM + widthM / passCount, exitM + 0.3 * turnM],
      ];
    },
  );
  return {
    waypoints: waypoints.map(projection.unproject),
    speedMps: speedMph * MPS_PER_MPH,
  };
}

/** East-west first, then north-south, as section roads run. */
export function planRoadTrip(start: LonLat, destination: LonLat): Trip {
  return {
    waypoints: [[destination[0], start[1]], destination],
    speedMps: ROAD_SPEED_MPH * MPS_PER_MPH,
  };
}
