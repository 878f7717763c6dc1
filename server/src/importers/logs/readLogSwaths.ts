import {
  computeAcres,
  computeDistanceM,
  METERS_PER_FOOT,
  SQUARE_METERS_PER_ACRE,
  type Polygon,
} from '@swathline/domain';
import { sum } from 'es-toolkit';
import {
  flattenGeometry,
  toLonLat,
  type Layer,
  type LayerFeature,
} from '../formats/layer';
import type { LogColumns } from './logColumns';
import { readSprayState } from './readSprayState';

const MAX_SWATH_WIDTH_M = 300 * METERS_PER_FOOT;

export function listPolygons({ geometry }: LayerFeature): Polygon[] {
  return flattenGeometry(geometry).flatMap(part =>
    part.type === 'Polygon' && part.coordinates[0]?.length
      ? {
          type: 'Polygon',
          coordinates: part.coordinates.map(ring => ring.map(toLonLat)),
        }
      : [],
  );
}

/** The width of a long strip is twice its area divided by its perimeter. */
function isWiderThanSwath(polygon: Polygon): boolean {
  const ring = polygon.coordinates[0]!;
  const perimeterM = sum(
    ring.slice(1).map((point, index) => computeDistanceM(ring[index]!, point)),
  );
  return (
    (2 * computeAcres(polygon) * SQUARE_METERS_PER_ACRE) / perimeterM >
    MAX_SWATH_WIDTH_M
  );
}

/** A wide polygon without a spray state is a field outline, which must not count as coverage. */
export function readLogSwaths(
  layer: Layer,
  columns: LogColumns,
): { polygon: Polygon; isSprayed: boolean }[] {
  return layer.features.flatMap(feature =>
    listPolygons(feature).flatMap(polygon => {
      const sprayState = readSprayState(feature, columns);
      return sprayState === null && isWiderThanSwath(polygon)
        ? []
        : { polygon, isSprayed: sprayState ?? true };
    }),
  );
}
