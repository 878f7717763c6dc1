import { chunk, Mutex } from 'es-toolkit';
import type { TileIndexDatabase } from '../../database/createTileIndexDatabase';
import type { CoreDeviceAdapters } from '../../device';
import {
  deleteAllTileEntries,
  deleteUnpinnedTileEntries,
  findEvictableTileKeys,
  saveTileEntry,
} from '../../repositories/tileRepository';

const TILE_DIRECTORY = 'tiles';
const MARKER_FILE_NAME = 'indexed';
const EVICTION_BATCH_SIZE = 50;

/** The cap on tiles that are stored only because they were viewed. */
export const VIEWED_TILE_CAP_BYTES = 500_000_000;
/** Tiles never take the last of the disk, which records, tracks and photos need. */
const RESERVED_FREE_BYTES = 300_000_000;
const EVICTION_INTERVAL_RATIO = 0.02;

/** Takes a tile key, a layer name or a file name. The path is the same in device storage and in the app package. */
export const getTilePath = (name: string) => `${TILE_DIRECTORY}/${name}`;

/** Keeps tile files and their index consistent: the index never lists a file that does not exist. */
export class TileStorage {
  /** Increases whenever a file is added or replaced. */
  revision = 0;
  private readonly mutex = new Mutex();
  private byteCountSinceEviction = 0;

  constructor(
    private readonly adapters: Pick<
      CoreDeviceAdapters,
      'clock' | 'fileStorage'
    >,
    private readonly index: TileIndexDatabase,
    private readonly capBytes = VIEWED_TILE_CAP_BYTES,
  ) {}

  /** A phone restored from a backup has the index without the files. */
  async prepareDirectory(): Promise<void> {
    const { fileStorage } = this.adapters;
    const markerPath = getTilePath(MARKER_FILE_NAME);
    if ((await fileStorage.getByteLength(markerPath)) === null) {
      await deleteAllTileEntries(this.index);
      await fileStorage.excludeFromBackup(TILE_DIRECTORY);
      await fileStorage.writeFile(markerPath, new Uint8Array(1));
    }
  }

  async getAvailableByteCount(): Promise<number> {
    return Math.max(
      0,
      (await this.adapters.fileStorage.getFreeByteCount()) -
        RESERVED_FREE_BYTES,
    );
  }

  /** Indexes the complete file at the tile's path, unless an eviction has just removed it. */
  registerFile(tileKey: string, edition: string): Promise<boolean> {
    return this.runExclusively(async () => {
      const { clock, fileStorage } = this.adapters;
      const byteLength = await fileStorage.getByteLength(getTilePath(tileKey));
      if (byteLength === null) {
        return false;
      }
      await saveTileEntry(this.index, {
        tileKey,
        edition,
        byteLength,
        timeMs: clock.getTimeMs(),
      });
      this.revision++;
      this.byteCountSinceEviction += byteLength;
      return true;
    });
  }

  registerAbsence(tileKey: string, edition: string): Promise<void> {
    return saveTileEntry(this.index, {
      tileKey,
      edition,
      byteLength: null,
      timeMs: this.adapters.clock.getTimeMs(),
    });
  }

  /** An eviction scans the whole index, so it runs only after a fraction of the cap was added. */
  async evictTilesIfDue(): Promise<void> {
    if (this.byteCountSinceEviction > this.capBytes * EVICTION_INTERVAL_RATIO) {
      await this.evictTiles();
    }
  }

  /** Removes unpinned tiles, least recently viewed first, down to `keptByteCount`. */
  async evictTiles(keptByteCount = this.capBytes): Promise<void> {
    this.byteCountSinceEviction = 0;
    await this.removeUnpinnedTiles(
      await findEvictableTileKeys(this.index, keptByteCount),
    );
  }

  async removeUnpinnedTiles(tileKeys: readonly string[]): Promise<void> {
    for (const batch of chunk(tileKeys, EVICTION_BATCH_SIZE)) {
      await this.runExclusively(async () => {
        const deletedKeys = await deleteUnpinnedTileEntries(this.index, batch);
        await Promise.all(
          deletedKeys.map(tileKey =>
            this.adapters.fileStorage.removePath(getTilePath(tileKey)),
          ),
        );
      });
    }
  }

  private async runExclusively<Result>(
    work: () => Promise<Result>,
  ): Promise<Result> {
    await this.mutex.acquire();
    try {
      return await work();
    } finally {
      this.mutex.release();
    }
  }
}
