import type { TileLayerName } from '@swathline/domain';
import {
  findPendingTiles,
  type PinnedLayer,
  type TileProgress,
} from '../../repositories/tilePinRepository';
import { downloadTiles, type TileBatchResult } from './downloadTiles';
import type { TileContext, TileState } from './tileState';
import { getJobOwnerId } from './tilePins';

const BATCH_SIZE = 24;
const MAX_FAILED_BATCH_COUNT = 2;
/** The chart has far fewer tiles, so it is usable first. */
const LAYER_ORDER: readonly TileLayerName[] = ['sectional', 'satellite'];

type Failure = TileBatchResult['failure'];

/** Jobs first, then the areas that are not paused. */
function listPinnedLayers({ serverCatalog, areas }: TileState): PinnedLayer[] {
  const listLayers = (getOwnerId: (layerName: TileLayerName) => string) =>
    LAYER_ORDER.flatMap(layerName => {
      const edition = serverCatalog?.[layerName]?.edition;
      return edition
        ? [{ ownerId: getOwnerId(layerName), layerName, edition }]
        : [];
    });
  const activeAreas = areas?.filter(area => !area.isPaused) ?? [];
  return [
    ...listLayers(getJobOwnerId),
    ...activeAreas.flatMap(area => listLayers(() => area.id)),
  ];
}

// Counting an area's rows after every batch would take quadratic time.
function advanceProgress(
  { store }: TileContext,
  ownerId: string,
  addedCount: number,
): void {
  const advance = <Progress extends TileProgress>(
    progress: Progress,
    id: string,
  ) =>
    id === ownerId
      ? {
          ...progress,
          missingCount: Math.max(0, progress.missingCount - addedCount),
        }
      : progress;
  store.setState(({ jobLayers, areas }) => ({
    jobLayers:
      jobLayers &&
      jobLayers.map(layer => advance(layer, getJobOwnerId(layer.layerName))),
    areas: areas && areas.map(area => advance(area, area.id)),
  }));
}

async function downloadPinnedLayer(
  context: TileContext,
  pinnedLayer: PinnedLayer,
  signal: AbortSignal,
): Promise<Failure> {
  let lastFailure: Failure = null;
  let position = -1;
  let failedBatchCount = 0;
  while (
    !signal.aborted &&
    lastFailure !== 'storageFull' &&
    failedBatchCount < MAX_FAILED_BATCH_COUNT
  ) {
    const tiles = await findPendingTiles(
      context.index,
      pinnedLayer,
      position,
      BATCH_SIZE,
    );
    if (tiles.length === 0) {
      break;
    }
    const { completedKeys, failure } = await downloadTiles(
      context,
      tiles.map(tile => tile.tileKey),
      pinnedLayer.edition,
      signal,
    );
    const addedTiles = tiles.filter(
      tile => tile.checkedEdition === null && completedKeys.has(tile.tileKey),
    );
    advanceProgress(context, pinnedLayer.ownerId, addedTiles.length);
    position = tiles.at(-1)!.position;
    failedBatchCount = completedKeys.size === 0 ? failedBatchCount + 1 : 0;
    lastFailure = failure ?? lastFailure;
  }
  return lastFailure;
}

/** Requests each missing or outdated pinned tile at most once. A layer that fails does not hold back the other. */
export async function downloadPinnedTiles(
  context: TileContext,
  signal: AbortSignal,
): Promise<Failure> {
  let lastFailure: Failure = null;
  for (const pinnedLayer of listPinnedLayers(context.store.getState())) {
    const failure = await downloadPinnedLayer(context, pinnedLayer, signal);
    lastFailure = failure ?? lastFailure;
  }
  return lastFailure;
}
