import {
  doBoundsIntersect,
  planAreaTiles,
  planRouteTiles,
  TILE_LAYER_NAMES,
  type RouteBounds,
  type TileCatalog,
  type TileLayerName,
} from '@swathline/domain';
import { isEqual, uniqBy } from 'es-toolkit';
import {
  findOfflineAreas,
  pinOfflineArea,
  type OfflineArea,
} from '../../repositories/offlineAreaRepository';
import {
  getTileProgress,
  replaceTilePins,
} from '../../repositories/tilePinRepository';
import type { TileContext } from './tileState';

export const getJobOwnerId = (layerName: TileLayerName) => `jobs:${layerName}`;

function listServerLayers({ store }: TileContext) {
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

export async function publishTileProgress(
  context: TileContext,
  routes: readonly RouteBounds[],
): Promise<void> {
  const { index, store } = context;
  const fieldBounds = uniqBy(routes.flat(), String);
  const jobLayers = await Promise.all(
    listServerLayers(context).map(async ({ layerName, info }) => ({
      ...(await getTileProgress(index, getJobOwnerId(layerName))),
      layerName,
      uncoveredFieldCount: fieldBounds.filter(
        bounds => !doBoundsIntersect(bounds, info.bounds),
      ).length,
    })),
  );
  const areas = await Promise.all(
    (await findOfflineAreas(index)).map(async area => ({
      ...area,
      ...(await getTileProgress(index, area.id)),
    })),
  );
  store.setState({ jobLayers: routes.length > 0 ? jobLayers : null, areas });
}
