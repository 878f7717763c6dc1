import type { LonLat, Polygon } from '../model';
import { createLocalProjection } from './createLocalProjection';
import {
  computePlanarDistance,
  findNearestPointOnSegment,
  type Segment,
} from './planar';

/** Douglas-Peucker is quadratic on back-and-forth passes; fixed windows keep the total linear. */
const WINDOW_VERTEX_COUNT = 256;

/** Returns a subset of `points`, with both ends, that stays within `toleranceM` of the line. */
export function simplifyLine(
  points: readonly LonLat[],
  toleranceM: number,
): LonLat[] {
  const simplified = points.slice(0, 1);
  if (points.length < 2) {
    return simplified;
  }
  const path = points.map(createLocalProjection(points[0]!).project);

  function appendRange(startIndex: number, endIndex: number): void {
    const chord: Segment = [path[startIndex]!, path[endIndex]!];
    let maxDistanceM = toleranceM;
    let splitIndex = -1;
    for (let index = startIndex + 1; index < endIndex; index++) {
      const point = path[index]!;
      const distanceM = computePlanarDistance(
        point,
        findNearestPointOnSegment(point, chord),
      );
      if (distanceM > maxDistanceM) {
        maxDistanceM = distanceM;
        splitIndex = index;
      }
    }
    if (splitIndex < 0) {
      simplified.push(points[endIndex]!);
    } else {
      appendRange(startIndex, splitIndex);
      appendRange(splitIndex, endIndex);
    }
  }

  const lastIndex = points.length - 1;
  for (let index = 0; index < lastIndex; index += WINDOW_VERTEX_COUNT) {
    appendRange(index, Math.min(index + WINDOW_VERTEX_COUNT, lastIndex));
  }
  return simplified;
}

/** For display only. A hole that collapses is dropped; an outer ring that would collapse is kept unchanged. */
export function simplifyPolygon(polygon: Polygon, toleranceM: number): Polygon {
  const coordinates = polygon.coordinates.flatMap((ring, index) => {
    const simplified = simplifyLine(ring, toleranceM);
    if (simplified.length >= 4) {
      return [simplified];
    }
    return index === 0 ? [ring] : [];
  });
  return { type: 'Polygon', coordinates };
}
