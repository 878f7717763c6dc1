import {
  getBoundsCenter,
  getTileKey,
  getTileRange,
  isTileCovered,
  listTiles,
  planAreaTiles,
  planRouteTiles,
  TILE_LAYER_NAMES,
  type RouteBounds,
  type TileCatalog,
  type TileLayerInfo,
  type TileLayerName,
} from '@swathline/domain';
import { clamp, isEqual, uniqBy } from 'es-toolkit';
import {
  findOfflineAreas,
  pinOfflineArea,
  type OfflineArea,
} from '../../repositories/offlineAreaRepository';
import {
  getTileProgress,
  replaceTilePins,
} from '../../repositories/tilePinRepository';
import { findTileEntries } from '../../repositories/tileRepository';
import type { TileContext } from './tileState';

const COVERAGE_CHECK_ZOOM = 14;

interface ServerLayer {
  layerName: TileLayerName;
  info: TileLayerInfo;
}

export const getJobOwnerId = (layerName: TileLayerName) => `jobs:${layerName}`;

function listServerLayers({ store }: TileContext): ServerLayer[] {
  return TILE_LAYER_NAMES.flatMap(layerName => {
    const info = store.getState().serverCatalog?.[layerName];
    return info ? [{ layerName, info }] : [];
  });
}

/** A layer that the server has lost keeps its pins, so a configuration mistake cannot evict an area. */
function getAreaCatalog(
  { pinnedCatalog }: OfflineArea,
  serverCatalog: TileCatalog | null,
): TileCatalog {
  const getLayer = (layerName: TileLayerName) =>
    serverCatalog?.[layerName] ?? pinnedCatalog?.[layerName] ?? null;
  return { satellite: getLayer('satellite'), sectional: getLayer('sectional') };
}

/** Pins the tiles of `routes`, and of each area that is new or was pinned for another catalog. */
export async function updateTilePins(
  context: TileContext,
  routes: readonly RouteBounds[],
): Promise<void> {
  const { index, store } = context;
  for (const { layerName, info } of listServerLayers(context)) {
    const tileKeys = planRouteTiles(layerName, info, routes);
    await index.runTransaction(transaction =>
      replaceTilePins(transaction, getJobOwnerId(layerName), tileKeys),
    );
  }

  const { serverCatalog } = store.getState();
  for (const area of await findOfflineAreas(index)) {
    const catalog = getAreaCatalog(area, serverCatalog);
    if (!isEqual(catalog, area.pinnedCatalog)) {
      const tileKeys = planAreaTiles(catalog, area);
      await index.runTransaction(transaction =>
        pinOfflineArea(transaction, area.id, catalog, tileKeys),
      );
    }
  }
}

/** A layer's bounds can enclose gaps, so the tile at each field's centre is checked too. */
async function countUncoveredFields(
  { index }: TileContext,
  { layerName, info }: ServerLayer,
  routes: readonly RouteBounds[],
): Promise<number> {
  const z = clamp(COVERAGE_CHECK_ZOOM, info.minZoom, info.maxZoom);
  const tiles = uniqBy(routes.flat(), String)
    .map(getBoundsCenter)
    .flatMap(center => listTiles(getTileRange([...center, ...center], z)));
  const entries = await findTileEntries(
    index,
    tiles.map(tile => getTileKey(layerName, tile)),
  );
  const absentKeys = new Set(
    entries.filter(entry => entry.edition === null).map(entry => entry.tileKey),
  );
  return tiles.filter(
    tile =>
      !isTileCovered(info, tile) || absentKeys.has(getTileKey(layerName, tile)),
  ).length;
}

export async function publishTileProgress(
  context: TileContext,
  routes: readonly RouteBounds[],
): Promise<void> {
  const { index, store } = context;
  const jobLayers = await Promise.all(
    listServerLayers(context).map(async layer => ({
      ...(await getTileProgress(index, getJobOwnerId(layer.layerName))),
      layerName: layer.layerName,
      uncoveredFieldCount: await countUncoveredFields(context, layer, routes),
    })),
  );
  // An area that is not pinned yet would look complete.
  const pinnedAreas = (await findOfflineAreas(index)).filter(
    area => area.pinnedCatalog,
  );
  const areas = await Promise.all(
    pinnedAreas.map(async area => ({
      ...area,
      ...(await getTileProgress(index, area.id)),
    })),
  );
  store.setState({ jobLayers: routes.length > 0 ? jobLayers : null, areas });
}
