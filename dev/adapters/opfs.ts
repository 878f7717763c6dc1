declare global {
  interface FileSystemFileHandle {
    /** Replaces an existing file. TypeScript's DOM library omits this method. */
    move(directory: FileSystemDirectoryHandle, name: string): Promise<void>;
  }
}

export async function getDirectory(
  path: string,
  options?: FileSystemGetDirectoryOptions,
): Promise<FileSystemDirectoryHandle> {
  let directory = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean)) {
    directory = await directory.getDirectoryHandle(name, options);
  }
  return directory;
}

export function splitPath(path: string): [directoryPath: string, name: string] {
  const separatorIndex = path.lastIndexOf('/');
  return [path.slice(0, separatorIndex + 1), path.slice(separatorIndex + 1)];
}

/** Resolves null where `operation` rejects with NotFoundError. */
export async function ignoreNotFound<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') {
      return null;
    }
    throw error;
  }
}
