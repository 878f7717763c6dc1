import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { FileSystemLibrary } from '../../src/device/native/createFileStorage';
import type { PlatformName } from '../../src/device/native/types';

function describePath(path: string) {
  const status = fs.statSync(path);
  return {
    path,
    originalFilepath: path,
    name: basename(path),
    mode: status.mode,
    ctime: status.ctime,
    mtime: status.mtime,
    size: status.isDirectory() ? 64 : status.size,
    isFile: () => status.isFile(),
    isDirectory: () => status.isDirectory(),
  };
}

/**
 * react-native-fs over a temporary directory. Like the library, it creates no parent directory,
 * rejects for a missing path, does not decode file URIs, and on iOS replaces no file by a copy or move.
 */
export function createFakeFileSystem(platform: PlatformName) {
  const rootDirectory = fs.mkdtempSync(join(tmpdir(), 'swathline-fs-'));
  onTestFinished(() => fs.rmSync(rootDirectory, { recursive: true }));
  const createDirectory = (name: string) =>
    fs.mkdtempSync(join(rootDirectory, name));
  const assetDirectory = createDirectory('assets');
  const backupExclusions: string[] = [];

  function assertTargetIsFree(path: string) {
    if (platform === 'ios' && fs.existsSync(path)) {
      throw new Error(`an item with the same name already exists: ${path}`);
    }
  }

  function resolveAndroidAsset(path: string) {
    if (platform !== 'android') {
      throw new Error('NOT_IMPLEMENTED');
    }
    return join(assetDirectory, path);
  }

  const library: FileSystemLibrary = {
    CachesDirectoryPath: createDirectory('caches'),
    DocumentDirectoryPath: createDirectory('documents'),
    MainBundlePath: platform === 'ios' ? assetDirectory : undefined,
    async copyFile(sourcePath, targetPath) {
      assertTargetIsFree(targetPath);
      fs.copyFileSync(sourcePath.replace('file://', ''), targetPath);
    },
    async moveFile(sourcePath, targetPath) {
      assertTargetIsFree(targetPath);
      fs.renameSync(sourcePath, targetPath);
    },
    async mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) {
        backupExclusions.push(path);
      }
    },
    copyFileAssets: async (assetPath, targetPath) =>
      fs.copyFileSync(resolveAndroidAsset(assetPath), targetPath),
    existsAssets: async path => fs.existsSync(resolveAndroidAsset(path)),
    exists: async path => fs.existsSync(path),
    getFSInfo: async () => ({
      freeSpace: 5000,
      totalSpace: 9000,
      freeSpaceEx: 1,
      totalSpaceEx: 2,
    }),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    readDir: async path =>
      fs.readdirSync(path).map(name => describePath(join(path, name))),
    readFile: async (path, encoding) =>
      fs.readFileSync(path, encoding === 'base64' ? 'base64' : 'utf8'),
    writeFile: async (path, content, encoding) =>
      fs.writeFileSync(
        path,
        content,
        encoding === 'base64' ? 'base64' : 'utf8',
      ),
    stat: async path => describePath(path),
    unlink: async path => fs.rmSync(path, { recursive: true }),
  };
  return { library, assetDirectory, backupExclusions };
}
