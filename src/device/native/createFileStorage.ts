import type * as FileSystem from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileStorage } from '../storage';
import { decodeFileUri, encodeFileUri, resolveStoragePath } from './filePaths';
import type { PlatformName } from './types';

export type FileSystemLibrary = Pick<
  typeof FileSystem,
  | 'CachesDirectoryPath'
  | 'DocumentDirectoryPath'
  | 'MainBundlePath'
  | 'copyFile'
  | 'copyFileAssets'
  | 'exists'
  | 'existsAssets'
  | 'getFSInfo'
  | 'hash'
  | 'mkdir'
  | 'moveFile'
  | 'readDir'
  | 'readFile'
  | 'stat'
  | 'unlink'
  | 'writeFile'
>;

function createAssetReader(
  fileSystem: FileSystemLibrary,
  platform: PlatformName,
) {
  if (platform === 'android') {
    return {
      hasAsset: fileSystem.existsAssets,
      copyAsset: fileSystem.copyFileAssets,
    };
  }
  const resolveAsset = (assetPath: string) =>
    `${fileSystem.MainBundlePath}/${assetPath}`;
  return {
    hasAsset: (assetPath: string) => fileSystem.exists(resolveAsset(assetPath)),
    copyAsset: (assetPath: string, targetPath: string) =>
      fileSystem.copyFile(resolveAsset(assetPath), targetPath),
  };
}

export function createFileStorage(
  fileSystem: FileSystemLibrary,
  platform: PlatformName,
): FileStorage {
  const { hasAsset, copyAsset } = createAssetReader(fileSystem, platform);
  const resolvePath = (path: string) => resolveStoragePath(fileSystem, path);

  /** Resolves null for a missing path, whose error code varies by platform and by method. */
  async function runIfPresent<Result>(
    path: string,
    operation: (absolutePath: string) => Promise<Result>,
  ) {
    const absolutePath = resolvePath(path);
    try {
      return await operation(absolutePath);
    } catch (error) {
      if (await fileSystem.exists(absolutePath)) {
        throw error;
      }
      return null;
    }
  }

  async function removePath(path: string) {
    await runIfPresent(path, fileSystem.unlink);
  }

  async function prepareWriteTarget(path: string) {
    const absolutePath = resolvePath(path);
    await fileSystem.mkdir(
      absolutePath.slice(0, absolutePath.lastIndexOf('/')),
    );
    return absolutePath;
  }

  /** iOS refuses to copy or move onto an existing file. */
  async function prepareCopyTarget(path: string) {
    if (platform === 'ios') {
      await removePath(path);
    }
    return prepareWriteTarget(path);
  }

  return {
    readFile: async path =>
      toByteArray(await fileSystem.readFile(resolvePath(path), 'base64')),
    writeFile: async (path, bytes) =>
      fileSystem.writeFile(
        await prepareWriteTarget(path),
        fromByteArray(bytes),
        'base64',
      ),
    copyFromUri: async (sourceUri, path) =>
      fileSystem.copyFile(
        decodeFileUri(sourceUri),
        await prepareCopyTarget(path),
      ),
    async copyBundledAsset(assetPath, path) {
      const isBundled = await hasAsset(assetPath);
      if (isBundled) {
        await copyAsset(assetPath, await prepareCopyTarget(path));
      }
      return isBundled;
    },
    async moveFile(sourcePath, targetPath) {
      // Rejects for a missing sourcePath before targetPath is removed.
      await fileSystem.stat(resolvePath(sourcePath));
      await fileSystem.moveFile(
        resolvePath(sourcePath),
        await prepareCopyTarget(targetPath),
      );
    },
    removePath,
    async getByteLength(path) {
      const status = await runIfPresent(path, fileSystem.stat);
      return status?.isFile() ? status.size : null;
    },
    async listDirectory(path) {
      const entries = (await runIfPresent(path, fileSystem.readDir)) ?? [];
      return entries.map(entry => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        byteLength: entry.isDirectory() ? 0 : entry.size,
      }));
    },
    computeSha256: path => fileSystem.hash(resolvePath(path), 'sha256'),
    excludeFromBackup: directoryPath =>
      fileSystem.mkdir(resolvePath(directoryPath), {
        NSURLIsExcludedFromBackupKey: true,
      }),
    getFreeByteCount: async () => (await fileSystem.getFSInfo()).freeSpace,
    getDisplayUri: async path => encodeFileUri(resolvePath(path)),
  };
}
