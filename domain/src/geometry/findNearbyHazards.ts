import { sortBy } from 'es-toolkit';
import type {
  Bounds,
  Field,
  Hazard,
  HazardType,
  LonLat,
  Obstacle,
  Polygon,
} from '../model';
import {
  computeBounds,
  computePolygonBounds,
  doBoundsIntersect,
  expandBounds,
} from './bounds';
import { getCompassPoint, type CompassPoint } from './compass';
import {
  createBoundaryLocator,
  type BoundaryLocation,
} from './createBoundaryLocator';
import { isDownwindOfField } from './isDownwindOfField';
import { METERS_PER_FOOT, METERS_PER_MILE, RADIANS_PER_DEGREE } from './units';

const HAZARD_RADIUS_M = METERS_PER_MILE / 2;
const APIARY_RADIUS_M = METERS_PER_MILE;
export const OBSTACLE_RADIUS_M = METERS_PER_MILE;

const COLLISION_TYPES: readonly HazardType[] = ['powerline', 'tower'];
const DRIFT_SENSITIVE_TYPES: readonly HazardType[] = [
  'house',
  'apiary',
  'water',
];

type HazardGeometry = Pick<Hazard, 'point' | 'lineGeometry'>;

export interface HazardProximity {
  isInside: boolean;
  /** From the boundary; 0 inside it. */
  distanceM: number;
  /** Outside, the direction from the boundary; inside, the part of the field, or null for its center. */
  direction: CompassPoint | null;
  /** "NE corner", "Crosses N side" or "450 ft SE". */
  locationLabel: string;
  /** True only for a house, an apiary or water, and only when a wind direction is given. */
  isDownwind: boolean;
}

export type HazardSource =
  { kind: 'hazard'; hazard: Hazard } | { kind: 'obstacle'; obstacle: Obstacle };

export type NearbyHazard = HazardProximity & HazardSource & { id: string };

export interface HazardCandidates {
  hazards?: readonly Hazard[];
  obstacles?: readonly Obstacle[];
  /** Where the wind comes from, in degrees true; null if calm or unknown. */
  windFromDeg?: number | null;
}

export function isDriftSensitive(entry: HazardSource): boolean {
  return (
    entry.kind === 'hazard' && DRIFT_SENSITIVE_TYPES.includes(entry.hazard.type)
  );
}

function getHazardPath(hazard: HazardGeometry): LonLat[] {
  return hazard.lineGeometry?.coordinates ?? [hazard.point];
}

/** Index hazards by these bounds: a power line can pass a field far from its `point`. */
export function computeHazardBounds(hazard: HazardGeometry): Bounds {
  return computeBounds([hazard.point, ...getHazardPath(hazard)]);
}

/** Apart from the field's own hazards, everything that `findNearbyHazards` returns intersects these bounds. */
export function computeHazardSearchBounds(boundary: Polygon): Bounds {
  return expandBounds(
    computePolygonBounds(boundary),
    Math.max(APIARY_RADIUS_M, OBSTACLE_RADIUS_M),
  );
}

function formatHazardDistance(distanceM: number): string {
  return distanceM < METERS_PER_MILE / 4
    ? `${(Math.round(distanceM / METERS_PER_FOOT / 10) * 10).toLocaleString('en-US')} ft`
    : `${(distanceM / METERS_PER_MILE).toFixed(1)} mi`;
}

function describeLocation(
  location: BoundaryLocation,
  isLine: boolean,
): Omit<HazardProximity, 'isDownwind'> {
  if (!location.isInside) {
    const { distanceM, bearingDeg } = location;
    const direction = getCompassPoint(bearingDeg);
    return {
      isInside: false,
      distanceM,
      direction,
      locationLabel: `${formatHazardDistance(distanceM)} ${direction}`,
    };
  }
  // The field's bounds are divided into 3 × 3 cells.
  const [east = 0, north = 0] = location.relativePosition.map(offset =>
    Math.abs(offset) > 1 / 3 ? Math.sign(offset) : 0,
  );
  const direction =
    east || north
      ? getCompassPoint(Math.atan2(east, north) / RADIANS_PER_DEGREE)
      : null;
  const part = direction && `${direction} ${east && north ? 'corner' : 'side'}`;
  const locationLabel = isLine
    ? `Crosses ${part ?? 'the field'}`
    : (part ?? 'Mid-field');
  return { isInside: true, distanceM: 0, direction, locationLabel };
}

/**
 * Lists a field's own hazards, other hazards within half a mile of its
 * boundary, and apiaries and obstacles within one mile. Wires, towers and
 * obstacles come first; each group is sorted by distance. Deleted rows are skipped.
 */
export function findNearbyHazards(
  field: Pick<Field, 'id' | 'boundary'>,
  { hazards = [], obstacles = [], windFromDeg = null }: HazardCandidates,
): NearbyHazard[] {
  const searchBounds = computeHazardSearchBounds(field.boundary);
  const locatePath = createBoundaryLocator(field.boundary);

  function findProximity(path: LonLat[], radiusM: number) {
    if (
      radiusM < Infinity &&
      !doBoundsIntersect(computeBounds(path), searchBounds)
    ) {
      return null;
    }
    const proximity = describeLocation(locatePath(path), path.length > 1);
    return proximity.distanceM <= radiusM ? proximity : null;
  }

  const entries: NearbyHazard[] = [];
  for (const hazard of hazards.filter(row => !row.deleted)) {
    const radiusM =
      hazard.type === 'apiary' ? APIARY_RADIUS_M : HAZARD_RADIUS_M;
    const proximity = findProximity(
      getHazardPath(hazard),
      hazard.fieldId === field.id ? Infinity : radiusM,
    );
    if (proximity) {
      const isDownwind =
        windFromDeg !== null &&
        DRIFT_SENSITIVE_TYPES.includes(hazard.type) &&
        (proximity.isInside ||
          isDownwindOfField(hazard.point, field.boundary, windFromDeg));
      entries.push({
        ...proximity,
        isDownwind,
        id: hazard.id,
        kind: 'hazard',
        hazard,
      });
    }
  }
  for (const obstacle of obstacles.filter(row => !row.deleted)) {
    const proximity = findProximity([obstacle.point], OBSTACLE_RADIUS_M);
    if (proximity) {
      entries.push({
        ...proximity,
        isDownwind: false,
        id: obstacle.id,
        kind: 'obstacle',
        obstacle,
      });
    }
  }
  return sortBy(entries, [
    entry =>
      entry.kind === 'obstacle' || COLLISION_TYPES.includes(entry.hazard.type)
        ? 0
        : 1,
    'distanceM',
    'id',
  ]);
}
