import type { OfflineAreaInput, TileCatalog } from '@swathline/domain';
import type { SqlExecutor, Transaction } from '../database/types';
import { replaceTilePins } from './tilePinRepository';

export interface OfflineArea extends OfflineAreaInput {
  /** Also the owner id of the area's tile pins. */
  id: string;
  isPaused: boolean;
  /** The catalog that the area's pins were computed from. */
  pinnedCatalog: TileCatalog | null;
}

/** In creation order. */
export async function findOfflineAreas(
  executor: SqlExecutor,
): Promise<OfflineArea[]> {
  const rows = await executor.execute<{
    id: string;
    input: string;
    is_paused: number;
    pinned_catalog: string | null;
  }>('SELECT * FROM offline_areas ORDER BY rowid');
  return rows.map(row => ({
    ...JSON.parse(row.input),
    id: row.id,
    isPaused: row.is_paused === 1,
    pinnedCatalog: JSON.parse(row.pinned_catalog ?? 'null'),
  }));
}

export async function insertOfflineArea(
  executor: SqlExecutor,
  id: string,
  input: OfflineAreaInput,
): Promise<void> {
  await executor.execute(
    'INSERT INTO offline_areas (id, input) VALUES (?, ?)',
    [id, JSON.stringify(input)],
  );
}

export async function updateOfflineAreaPause(
  executor: SqlExecutor,
  id: string,
  isPaused: boolean,
): Promise<void> {
  await executor.execute(
    'UPDATE offline_areas SET is_paused = ? WHERE id = ?',
    [Number(isPaused), id],
  );
}

/** Does nothing for an area that has been deleted. */
export async function pinOfflineArea(
  transaction: Transaction,
  id: string,
  pinnedCatalog: TileCatalog,
  tileKeys: readonly string[],
): Promise<void> {
  const rows = await transaction.execute(
    'UPDATE offline_areas SET pinned_catalog = ? WHERE id = ? RETURNING id',
    [JSON.stringify(pinnedCatalog), id],
  );
  if (rows.length > 0) {
    await replaceTilePins(transaction, id, tileKeys);
  }
}

/** Resolves the keys of the tiles that the area had pinned. */
export async function deleteOfflineAreaRow(
  transaction: Transaction,
  id: string,
): Promise<string[]> {
  await transaction.execute('DELETE FROM offline_areas WHERE id = ?', [id]);
  const pins = await transaction.execute<{ tile_key: string }>(
    'DELETE FROM tile_pins WHERE owner_id = ? RETURNING tile_key',
    [id],
  );
  return pins.map(pin => pin.tile_key);
}
