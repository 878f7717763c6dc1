import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import { formatByteCount } from '../format';
import { doBoundsIntersect } from '../geometry';
import { LIMITS, nameSchema } from '../model';
import {
  tileBoundsSchema,
  TILE_LAYER_NAMES,
  tileZoomSchema,
  type TileCatalog,
} from './tileCatalog';
import { countTiles, getTileKey, getTilePyramid, listTiles } from './tileGrid';

export const offlineAreaInputSchema = z.object({
  name: nameSchema,
  bounds: tileBoundsSchema,

  maxZoom: tileZoomSchema,
});
export type OfflineAreaInput = z.infer<typeof offlineAreaInputSchema>;
export type AreaSelection = Omit<OfflineAreaInput, 'name'>;

export interface AreaEstimate {
  tileCount: number;
  byteCount: number;
  exceedsLimit: boolean;
}

function listAreaLayers(
  catalog: TileCatalog,
  { bounds, maxZoom }: AreaSelection,
) {
  return TILE_LAYER_NAMES.flatMap(layerName => {
    const info = catalog[layerName];
    return info && doBoundsIntersect(info.bounds, bounds)
      ? [{ layerName, info, tileRanges: getTilePyramid(info, bounds, maxZoom) }]
      : [];
  });
}

/** Takes constant time whatever the size of the area. */
export function estimateArea(
  catalog: TileCatalog,
  selection: AreaSelection,
): AreaEstimate {
  const layers = listAreaLayers(catalog, selection);
  const tileCount = sumBy(layers, layer => countTiles(layer.tileRanges));
  return {
    tileCount,
    byteCount: sumBy(
      layers,
      layer => countTiles(layer.tileRanges) * layer.info.averageTileBytes,
    ),
    exceedsLimit: tileCount > LIMITS.offlineAreaTiles,
  };
}

/**
 * The keys of the area's tiles, each layer's lowest zoom first. A later catalog can put a saved area over the
 * limit; its highest zooms are then left out.
 */
export function planAreaTiles(
  catalog: TileCatalog,
  selection: AreaSelection,
): string[] {
  if (estimateArea(catalog, selection).exceedsLimit) {
    return selection.maxZoom > 0
      ? planAreaTiles(catalog, { ...selection, maxZoom: selection.maxZoom - 1 })
      : [];
  }
  return listAreaLayers(catalog, selection).flatMap(
    ({ layerName, tileRanges }) =>
      tileRanges.flatMap(listTiles).map(tile => getTileKey(layerName, tile)),
  );
}

/** Why an area cannot be downloaded, in the user's words; null when it can. */
export function findAreaProblem(
  { tileCount, byteCount, exceedsLimit }: AreaEstimate,
  availableByteCount: number,
): string | null {
  if (tileCount === 0) {
    return 'Your office’s maps do not cover this area. Move the map.';
  }
  if (exceedsLimit) {
    return 'This area is too large. Zoom in, or choose less detail.';
  }
  return byteCount > availableByteCount
    ? `This device has room for ${formatByteCount(availableByteCount)} of maps. Choose a smaller area or free some storage.`
    : null;
}
