import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { FileStorage } from '../../src/device';
import type { AppProcess } from './AppProcess';
import { createParentDirectory, type TestDisk } from './TestDisk';

/** Uses synchronous file calls, so the order of operations never depends on Node's thread pool. */
export function createFileStorage(
  disk: TestDisk,
  appProcess: AppProcess,
): FileStorage {
  function resolvePath(path: string): string {
    appProcess.assertAlive();
    return disk.resolveFilePath(path);
  }
  function resolveTargetPath(path: string): string {
    disk.beginWrite(appProcess, { kind: 'file', target: path });
    return createParentDirectory(resolvePath(path));
  }
  return {
    readFile: async path => new Uint8Array(readFileSync(resolvePath(path))),
    writeFile: async (path, bytes) =>
      writeFileSync(resolveTargetPath(path), bytes),
    copyFromUri: async (sourceUri, path) =>
      writeFileSync(
        resolveTargetPath(path),
        readFileSync(fileURLToPath(sourceUri)),
      ),
    async copyBundledAsset(assetPath, path) {
      const bytes = disk.bundledAssets.get(assetPath);
      if (bytes) {
        writeFileSync(resolveTargetPath(path), bytes);
      }
      return bytes !== undefined;
    },
    moveFile: async (sourcePath, targetPath) =>
      renameSync(resolvePath(sourcePath), resolveTargetPath(targetPath)),
    removePath: async path =>
      rmSync(resolvePath(path), { recursive: true, force: true }),
    getByteLength: async path =>
      statSync(resolvePath(path), { throwIfNoEntry: false })?.size ?? null,
    async listDirectory(path) {
      const directory = resolvePath(path);
      return (existsSync(directory) ? readdirSync(directory) : []).map(name => {
        const stats = statSync(join(directory, name));
        return {
          name,
          isDirectory: stats.isDirectory(),
          byteLength: stats.size,
        };
      });
    },
    computeSha256: async path =>
      createHash('sha256')
        .update(readFileSync(resolvePath(path)))
        .digest('hex'),
    async excludeFromBackup(directoryPath) {
      mkdirSync(resolvePath(directoryPath), { recursive: true });
    },
    getFreeByteCount: async () => disk.freeByteCount,
    getDisplayUri: async path => pathToFileURL(resolvePath(path)).href,
  };
}
