import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';
import { describe, expect, test } from 'vitest';
import { createFakeFileSystem } from '../../../test/deviceLibraries/createFakeFileSystem';
import { createFileStorage } from './createFileStorage';

const BYTES = Uint8Array.of(0, 255, 128, 10);

describe.each(['ios', 'android'] as const)('on %s', platform => {
  function createFixture() {
    const fileSystem = createFakeFileSystem(platform);
    return {
      ...fileSystem,
      storage: createFileStorage(fileSystem.library, platform),
    };
  }

  test('writeFile creates parent directories and stores a subarray exactly', async () => {
    const { storage } = createFixture();
    await storage.writeFile('a/b/c.bin', BYTES.subarray(1, 3));
    await storage.writeFile('a/d.txt', new TextEncoder().encode('abc'));
    expect(await storage.readFile('a/b/c.bin')).toEqual(
      Uint8Array.of(255, 128),
    );
    expect(await storage.getByteLength('a/b/c.bin')).toBe(2);
    expect(await storage.computeSha256('a/d.txt')).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
    expect(await storage.listDirectory('a')).toEqual([
      { name: 'b', isDirectory: true, byteLength: 0 },
      { name: 'd.txt', isDirectory: false, byteLength: 3 },
    ]);
  });

  test('a removed directory is missing, and removing it again succeeds', async () => {
    const { storage } = createFixture();
    await storage.writeFile('a/b', BYTES);
    await storage.removePath('a');
    await storage.removePath('a');
    expect(await storage.getByteLength('a/b')).toBeNull();
    expect(await storage.listDirectory('a')).toEqual([]);
  });

  test('getByteLength rejects for an unreadable file instead of reporting it missing', async () => {
    const { storage, library } = createFixture();
    await storage.writeFile('photo', BYTES);
    library.stat = () => Promise.reject(new Error('EIO'));
    await expect(storage.getByteLength('photo')).rejects.toThrow('EIO');
  });

  test('moveFile replaces the target, and keeps it when the source is missing', async () => {
    const { storage } = createFixture();
    await storage.writeFile('tile', Uint8Array.of(1));
    await storage.writeFile('download', BYTES);
    await storage.moveFile('download', 'tile');
    await expect(storage.moveFile('download', 'tile')).rejects.toThrow(
      'ENOENT',
    );
    expect(await storage.readFile('tile')).toEqual(BYTES);
  });

  test('copyFromUri and getDisplayUri handle reserved URI characters', async () => {
    const { storage, library } = createFixture();
    const fileName = 'Peña #3 50%.kml';
    const sourcePath = `${library.CachesDirectoryPath}/${fileName}`;
    writeFileSync(sourcePath, 'boundary');
    await storage.copyFromUri(
      pathToFileURL(sourcePath).href,
      `imports/${fileName}`,
    );
    const displayUri = await storage.getDisplayUri(`imports/${fileName}`);
    expect(readFileSync(new URL(displayUri), 'utf8')).toBe('boundary');
  });

  test('copyBundledAsset leaves the target unchanged for an absent asset', async () => {
    const { storage, assetDirectory } = createFixture();
    mkdirSync(`${assetDirectory}/tiles`);
    writeFileSync(`${assetDirectory}/tiles/7`, BYTES);
    expect(await storage.copyBundledAsset('tiles/7', 'a/7')).toBe(true);
    expect(await storage.copyBundledAsset('tiles/8', 'a/7')).toBe(false);
    expect(await storage.readFile('a/7')).toEqual(BYTES);
  });

  test('excludeFromBackup marks the directory', async () => {
    const { storage, library, backupExclusions } = createFixture();
    await storage.excludeFromBackup('tiles');
    expect(backupExclusions).toEqual([
      `${library.DocumentDirectoryPath}/tiles`,
    ]);
  });
});
