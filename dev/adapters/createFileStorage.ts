import { bytesToHex } from '@noble/hashes/utils.js';
import type { DirectoryEntry, FileStorage } from '../../src/device';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { FREE_BYTE_COUNTS } from '../simulator/deviceState';
import { getDirectory, ignoreNotFound, splitPath } from './opfs';

export interface BrowserFileStorage extends FileStorage {
  readBlob(path: string): Promise<Blob>;
  writeBlob(path: string, blob: Blob): Promise<void>;
}

export function createFileStorage(
  simulator: DeviceSimulator,
): BrowserFileStorage {
  const getFreeByteCount = () =>
    FREE_BYTE_COUNTS[simulator.getState().diskSpace];

  function resolvePath(path: string): string {
    if (path.startsWith('/') || path.includes('://')) {
      throw new Error(`FileStorage path must be relative, received ${path}`);
    }
    return `${simulator.storagePath}/files/${path}`;
  }

  // Each path segment costs one call to the browser process, and a job has hundreds of tiles.
  const directoryCache = new Map<string, FileSystemDirectoryHandle>();

  async function locateEntry(
    path: string,
    options?: FileSystemGetDirectoryOptions,
  ) {
    const [directoryPath, name] = splitPath(resolvePath(path));
    const directory =
      directoryCache.get(directoryPath) ??
      (await getDirectory(directoryPath, options));
    directoryCache.set(directoryPath, directory);
    return { directory, name };
  }

  async function getFileHandle(
    path: string,
    options?: FileSystemGetFileOptions,
  ): Promise<FileSystemFileHandle> {
    const { directory, name } = await locateEntry(path, options);
    return directory.getFileHandle(name, options);
  }

  const openFile = async (path: string) =>
    (await getFileHandle(path)).getFile();
  const readFile = async (path: string) =>
    new Uint8Array(await (await openFile(path)).arrayBuffer());
  // An OPFS File becomes unreadable once its path is written or removed, so the bytes are copied.
  const readBlob = async (path: string) => new Blob([await readFile(path)]);

  // OPFS refuses to remove a file that is being written, whereas a phone allows it.
  const runWithPathLock = (path: string, work: () => Promise<unknown>) =>
    navigator.locks.request(resolvePath(path), work);

  async function writeBlob(path: string, blob: Blob): Promise<void> {
    if (blob.size > getFreeByteCount()) {
      throw new Error(`ENOSPC: no space left on device, write ${path}`);
    }
    await runWithPathLock(path, async () => {
      const handle = await getFileHandle(path, { create: true });
      const stream = await handle.createWritable();
      await stream.write(blob);
      await stream.close();
    });
  }

  async function removePath(path: string): Promise<void> {
    await runWithPathLock(path, () =>
      ignoreNotFound(
        locateEntry(path).then(({ directory, name }) =>
          directory.removeEntry(name, { recursive: true }),
        ),
      ),
    );
    const removedPrefix = `${resolvePath(path)}/`;
    for (const directoryPath of directoryCache.keys()) {
      if (directoryPath.startsWith(removedPrefix)) {
        directoryCache.delete(directoryPath);
      }
    }
  }

  return {
    readFile,
    readBlob,
    writeBlob,
    removePath,
    writeFile: (path, bytes) => writeBlob(path, new Blob([bytes.slice()])),
    async copyFromUri(sourceUri, path) {
      await writeBlob(path, await (await fetch(sourceUri)).blob());
    },
    // The browser build has no app package.
    copyBundledAsset: async () => false,
    async moveFile(sourcePath, targetPath) {
      const { directory, name } = await locateEntry(targetPath, {
        create: true,
      });
      await (await getFileHandle(sourcePath)).move(directory, name);
    },
    getByteLength: async path =>
      (await ignoreNotFound(openFile(path)))?.size ?? null,
    async listDirectory(path) {
      const directory = await ignoreNotFound(getDirectory(resolvePath(path)));
      const entries: DirectoryEntry[] = [];
      for await (const handle of directory?.values() ?? []) {
        const file =
          handle.kind === 'file'
            ? await ignoreNotFound(handle.getFile())
            : null;
        entries.push({
          name: handle.name,
          isDirectory: handle.kind === 'directory',
          byteLength: file?.size ?? 0,
        });
      }
      return entries;
    },
    async computeSha256(path) {
      const digest = await crypto.subtle.digest(
        'SHA-256',
        await readFile(path),
      );
      return bytesToHex(new Uint8Array(digest));
    },
    async excludeFromBackup(directoryPath) {
      await getDirectory(resolvePath(directoryPath), { create: true });
    },
    getFreeByteCount: async () => getFreeByteCount(),
    // As on a phone, a missing file yields a URI that fails to load.
    getDisplayUri: async path =>
      URL.createObjectURL((await ignoreNotFound(openFile(path))) ?? new Blob()),
  };
}
