import type { CoreDeviceAdapters, SqlValue } from '../device';
import type { Migration } from './migrations';
import { openLocalDatabase } from './openLocalDatabase';
import type { LocalDatabase } from './types';

const TILE_INDEX_MIGRATIONS: readonly Migration[] = [
  [
    // edition is that of the file, or NULL without one. checked_edition is the last one asked for the tile.
    `CREATE TABLE tiles (
      tile_key TEXT PRIMARY KEY,
      edition TEXT,
      checked_edition TEXT NOT NULL,
      byte_length INTEGER NOT NULL,
      used_at INTEGER NOT NULL
    ) WITHOUT ROWID`,
    // A pin requests a tile's download and exempts it from eviction.
    `CREATE TABLE tile_pins (
      owner_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      tile_key TEXT NOT NULL,
      PRIMARY KEY (owner_id, position)
    ) WITHOUT ROWID`,
    'CREATE INDEX tile_pins_by_key ON tile_pins (tile_key)',
    `CREATE TABLE offline_areas (
      id TEXT PRIMARY KEY NOT NULL,
      input TEXT NOT NULL,
      is_paused INTEGER NOT NULL DEFAULT 0,
      pinned_catalog TEXT
    )`,
    'CREATE TABLE tile_state (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL)',
  ],
];

export type TileIndexDatabase = Omit<LocalDatabase, 'subscribe'>;

/**
 * The device's tile index, shared by its members. It is a separate file, opened on first use, so
 * that it never delays a track point or a record, and its failure never blocks a sign-in.
 */
export function createTileIndexDatabase(
  adapters: CoreDeviceAdapters,
): TileIndexDatabase {
  let opening: Promise<LocalDatabase> | null = null;
  let isClosed = false;

  async function openDatabase(): Promise<LocalDatabase> {
    try {
      const database = await openLocalDatabase(
        adapters,
        'tiles.db',
        TILE_INDEX_MIGRATIONS,
      );
      // A commit lost to a power cut costs one repeated download.
      await database.execute('PRAGMA synchronous = NORMAL');
      return database;
    } catch (error) {
      opening = null;
      throw error;
    }
  }

  function getDatabase(): Promise<LocalDatabase> {
    return isClosed
      ? Promise.reject(new Error('tile index is closed'))
      : (opening ??= openDatabase());
  }

  return {
    execute: async <Row>(sql: string, parameters?: readonly SqlValue[]) =>
      (await getDatabase()).execute<Row>(sql, parameters),
    runTransaction: async work => (await getDatabase()).runTransaction(work),
    async close() {
      isClosed = true;
      await (await opening)?.close();
    },
  };
}
