import {
  assertImportFileSize,
  type FieldImportPreview,
} from '@swathline/domain';
import { postBoundaryFile } from '../api/fieldImportRoutes';
import { getDownloadDirectory } from '../services/memberPaths';
import type { UseCaseContext } from './UseCaseContext';

export interface UploadProgress {
  fileName: string;
  sentByteCount: number;
  totalByteCount: number;
}

/** Asks for a boundary file and uploads it. Resolves null when the picker is dismissed or `signal` aborts. */
export async function previewFieldImport(
  { adapters: { documentPicker, fileStorage }, api, memberId }: UseCaseContext,
  signal: AbortSignal,
  reportProgress: (progress: UploadProgress) => void,
): Promise<FieldImportPreview | null> {
  const pickedFile = await documentPicker.pickDocument();
  if (!pickedFile) {
    return null;
  }
  const { uri, fileName, byteLength } = pickedFile;
  assertImportFileSize(byteLength ?? 0);
  const path = `${getDownloadDirectory(memberId)}/fieldImport`;
  try {
    await fileStorage.copyFromUri(uri, path);
    // Some file providers report no size.
    const totalByteCount = (await fileStorage.getByteLength(path)) ?? 0;
    assertImportFileSize(totalByteCount);
    const onProgress = (sentByteCount: number) =>
      reportProgress({ fileName, sentByteCount, totalByteCount });
    onProgress(0);
    return await postBoundaryFile(
      api,
      { path, fileName },
      { signal, onProgress },
    );
  } catch (error) {
    if (signal.aborted) {
      return null;
    }
    throw error;
  } finally {
    await fileStorage.removePath(path);
  }
}
