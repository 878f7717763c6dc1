import type { TileLayerName } from '@swathline/domain';
import type { SqlExecutor, Transaction } from '../database/types';

export interface PendingTile {
  tileKey: string;
  position: number;
  /** null for a tile that no edition was ever asked for. */
  checkedEdition: string | null;
}

export interface PinnedLayer {
  ownerId: string;
  layerName: TileLayerName;
  edition: string;
}

export interface TileProgress {
  tileCount: number;
  /** A tile of an earlier edition, or one that the server does not have, is not missing. */
  missingCount: number;
  byteCount: number;
}

/** Tiles download in the order of `tileKeys`. */
export async function replaceTilePins(
  transaction: Transaction,
  ownerId: string,
  tileKeys: readonly string[],
): Promise<void> {
  await transaction.execute('DELETE FROM tile_pins WHERE owner_id = ?', [
    ownerId,
  ]);
  await transaction.execute(
    'INSERT INTO tile_pins (owner_id, position, tile_key) SELECT ?, key, value FROM json_each(?)',
    [ownerId, JSON.stringify(tileKeys)],
  );
}

/** The next pinned tiles that `edition` was not yet asked for. */
export function findPendingTiles(
  executor: SqlExecutor,
  { ownerId, layerName, edition }: PinnedLayer,
  afterPosition: number,
  limit: number,
): Promise<PendingTile[]> {
  return executor.execute<PendingTile>(
    `SELECT tile_key AS tileKey, position, checked_edition AS checkedEdition
     FROM tile_pins LEFT JOIN tiles USING (tile_key)
     WHERE owner_id = ? AND position > ? AND instr(tile_key, ?) = 1 AND checked_edition IS NOT ?
     ORDER BY position LIMIT ?`,
    [ownerId, afterPosition, layerName, edition, limit],
  );
}

export async function getTileProgress(
  executor: SqlExecutor,
  ownerId: string,
): Promise<TileProgress> {
  const [progress] = await executor.execute<TileProgress>(
    `SELECT count(*) AS tileCount, count(*) - count(checked_edition) AS missingCount, total(byte_length) AS byteCount
     FROM tile_pins LEFT JOIN tiles USING (tile_key) WHERE owner_id = ?`,
    [ownerId],
  );
  return progress!;
}
