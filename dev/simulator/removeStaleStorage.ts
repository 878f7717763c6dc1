import { getStoragePath, STORAGE_ROOT } from './getStoragePath';

/** Removes the simulated devices of every database other than the one that `storageId` identifies. */
export async function removeStaleStorage(storageId: string): Promise<void> {
  Object.keys(localStorage)
    .filter(
      key =>
        key.startsWith(STORAGE_ROOT) &&
        !key.startsWith(getStoragePath(storageId)),
    )
    .forEach(key => localStorage.removeItem(key));

  const originDirectory = await navigator.storage.getDirectory();
  const directory = await originDirectory.getDirectoryHandle(STORAGE_ROOT, {
    create: true,
  });
  const removals = [];
  for await (const name of directory.keys()) {
    if (name !== storageId) {
      removals.push(directory.removeEntry(name, { recursive: true }));
    }
  }
  // A directory that another tab still has open is removed on a later load.
  await Promise.allSettled(removals);
}
