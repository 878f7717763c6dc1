import {
  computeDistanceM,
  roundLonLat,
  validateBoundary,
  type Field,
  type LonLat,
} from '@swathline/domain';
import { partition } from 'es-toolkit';
import type { Geometry, Position } from 'geojson';
import { groupRings } from '../formats/groupRings';
import { flattenGeometry, toLonLat } from '../formats/layer';
import { removeSliverLoops } from './removeSliverLoops';

/** A line that was traced by hand or driven rarely ends exactly on its first vertex. */
const CLOSING_TOLERANCE_M = 5;

export const POINT_REASON = 'This is a point, not a boundary.';

export type ExtractedPart =
  Pick<Field, 'boundary' | 'acres' | 'centroid'> | { reason: string };

const toRing = (positions: Position[]) =>
  positions.map(position => roundLonLat(toLonLat(position)));

function isClosedLine(line: LonLat[]): boolean {
  return (
    line.length > 3 &&
    computeDistanceM(line[0]!, line.at(-1)!) <= CLOSING_TOLERANCE_M
  );
}

function validateRings(coordinates: LonLat[][]): ExtractedPart {
  const original = validateBoundary({ type: 'Polygon', coordinates });
  const repairedRings =
    !original.isValid &&
    original.problem === 'self_intersection' &&
    removeSliverLoops(coordinates);
  const result = repairedRings
    ? validateBoundary({ type: 'Polygon', coordinates: repairedRings })
    : original;
  return result.isValid
    ? {
        boundary: result.boundary,
        acres: result.acres,
        centroid: result.centroid,
      }
    : { reason: result.message };
}

/** One entry per polygon or line of a feature. A point beside them is a label anchor and is not reported. */
export function extractBoundaries(geometry: Geometry | null): ExtractedPart[] {
  const parts = flattenGeometry(geometry);
  const polygons = parts.flatMap(part =>
    part.type === 'Polygon' ? [part.coordinates.map(toRing)] : [],
  );
  const lines = parts.flatMap(part =>
    part.type === 'LineString' ? [toRing(part.coordinates)] : [],
  );
  if (polygons.length + lines.length === 0) {
    return [
      {
        reason:
          parts.length > 0
            ? POINT_REASON
            : 'This has no coordinates, or too few for a boundary.',
      },
    ];
  }
  const [closedLines, openLines] = partition(lines, isClosedLine);
  // The last vertex is replaced, because one that overshoots the first would cross the ring.
  const lineRings = closedLines.map(line => line.with(-1, line[0]!));
  return [
    ...[...polygons, ...groupRings(lineRings)].map(validateRings),
    ...openLines.map(() => ({
      reason: 'This line does not close, so it is not a boundary.',
    })),
  ];
}
