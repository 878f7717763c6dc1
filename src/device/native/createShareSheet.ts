import type Share from 'react-native-share';
import type { ShareSheet } from '../system';
import type { FileSystemLibrary } from './createFileStorage';
import { encodeFileUri, resolveStoragePath } from './filePaths';

export function createShareSheet(
  share: Pick<typeof Share, 'open'>,
  fileSystem: FileSystemLibrary,
): ShareSheet {
  // Of the app's private storage, the library's Android FileProvider exposes only the cache directory.
  const shareDirectory = `${fileSystem.CachesDirectoryPath}/shared`;
  return {
    async shareFile({ path, contentType }) {
      // The receiving app reads the copy after share.open resolves, so the next share removes it.
      if (await fileSystem.exists(shareDirectory)) {
        await fileSystem.unlink(shareDirectory);
      }
      await fileSystem.mkdir(shareDirectory);
      const sharedPath = `${shareDirectory}/${path.split('/').at(-1)}`;
      await fileSystem.copyFile(
        resolveStoragePath(fileSystem, path),
        sharedPath,
      );
      await share.open({
        url: encodeFileUri(sharedPath),
        type: contentType,
        failOnCancel: false,
      });
    },
  };
}
