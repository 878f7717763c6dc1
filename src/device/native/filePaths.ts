import type * as FileSystem from '@dr.pogodin/react-native-fs';

const FILE_URI_PREFIX = 'file://';

/** The absolute location of a FileStorage path in the current app container. */
export function resolveStoragePath(
  fileSystem: Pick<typeof FileSystem, 'DocumentDirectoryPath'>,
  path: string,
): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

export function encodeFileUri(absolutePath: string): string {
  return (
    FILE_URI_PREFIX + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs removes the prefix of a file URI without decoding it. It reads content URIs as they are. */
export function decodeFileUri(uri: string): string {
  return uri.startsWith(FILE_URI_PREFIX)
    ? decodeURIComponent(uri.slice(FILE_URI_PREFIX.length))
    : uri;
}
