import {
  doBoundsIntersect,
  getAncestorTile,
  getCoveredTileRange,
  getTileKey,
  getTileRange,
  isTileCovered,
  listTiles,
  type TileCoordinate,
  type TileLayerInfo,
  type TileLayerName,
} from '@swathline/domain';
import { clamp, noop, range, uniq } from 'es-toolkit';
import type { MapViewport } from '../../device';
import {
  findTileEntries,
  markTilesUsed,
  type TileEntry,
} from '../../repositories/tileRepository';
import { downloadTiles } from './downloadTiles';
import { getLayerInfo, type TileContext } from './tileState';

/** How many levels above a missing tile every renderer looks for one to scale. */
const FALLBACK_LEVEL_COUNT = 3;
/** A few tiles this many levels up fill the view while the rest download. */
const PREVIEW_LEVEL_COUNT = 2;

/** outdated: tiles of an earlier edition are shown. notDownloaded and storageFull: part of the view is grey, and the server may have it. */
export type ViewportProblem =
  | 'notConfigured'
  | 'belowMinZoom'
  | 'notCovered'
  | 'notDownloaded'
  | 'storageFull'
  | 'outdated';

export interface ViewportRequest {
  layerName: TileLayerName;
  viewport: Pick<MapViewport, 'bounds' | 'zoom'>;
  signal: AbortSignal;
  /** Receives TileStorage.revision at the start and after each zoom level. */
  onRevision(revision: number): void;
}

async function readEntries(
  { index }: TileContext,
  tileKeys: string[],
): Promise<Map<string, TileEntry>> {
  const entries = await findTileEntries(index, tileKeys);
  return new Map(entries.map(entry => [entry.tileKey, entry]));
}

/** Resolves true when free space ran out. */
async function downloadViewport(
  context: TileContext,
  request: ViewportRequest,
  info: TileLayerInfo,
): Promise<boolean> {
  const { layerName, viewport, signal, onRevision } = request;
  // At a fractional zoom, one renderer draws the level below and another the nearest.
  const zooms = [
    Math.floor(viewport.zoom) - PREVIEW_LEVEL_COUNT,
    Math.floor(viewport.zoom),
    Math.round(viewport.zoom),
  ].map(zoom => clamp(zoom, info.minZoom, info.maxZoom));
  for (const zoom of uniq(zooms)) {
    const tileKeys = listTiles(
      getCoveredTileRange(info, viewport.bounds, zoom),
    ).map(tile => getTileKey(layerName, tile));
    const entries = await readEntries(context, tileKeys);
    const { failure } = await downloadTiles(
      context,
      tileKeys.filter(
        tileKey => entries.get(tileKey)?.checkedEdition !== info.edition,
      ),
      info.edition,
      signal,
    );
    onRevision(context.storage.revision);
    if (failure === 'storageFull') {
      return true;
    }
  }
  return false;
}

async function findCoverageProblem(
  context: TileContext,
  { layerName, viewport }: ViewportRequest,
  info: TileLayerInfo,
): Promise<ViewportProblem | null> {
  const zoom = clamp(Math.round(viewport.zoom), info.minZoom, info.maxZoom);
  const tiles = listTiles(getTileRange(viewport.bounds, zoom));
  const listFallbackKeys = (tile: TileCoordinate) =>
    range(Math.min(zoom, FALLBACK_LEVEL_COUNT) + 1).map(levelCount =>
      getTileKey(layerName, getAncestorTile(tile, levelCount)),
    );
  const entries = await readEntries(context, tiles.flatMap(listFallbackKeys));
  // This write only orders evictions. It fails on a full disk, where the stored tiles still draw.
  await markTilesUsed(
    context.index,
    [...entries.keys()],
    context.core.adapters.clock.getTimeMs(),
  ).catch(noop);
  const findShownEdition = (tile: TileCoordinate) =>
    listFallbackKeys(tile)
      .map(tileKey => entries.get(tileKey)?.edition)
      .find(Boolean);

  const greyTiles = tiles.filter(tile => !findShownEdition(tile));
  if (greyTiles.length === 0) {
    return tiles.every(tile => findShownEdition(tile) === info.edition)
      ? null
      : 'outdated';
  }
  const isOnlyBundled =
    context.store.getState().serverCatalog?.[layerName] === null;
  const isDownloadable = (tile: TileCoordinate) =>
    !isOnlyBundled &&
    isTileCovered(info, tile) &&
    entries.get(getTileKey(layerName, tile))?.checkedEdition !== info.edition;
  return greyTiles.some(isDownloadable) ? 'notDownloaded' : 'notCovered';
}

/** Stores the tiles in view, where the server can be reached, and resolves what the view still lacks. */
export async function loadViewportTiles(
  context: TileContext,
  request: ViewportRequest,
): Promise<ViewportProblem | null> {
  const { layerName, viewport } = request;
  const state = context.store.getState();
  const info = getLayerInfo(state, layerName);
  if (!info) {
    return state.serverCatalog ? 'notConfigured' : 'notDownloaded';
  }
  request.onRevision(context.storage.revision);
  if (Math.round(viewport.zoom) < info.minZoom) {
    return doBoundsIntersect(info.bounds, viewport.bounds)
      ? 'belowMinZoom'
      : 'notCovered';
  }
  const canDownload =
    state.serverCatalog?.[layerName] && context.canReachServer();
  const isStorageFull =
    canDownload && (await downloadViewport(context, request, info));
  const problem = await findCoverageProblem(context, request, info);
  await context.storage.evictTilesIfDue();
  return isStorageFull && problem === 'notDownloaded' ? 'storageFull' : problem;
}
