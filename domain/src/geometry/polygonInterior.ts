import polylabel from 'polylabel';
import type { Field, LonLat, Polygon } from '../model';
import { createLocalProjection } from './createLocalProjection';
import { computeSignedArea, isPointInRing } from './planar';

/** Search precision as a fraction of the square root of the outer ring's area. */
const LABEL_PRECISION_RATIO = 0.005;

/** A point inside a hole is outside the polygon. */
export function isPointInPolygon(point: LonLat, polygon: Polygon): boolean {
  return polygon.coordinates.every(
    (ring, index) => isPointInRing(point, ring) === (index === 0),
  );
}

/** The centroid if it is inside the boundary, otherwise the interior point farthest from any edge. */
export function computeLabelPoint({
  boundary,
  centroid,
}: Pick<Field, 'boundary' | 'centroid'>): LonLat {
  if (isPointInPolygon(centroid, boundary)) {
    return centroid;
  }
  const { project, unproject } = createLocalProjection(centroid);
  const rings = boundary.coordinates.map(ring => ring.map(project));
  const sizeM = Math.sqrt(Math.abs(computeSignedArea(rings[0]!)));
  return unproject(
    polylabel(rings, Math.max(0.01, sizeM * LABEL_PRECISION_RATIO)),
  );
}
