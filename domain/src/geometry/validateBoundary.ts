import { LIMITS, type LonLat, type Polygon } from '../model';
import { createLocalProjection } from './createLocalProjection';
import { computeAcres } from './geodesic';
import {
  computeCrossProduct,
  computePlanarCentroid,
  computeSignedArea,
} from './planar';

const PROBLEM_MESSAGES = {
  too_few_vertices: 'A boundary needs at least 3 corners.',
  too_many_vertices: 'A boundary can have at most 20,000 corners.',
  self_intersection: 'This boundary crosses itself.',
  zero_area: 'This boundary has no area.',
  too_large: 'A field must be under 5,000 acres.',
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

function createFailure(
  problem: BoundaryProblem,
  point?: LonLat,
): BoundaryValidation {
  return { isValid: false, problem, message: PROBLEM_MESSAGES[problem], point };
}

function findCrossing(rings: LonLat[][]): LonLat | undefined {
  const edges = rings.flatMap(ring =>
    ring.slice(1).map((end, index) => [ring[index]!, end] as const),
  );
  for (const [start, end] of edges) {
    for (const other of edges) {
      const startSide = computeCrossProduct(...other, start);
      const endSide = computeCrossProduct(...other, end);
      if (
        startSide * endSide < 0 &&
        computeCrossProduct(start, end, other[0]) *
          computeCrossProduct(start, end, other[1]) <
          0
      ) {
        const ratio = startSide / (startSide - endSide);
        return [
          start[0] + ratio * (end[0] - start[0]),
          start[1] + ratio * (end[1] - start[1]),
        ];
      }
    }
  }
  return undefined;
}

export function validateBoundary(polygon: Polygon): BoundaryValidation {
  const rings = polygon.coordinates.map((input, ringIndex) => {
    const ring = [...input, ...input.slice(0, 1)].filter(
      (point, index, all) =>
        point[0] !== all[index - 1]?.[0] || point[1] !== all[index - 1]?.[1],
    );
    return computeSignedArea(ring) > 0 === (ringIndex === 0)
      ? ring
      : ring.reverse();
  });
  if (rings.length === 0 || rings.some(ring => ring.length < 4)) {
    return createFailure('too_few_vertices');
  }
  if (rings.flat().length - rings.length > LIMITS.boundaryVertices) {
    return createFailure('too_many_vertices');
  }
  const crossing = findCrossing(rings);
  if (crossing) {
    return createFailure('self_intersection', crossing);
  }
  const boundary: Polygon = { type: 'Polygon', coordinates: rings };
  const acres = computeAcres(boundary);
  if (acres <= 0 || acres >= LIMITS.boundaryAcres) {
    return createFailure(acres <= 0 ? 'zero_area' : 'too_large');
  }
  const { project, unproject } = createLocalProjection(rings[0]![0]!);
  const centroid = unproject(
    computePlanarCentroid(rings.map(ring => ring.map(project))),
  );
  return { isValid: true, boundary, acres, centroid };
}
