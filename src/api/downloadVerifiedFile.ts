import { strFromU8 } from 'fflate';
import { v4 as createUuid } from 'uuid';
import type { DownloadResponse, FileStorage } from '../device';
import { NetworkError } from './errors';
import { createResponseError, isSuccessStatus } from './parseResponse';
import type { FileDownloadRequest } from './types';

/** Holds unverified downloads; emptied at app start, because a kill leaves them behind. */
export const PARTIAL_DOWNLOAD_DIRECTORY = 'partial-downloads';

function isComplete(
  { headers }: DownloadResponse,
  byteLength: number | null,
): boolean {
  // With a Content-Encoding, Content-Length counts the encoded bytes.
  const declaredLength = headers['content-encoding']
    ? undefined
    : headers['content-length'];
  return (
    byteLength !== null && Number(declaredLength ?? byteLength) === byteLength
  );
}

export async function downloadVerifiedFile(
  fileStorage: FileStorage,
  { path, contentTypePrefix }: FileDownloadRequest,
  download: (temporaryPath: string) => Promise<DownloadResponse>,
): Promise<DownloadResponse> {
  const temporaryPath = `${PARTIAL_DOWNLOAD_DIRECTORY}/${createUuid()}`;
  try {
    const response = await download(temporaryPath);
    const byteLength = await fileStorage.getByteLength(temporaryPath);
    if (!isSuccessStatus(response.status)) {
      throw createResponseError(
        response.status,
        byteLength ? strFromU8(await fileStorage.readFile(temporaryPath)) : '',
      );
    }
    if (
      !response.headers['content-type']?.startsWith(contentTypePrefix) ||
      !isComplete(response, byteLength)
    ) {
      throw new NetworkError('unexpected_response', {
        httpStatus: response.status,
      });
    }
    await fileStorage.moveFile(temporaryPath, path);
    return response;
  } catch (error) {
    await fileStorage.removePath(temporaryPath);
    throw error;
  }
}
