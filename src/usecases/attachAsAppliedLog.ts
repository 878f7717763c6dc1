import { assertImportFileSize, LIMITS } from '@swathline/domain';
import { postAsAppliedLog } from '../api/recordRoutes';
import { getDownloadDirectory } from '../services/memberPaths';
import type { UseCaseContext } from './UseCaseContext';

/** Lets the member pick a log, and uploads it. Resolves false when the picker is canceled. */
export async function attachAsAppliedLog(
  { adapters, api, memberId, syncCoordinator }: UseCaseContext,
  recordId: string,
): Promise<boolean> {
  const { documentPicker, fileStorage } = adapters;
  const pickedDocument = await documentPicker.pickDocument();
  if (!pickedDocument) {
    return false;
  }
  assertImportFileSize(pickedDocument.byteLength ?? 0);
  const path = `${getDownloadDirectory(memberId)}/logs/${recordId}`;
  try {
    await fileStorage.copyFromUri(pickedDocument.uri, path);
    await postAsAppliedLog(api, recordId, {
      path,
      fileName: pickedDocument.fileName.slice(-LIMITS.nameLength),
    });
  } finally {
    await fileStorage.removePath(path);
  }
  await syncCoordinator.pullNow();
  return true;
}
