import { range } from 'es-toolkit';
import { hasServerErrorCode, isApiError } from '../../api/errors';
import { downloadTileFile } from '../../api/tileRoutes';
import type { DownloadBlocker, TileContext } from './tileState';
import { getTilePath } from './TileStorage';

const CONCURRENT_REQUEST_COUNT = 4;

export interface TileBatchResult {
  /** The tiles that were stored, or that the edition does not have. */
  completedKeys: Set<string>;
  failure: Extract<DownloadBlocker, 'storageFull' | 'requestFailed'> | null;
}

async function downloadTile(
  { core, storage, onCatalogOutdated }: TileContext,
  tileKey: string,
  edition: string,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    const path = getTilePath(tileKey);
    if (await downloadTileFile(core.api, { tileKey, edition, path, signal })) {
      return await storage.registerFile(tileKey, edition);
    }
    await storage.registerAbsence(tileKey, edition);
    return true;
  } catch (error) {
    if (hasServerErrorCode(error, 'tile_catalog_changed')) {
      onCatalogOutdated();
    } else if (!isApiError(error)) {
      core.adapters.errorLog.logError(
        `storing a tile failed: tileKey=${tileKey}`,
        error,
      );
    }
    return false;
  }
}

/** Downloads one batch, which must be small beside RESERVED_FREE_BYTES: free space is checked once. */
export async function downloadTiles(
  context: TileContext,
  tileKeys: readonly string[],
  edition: string,
  signal: AbortSignal,
): Promise<TileBatchResult> {
  const completedKeys = new Set<string>();
  const isStorageFull = async () =>
    (await context.storage.getAvailableByteCount()) === 0;
  const queue = [...tileKeys];

  async function drainQueue(): Promise<void> {
    while (queue.length > 0 && !signal.aborted) {
      const tileKey = queue.shift()!;
      if (await downloadTile(context, tileKey, edition, signal)) {
        completedKeys.add(tileKey);
      }
    }
  }

  if (queue.length > 0 && !(await isStorageFull())) {
    await Promise.all(range(CONCURRENT_REQUEST_COUNT).map(drainQueue));
  }
  if (completedKeys.size === tileKeys.length) {
    return { completedKeys, failure: null };
  }
  return {
    completedKeys,
    failure: (await isStorageFull()) ? 'storageFull' : 'requestFailed',
  };
}
