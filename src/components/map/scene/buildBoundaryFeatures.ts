import {
  computeBounds,
  simplifyPolygon,
  type Bounds,
  type LonLat,
  type Polygon,
} from '@swathline/domain';
import { uniqBy } from 'es-toolkit';
import { MAP_COLORS } from '../../../theme/tokens';
import {
  addPolygonCasing,
  applyOpacity,
  type MapFeatures,
} from './mapFeatures';

const MAX_UNSIMPLIFIED_VERTEX_COUNT = 200;
const SIMPLIFY_TOLERANCE_M = 0.5;

export interface MapBoundary {
  id: string;
  boundary: Polygon;
  isCompleted?: boolean;
  isSelected?: boolean;
}

/** A field that is listed twice is drawn once, and is green only if every listing is completed. */
export function buildBoundaryFeatures(
  fields: readonly MapBoundary[],
): MapFeatures {
  const openFields = fields.filter(field => !field.isCompleted);
  const polygons = uniqBy(
    [...openFields, ...fields],
    field => field.id,
  ).flatMap(({ id, boundary, isCompleted, isSelected }) => {
    const color = isCompleted
      ? MAP_COLORS.boundaryCompleted
      : MAP_COLORS.boundary;
    const isDense = boundary.coordinates.some(
      ring => ring.length > MAX_UNSIMPLIFIED_VERTEX_COUNT,
    );
    return addPolygonCasing({
      id: `field:${id}`,
      rings: (isDense
        ? simplifyPolygon(boundary, SIMPLIFY_TOLERANCE_M)
        : boundary
      ).coordinates,
      strokeColor: color,
      strokeWidth: isSelected ? 4 : 2.5,
      fillColor: applyOpacity(color, isSelected ? 0.28 : 0.16),
    });
  });
  return { polygons };
}

/** The `fitBounds` that shows every boundary of `fields`, and `extraPoints`. */
export function computeFitBounds(
  fields: readonly { boundary: Polygon }[],
  extraPoints: readonly LonLat[] = [],
): Bounds {
  return computeBounds([
    ...fields.flatMap(field => field.boundary.coordinates[0] ?? []),
    ...extraPoints,
  ]);
}
