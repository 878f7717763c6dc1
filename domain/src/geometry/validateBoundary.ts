import { sumBy } from 'es-toolkit';
import { LIMITS, type LonLat, type Polygon } from '../model';
import { assembleRings, splitIntoLoops } from './boundaryTopology';
import { createLocalProjection } from './createLocalProjection';
import { computeAcres } from './geodesic';
import { computePlanarCentroid, type PlanarPoint } from './planar';
import { isValidLonLat, roundLonLat, wrapLongitude } from './units';

const PROBLEM_MESSAGES = {
  invalid_coordinates:
    'A corner of this boundary is not a latitude and longitude.',
  too_few_vertices: 'A boundary needs at least 3 corners.',
  too_many_vertices: `A boundary can have at most ${LIMITS.boundaryVertices.toLocaleString('en-US')} corners.`,
  self_intersection: 'This boundary crosses itself.',
  hole_outside: 'A cutout reaches outside the boundary.',
  holes_overlap: 'Two cutouts overlap.',
  zero_area: 'This boundary has no area.',
  too_large: `A field must be under ${LIMITS.boundaryAcres.toLocaleString('en-US')} acres.`,
};

export type BoundaryProblem = keyof typeof PROBLEM_MESSAGES;

export type BoundaryValidation =
  | { isValid: true; boundary: Polygon; acres: number; centroid: LonLat }
  | {
      isValid: false;
      problem: BoundaryProblem;
      message: string;
      point?: LonLat;
    };

/** On this grid, orientation tests are exact in doubles for boundaries up to 0.6° across. */
const GRID_UNITS_PER_DEGREE = 1e8;

function createFailure(
  problem: BoundaryProblem,
  gridPoint?: PlanarPoint,
): BoundaryValidation {
  return {
    isValid: false,
    problem,
    message: PROBLEM_MESSAGES[problem],
    point: gridPoint && [
      wrapLongitude(gridPoint[0] / GRID_UNITS_PER_DEGREE),
      gridPoint[1] / GRID_UNITS_PER_DEGREE,
    ],
  };
}

/**
 * Checks a field boundary in O(n log n). The returned `boundary` has closed
 * rings, no repeated vertices and RFC 7946 winding; its coordinates are not
 * rounded, and validating it again returns it unchanged. A hole may touch the
 * outer ring or another hole, but not cross it.
 */
export function validateBoundary({ coordinates }: Polygon): BoundaryValidation {
  if (!coordinates.every(ring => ring.every(isValidLonLat))) {
    return createFailure('invalid_coordinates');
  }
  const originLon = coordinates[0]?.[0]?.[0] ?? 0;
  const vertexByGridPoint = new Map<PlanarPoint, LonLat>();
  function snapToGrid([lon, lat]: LonLat): PlanarPoint {
    const unwrappedLon = lon - 360 * Math.round((lon - originLon) / 360);
    const gridPoint: PlanarPoint = [
      Math.round(unwrappedLon * GRID_UNITS_PER_DEGREE),
      Math.round(lat * GRID_UNITS_PER_DEGREE),
    ];
    vertexByGridPoint.set(gridPoint, [lon, lat]);
    return gridPoint;
  }

  const loopsByRing = coordinates.map(ring =>
    splitIntoLoops(ring.map(snapToGrid)),
  );
  if (
    sumBy(loopsByRing.flat(), loop => loop.length) > LIMITS.boundaryVertices
  ) {
    return createFailure('too_many_vertices');
  }
  const topology = assembleRings(loopsByRing);
  if ('problem' in topology) {
    return createFailure(topology.problem, topology.point);
  }

  const rings = topology.map(ring =>
    [...ring, ring[0]!].map(gridPoint => vertexByGridPoint.get(gridPoint)!),
  );
  const boundary: Polygon = { type: 'Polygon', coordinates: rings };
  const acres = computeAcres(boundary);
  if (acres <= 0 || acres >= LIMITS.boundaryAcres) {
    return createFailure(acres <= 0 ? 'zero_area' : 'too_large');
  }
  const { project, unproject } = createLocalProjection(rings[0]![0]!);
  const centroid = unproject(
    computePlanarCentroid(rings.map(ring => ring.map(project))),
  );
  return { isValid: true, boundary, acres, centroid: roundLonLat(centroid) };
}
