import {
  getBoundsCenter,
  getTileRange,
  simplifyPolygon,
  SQUARE_METERS_PER_ACRE,
  unprojectFromMercator,
  type Bounds,
  type Field,
} from '@swathline/domain';
import type { SqlExecutor } from '../../../database/types';
import type { MapViewport } from '../../../device';
import { findCentralRowsInBounds } from '../../../repositories/mapRepository';
import { getMetersPerPixel } from '../camera';
import type { MapHazard, MapObstacle } from './buildHazardFeatures';

/** Each shape and marker is a native view, so their number is what makes a map slow. */
const SCENE_LIMITS = { field: 250, hazard: 50, obstacle: 30 } as const;
/** Below this zoom a marker is larger than a field. */
const MIN_HAZARD_ZOOM = 12;

export interface SceneRegion {
  bounds: Bounds;
  zoom: number;
}

export interface OperationScene {
  /** Largest first, so that a field inside another is drawn on top. */
  fields: Pick<Field, 'id' | 'boundary'>[];
  hazards: MapHazard[];
  obstacles: MapObstacle[];
  isTruncated: boolean;
}

/** Widens `viewport` to a grid of at most 256 px, so that a small movement keeps the same region. */
export function getSceneRegion(viewport: MapViewport): SceneRegion {
  const zoom = Math.floor(viewport.zoom);
  const { z, minX, minY, maxX, maxY } = getTileRange(viewport.bounds, zoom + 1);
  const getCorner = (x: number, y: number) =>
    unprojectFromMercator([x / 2 ** z, y / 2 ** z]);
  return {
    bounds: [...getCorner(minX, maxY + 1), ...getCorner(maxX + 1, minY)],
    zoom,
  };
}

export async function readOperationScene(
  executor: SqlExecutor,
  { bounds, zoom }: SceneRegion,
): Promise<OperationScene> {
  let isTruncated = false;
  async function readRows<Name extends keyof typeof SCENE_LIMITS>(
    entity: Name,
  ) {
    const limit = SCENE_LIMITS[entity];
    const rows = await findCentralRowsInBounds(executor, entity, bounds, limit);
    isTruncated ||= rows.length === limit;
    return rows;
  }

  const toleranceM = getMetersPerPixel(getBoundsCenter(bounds)[1], zoom) / 4;
  const fields = (await readRows('field'))
    .sort((first, second) => second.acres - first.acres)
    .map(({ id, boundary, acres }) => ({
      id,
      // A tolerance near the field's own size would collapse its ring.
      boundary: simplifyPolygon(
        boundary,
        Math.min(toleranceM, Math.sqrt(acres * SQUARE_METERS_PER_ACRE) / 10),
      ),
    }));
  const hazards = zoom >= MIN_HAZARD_ZOOM ? await readRows('hazard') : [];
  const obstacles = zoom >= MIN_HAZARD_ZOOM ? await readRows('obstacle') : [];
  return { fields, hazards, obstacles, isTruncated };
}
