import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { v4 as createUuid } from 'uuid';
import type { KeyValueStorage } from '../../src/device';
import type { AppProcess } from './AppProcess';
import type { SqlConnection } from './SqlConnection';

/** `target` is the SQL statement, the FileStorage path or the storage key. */
export interface DiskWrite {
  kind: 'sql' | 'file' | 'keyValue';
  target: string;
}

/** A device's storage, which outlives its app processes. */
export class TestDisk {
  readonly rootDirectory = mkdtempSync(join(tmpdir(), 'swathline-device-'));
  readonly secureItems = new Map<string, string>();
  readonly preferenceItems = new Map<string, string>();
  /** The files of the app package, by asset path. */
  readonly bundledAssets = new Map<string, Uint8Array>();
  /** When set, SQLite databases live here, by file name, instead of in files. */
  memoryDatabases: Map<string, SqlConnection> | null = null;
  /** At 0, every write fails. */
  freeByteCount = 32e9;
  /** Runs before each write. It can throw to fail the write, or kill the device. */
  onWrite: ((write: DiskWrite) => void) | null = null;

  beginWrite(appProcess: AppProcess, write: DiskWrite): void {
    appProcess.assertAlive();
    this.onWrite?.(write);
    appProcess.assertAlive();
    if (this.freeByteCount === 0) {
      throw new Error('database or disk is full');
    }
  }

  resolveFilePath(path: string): string {
    if (
      path.startsWith('/') ||
      path.includes('://') ||
      path.split('/').includes('..')
    ) {
      throw new Error(`FileStorage path must be relative: ${path}`);
    }
    return join(this.rootDirectory, 'files', path);
  }

  /** Returns a URI like a picker's. */
  createTemporaryFile(bytes: Uint8Array): string {
    const filePath = createParentDirectory(
      join(this.rootDirectory, 'temporary', createUuid()),
    );
    writeFileSync(filePath, bytes);
    return pathToFileURL(filePath).href;
  }

  createKeyValueStorage(
    appProcess: AppProcess,
    items: Map<string, string>,
  ): KeyValueStorage {
    return {
      getItem: async key => {
        appProcess.assertAlive();
        return items.get(key) ?? null;
      },
      setItem: async (key, value) => {
        this.beginWrite(appProcess, { kind: 'keyValue', target: key });
        items.set(key, value);
      },
      removeItem: async key => {
        this.beginWrite(appProcess, { kind: 'keyValue', target: key });
        items.delete(key);
      },
    };
  }

  /** As on iOS, the keychain survives. */
  uninstallApp(): void {
    rmSync(this.rootDirectory, { recursive: true, force: true });
    this.preferenceItems.clear();
  }
}

/** Returns `filePath`. */
export function createParentDirectory(filePath: string): string {
  mkdirSync(dirname(filePath), { recursive: true });
  return filePath;
}
