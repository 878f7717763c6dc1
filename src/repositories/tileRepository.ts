import type { SqlExecutor } from '../database/types';
import { IN_JSON_ARRAY } from './sqlFragments';

export interface TileEntry {
  tileKey: string;
  /** The edition of the stored file; null when there is no file. */
  edition: string | null;
  /** The last edition that was asked for this tile, whether or not it had one. */
  checkedEdition: string;
}

export interface TileWrite {
  tileKey: string;
  edition: string;
  /** null records that `edition` has no such tile; a file of another edition then stays. */
  byteLength: number | null;
  timeMs: number;
}

type TileStateName = 'serverCatalog' | 'bundledCatalog' | 'bundleSha256';

const IS_UNPINNED =
  'NOT EXISTS (SELECT 1 FROM tile_pins WHERE tile_pins.tile_key = tiles.tile_key)';

export async function findTileStateValue(
  executor: SqlExecutor,
  name: TileStateName,
): Promise<string | undefined> {
  const [row] = await executor.execute<{ value: string }>(
    'SELECT value FROM tile_state WHERE name = ?',
    [name],
  );
  return row?.value;
}

export async function saveTileStateValue(
  executor: SqlExecutor,
  name: TileStateName,
  value: string,
): Promise<void> {
  await executor.execute(
    'REPLACE INTO tile_state (name, value) VALUES (?, ?)',
    [name, value],
  );
}

export function findTileEntries(
  executor: SqlExecutor,
  tileKeys: readonly string[],
): Promise<TileEntry[]> {
  return executor.execute<TileEntry>(
    `SELECT tile_key AS tileKey, edition, checked_edition AS checkedEdition
     FROM tiles WHERE tile_key ${IN_JSON_ARRAY}`,
    [JSON.stringify(tileKeys)],
  );
}

export async function markTilesUsed(
  executor: SqlExecutor,
  tileKeys: readonly string[],
  timeMs: number,
): Promise<void> {
  await executor.execute(
    `UPDATE tiles SET used_at = ? WHERE tile_key ${IN_JSON_ARRAY}`,
    [timeMs, JSON.stringify(tileKeys)],
  );
}

export async function saveTileEntry(
  executor: SqlExecutor,
  { tileKey, edition, byteLength, timeMs }: TileWrite,
): Promise<void> {
  await executor.execute(
    `INSERT INTO tiles (tile_key, edition, checked_edition, byte_length, used_at) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (tile_key) DO UPDATE SET
       checked_edition = excluded.checked_edition,
       edition = coalesce(excluded.edition, edition),
       byte_length = iif(excluded.edition IS NULL, byte_length, excluded.byte_length)`,
    [
      tileKey,
      byteLength === null ? null : edition,
      edition,
      byteLength ?? 0,
      timeMs,
    ],
  );
}

/** Deletes every tile entry, those of the installed bundle included. Pins stay, so their tiles download again. */
export async function deleteAllTileEntries(
  executor: SqlExecutor,
): Promise<void> {
  await executor.execute("DELETE FROM tile_state WHERE name = 'bundleSha256'");
  await executor.execute('DELETE FROM tiles');
}

export async function sumUnpinnedTileBytes(
  executor: SqlExecutor,
): Promise<number> {
  const [row] = await executor.execute<{ byteCount: number }>(
    `SELECT total(byte_length) AS byteCount FROM tiles WHERE ${IS_UNPINNED}`,
  );
  return row!.byteCount;
}

/** The unpinned tiles that do not fit in `keptByteCount` after the more recently used ones. */
export async function findEvictableTileKeys(
  executor: SqlExecutor,
  keptByteCount: number,
): Promise<string[]> {
  const rows = await executor.execute<{ tileKey: string }>(
    `SELECT tile_key AS tileKey FROM (
       SELECT tile_key, sum(byte_length) OVER (ORDER BY used_at DESC, tile_key) AS running_total
       FROM tiles WHERE ${IS_UNPINNED}
     ) WHERE running_total > ?`,
    [keptByteCount],
  );
  return rows.map(row => row.tileKey);
}

/** Resolves the keys that were deleted. */
export async function deleteUnpinnedTileEntries(
  executor: SqlExecutor,
  tileKeys: readonly string[],
): Promise<string[]> {
  const rows = await executor.execute<{ tileKey: string }>(
    `DELETE FROM tiles WHERE tile_key ${IN_JSON_ARRAY} AND ${IS_UNPINNED} RETURNING tile_key AS tileKey`,
    [JSON.stringify(tileKeys)],
  );
  return rows.map(row => row.tileKey);
}
