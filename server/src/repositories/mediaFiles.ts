import { randomUUID } from 'node:crypto';
import { constants, createWriteStream } from 'node:fs';
import * as fs from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { pipeline } from 'node:stream/promises';

const TEMPORARY_FILE_MAX_AGE_MS = 24 * 60 * 60 * 1000;

const getTemporaryDirectory = (mediaDirectory: string) =>
  join(mediaDirectory, 'temporary');

export function getPhotoPath(
  mediaDirectory: string,
  operationId: string,
  photoId: string,
): string {
  return join(mediaDirectory, 'photos', operationId, photoId);
}

/** A boundary file between its preview and its confirmation. `deleteStaleTemporaryFiles` removes it. */
export function getFieldImportPath(
  mediaDirectory: string,
  operationId: string,
  importId: string,
): string {
  return join(
    getTemporaryDirectory(mediaDirectory),
    `${operationId}.${importId}`,
  );
}

export async function prepareMediaDirectory(
  mediaDirectory: string,
): Promise<void> {
  const temporaryDirectory = getTemporaryDirectory(mediaDirectory);
  try {
    await fs.mkdir(temporaryDirectory, { recursive: true });
    await fs.access(temporaryDirectory, constants.W_OK);
  } catch (cause) {
    throw new Error('Cannot write to MEDIA_DIRECTORY', { cause });
  }
}

/** Streams `source` to a file on the media volume, which is deleted unless `processFile` commits it. */
export async function runWithTemporaryFile<Result>(
  mediaDirectory: string,
  source: AsyncIterable<Uint8Array>,
  processFile: (temporaryPath: string) => Promise<Result>,
): Promise<Result> {
  const path = join(getTemporaryDirectory(mediaDirectory), randomUUID());
  try {
    await pipeline(source, createWriteStream(path, { flush: true }));
    return await processFile(path);
  } finally {
    await fs.rm(path, { force: true });
  }
}

async function syncDirectory(path: string): Promise<void> {
  // Windows cannot fsync a directory; NTFS journals the rename.
  if (process.platform !== 'win32') {
    const directory = await fs.open(path);
    await directory.sync().finally(() => directory.close());
  }
}

/** Renames atomically, then syncs each directory up to `mediaDirectory`, so the file survives a power loss. */
export async function commitMediaFile(
  mediaDirectory: string,
  temporaryPath: string,
  path: string,
): Promise<void> {
  await fs.mkdir(dirname(path), { recursive: true });
  await fs.rename(temporaryPath, path);
  let directory = path;
  while (directory.length > mediaDirectory.length) {
    directory = dirname(directory);
    await syncDirectory(directory);
  }
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') {
    throw error;
  }
}

export function readMediaFile(path: string): Promise<Buffer | undefined> {
  return fs.readFile(path).catch(ignoreMissingFile);
}

/** Deletes expired import previews, and the uploads that a crashed instance left incomplete. */
export async function deleteStaleTemporaryFiles(
  mediaDirectory: string,
): Promise<void> {
  const directory = getTemporaryDirectory(mediaDirectory);
  for (const fileName of await fs.readdir(directory)) {
    const path = join(directory, fileName);
    const stats = await fs.stat(path).catch(ignoreMissingFile);
    if (stats && Date.now() - stats.mtimeMs > TEMPORARY_FILE_MAX_AGE_MS) {
      await fs.rm(path, { force: true });
    }
  }
}
