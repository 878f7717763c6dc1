import { meanBy } from 'es-toolkit';
import Flatbush from 'flatbush';
import type { LonLat, Polygon } from '../model';
import { computeBounds, computePolygonBounds, getBoundsCenter } from './bounds';
import { createLocalProjection } from './createLocalProjection';
import { computeBearingDeg, computeDistanceM } from './geodesic';
import {
  computePlanarDistance,
  findCrossing,
  findNearestPointOnSegment,
  getSegments,
  isPointInRing,
  type PlanarPoint,
  type Segment,
} from './planar';

/** Anything this close to the outer ring counts as inside it. */
const EDGE_TOLERANCE_M = 2;

export type BoundaryLocation =
  | {
      isInside: true;
      /** East and north of the center of the bounds, each from -1 to 1. */
      relativePosition: PlanarPoint;
    }
  | {
      isInside: false;
      distanceM: number;
      /** From the nearest point of the boundary. */
      bearingDeg: number;
    };

/**
 * Returns a function that locates a path of one or more points relative to the
 * outer ring. Holes are ignored, because the aircraft flies over them.
 */
export function createBoundaryLocator(
  boundary: Polygon,
): (path: readonly LonLat[]) => BoundaryLocation {
  const bounds = computePolygonBounds(boundary);
  const { project, unproject } = createLocalProjection(getBoundsCenter(bounds));
  const [halfWidthM, halfHeightM] = project([bounds[2], bounds[3]]);
  const ring = boundary.coordinates[0]!.map(project);
  const edges = getSegments(ring);
  const edgeIndex = new Flatbush(edges.length);
  edges.forEach(edge => edgeIndex.add(...computeBounds(edge)));
  edgeIndex.finish();

  return path => {
    const points = path.map(project);
    const insidePoints = points.filter(point => isPointInRing(point, ring));
    let nearest = {
      distanceM: Infinity,
      onBoundary: ring[0]!,
      onPath: points[0]!,
    };

    function considerPair(onBoundary: PlanarPoint, onPath: PlanarPoint): void {
      const distanceM = computePlanarDistance(onBoundary, onPath);
      if (distanceM <= EDGE_TOLERANCE_M) {
        insidePoints.push(onBoundary);
      }
      if (distanceM < nearest.distanceM) {
        nearest = { distanceM, onBoundary, onPath };
      }
    }

    const segments: Segment[] =
      points.length > 1 ? getSegments(points) : [[points[0]!, points[0]!]];
    for (const segment of segments) {
      const [minX, minY, maxX, maxY] = computeBounds(segment);
      const marginM = Math.max(nearest.distanceM, EDGE_TOLERANCE_M);
      for (const index of edgeIndex.search(
        minX - marginM,
        minY - marginM,
        maxX + marginM,
        maxY + marginM,
      )) {
        const edge = edges[index]!;
        const crossing = findCrossing(segment, edge);
        if (crossing) {
          considerPair(crossing, crossing);
        } else {
          segment.forEach(point =>
            considerPair(findNearestPointOnSegment(point, edge), point),
          );
          considerPair(edge[0], findNearestPointOnSegment(edge[0], segment));
        }
      }
    }

    if (insidePoints.length > 0) {
      return {
        isInside: true,
        relativePosition: [
          meanBy(insidePoints, point => point[0]) / halfWidthM,
          meanBy(insidePoints, point => point[1]) / halfHeightM,
        ],
      };
    }
    const from = unproject(nearest.onBoundary);
    const to = unproject(nearest.onPath);
    return {
      isInside: false,
      distanceM: computeDistanceM(from, to),
      bearingDeg: computeBearingDeg(from, to),
    };
  };
}
