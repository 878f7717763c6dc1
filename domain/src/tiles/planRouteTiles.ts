import { clamp, range } from 'es-toolkit';
import { expandBounds, getBoundsCenter, METERS_PER_MILE } from '../geometry';
import type { Bounds } from '../model';
import type { TileLayerName } from './tileCatalog';
import {
  getCoveredTileRange,
  getTileKey,
  listTiles,
  projectToMercator,
  unprojectFromMercator,
  type TileCoverage,
  type TileRange,
} from './tileGrid';

/** About 2 m per pixel: enough to see a field's edges, roads and buildings. */
const FIELD_MAX_ZOOM = 16;
const LEG_MAX_ZOOM = 12;
/** Where the aircraft turns. */
const FIELD_MARGIN_M = METERS_PER_MILE / 2;
const ROUTE_TILE_BUDGET = 10_000;

/** The bounds of each stop's field, in flying order. */
export type RouteBounds = readonly Bounds[];

/** A corridor three tiles wide. */
function getLegRanges(
  coverage: TileCoverage,
  from: Bounds,
  to: Bounds,
  z: number,
): TileRange[] {
  const [fromX, fromY] = projectToMercator(getBoundsCenter(from));
  const [toX, toY] = projectToMercator(getBoundsCenter(to));
  const stepCount = Math.ceil(Math.hypot(toX - fromX, toY - fromY) * 2 ** z);
  return range(1, stepCount).map(step => {
    const point = unprojectFromMercator([
      fromX + ((toX - fromX) * step) / stepCount,
      fromY + ((toY - fromY) * step) / stepCount,
    ]);
    return getCoveredTileRange(coverage, [...point, ...point], z, 1);
  });
}

function getRouteRanges(
  coverage: TileCoverage,
  route: RouteBounds,
  z: number,
): TileRange[] {
  if (z > LEG_MAX_ZOOM) {
    const marginM = z < FIELD_MAX_ZOOM ? FIELD_MARGIN_M : 0;
    return route.map(bounds =>
      getCoveredTileRange(coverage, expandBounds(bounds, marginM), z),
    );
  }
  return route.flatMap((bounds, index) => [
    getCoveredTileRange(coverage, bounds, z, 1),
    ...getLegRanges(coverage, bounds, route[index + 1] ?? bounds, z),
  ]);
}

/**
 * The keys of the tiles needed to find and work every field of `routes`, lowest zoom first.
 * Zooms that would exceed ROUTE_TILE_BUDGET are left out whole, so every field keeps the same detail.
 */
export function planRouteTiles(
  layerName: TileLayerName,
  coverage: TileCoverage,
  routes: readonly RouteBounds[],
): string[] {
  const maxZoom = clamp(FIELD_MAX_ZOOM, coverage.minZoom, coverage.maxZoom);
  let tileKeys: string[] = [];
  for (let z = coverage.minZoom; z <= maxZoom; z++) {
    const zoomKeys = new Set(
      routes
        .flatMap(route => getRouteRanges(coverage, route, z))
        .flatMap(listTiles)
        .map(tile => getTileKey(layerName, tile)),
    );
    if (
      tileKeys.length > 0 &&
      tileKeys.length + zoomKeys.size > ROUTE_TILE_BUDGET
    ) {
      break;
    }
    tileKeys = [...tileKeys, ...zoomKeys];
  }
  return tileKeys;
}
