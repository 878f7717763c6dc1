import { mapKeys } from 'es-toolkit';
import type {
  FetchBlobResponse,
  ReactNativeBlobUtilConfig,
  ReactNativeBlobUtil,
  StatefulPromise,
} from 'react-native-blob-util';
import type { FileTransfer, UploadRequest } from '../network';
import type { FileSystemLibrary } from './createFileStorage';
import { resolveStoragePath } from './filePaths';

export interface BlobLibrary extends Pick<ReactNativeBlobUtil, 'wrap'> {
  config(
    options: ReactNativeBlobUtilConfig,
  ): Pick<ReactNativeBlobUtil, 'fetch'>;
}

// A captive portal's redirect must not turn into a 200 response.
const REQUEST_CONFIG = { followRedirect: false };

async function runTask(
  startTask: () => StatefulPromise<FetchBlobResponse>,
  signal?: AbortSignal,
) {
  if (signal?.aborted) {
    throw new Error('file transfer aborted before start');
  }
  const task = startTask();
  const cancelTask = () => void task.cancel();
  signal?.addEventListener('abort', cancelTask);
  try {
    const response = await task;
    // The status arrives in a separate native event, and is absent if that event is late.
    if (!response.info().status) {
      throw new Error('file transfer completed without an HTTP status');
    }
    return response;
  } finally {
    signal?.removeEventListener('abort', cancelTask);
  }
}

function buildUploadBody(
  { multipart, contentType }: UploadRequest,
  fileReference: string,
) {
  if (!multipart) {
    return { body: fileReference, bodyType: contentType };
  }
  const body = [
    ...Object.entries(multipart.textParts).map(([name, data]) => ({
      name,
      data,
    })),
    {
      name: 'file',
      filename: multipart.fileName,
      type: contentType,
      data: fileReference,
    },
  ];
  return { body, bodyType: 'multipart/form-data' };
}

/** Downloads also use blob-util: on iOS, react-native-fs never settles an interrupted download that is resumable. */
export function createFileTransfer(
  blobUtil: BlobLibrary,
  fileSystem: FileSystemLibrary,
): FileTransfer {
  return {
    async uploadFile(request) {
      const path = resolveStoragePath(fileSystem, request.path);
      // The library sends a missing file as an empty body.
      if (!(await fileSystem.exists(path))) {
        throw new Error(`upload file does not exist: path=${request.path}`);
      }
      const { body, bodyType } = buildUploadBody(request, blobUtil.wrap(path));
      const headers = { ...request.headers, 'Content-Type': bodyType };
      const response = await runTask(
        () =>
          blobUtil
            .config(REQUEST_CONFIG)
            .fetch(request.method, request.url, headers, body)
            .uploadProgress(byteCount => request.onProgress?.(byteCount)),
        request.signal,
      );
      return {
        status: response.info().status,
        bodyText: await response.text(),
      };
    },
    async downloadFile(request) {
      const path = resolveStoragePath(fileSystem, request.path);
      const response = await runTask(
        () =>
          blobUtil
            .config({ ...REQUEST_CONFIG, path })
            .fetch('GET', request.url, request.headers)
            .progress(byteCount => request.onProgress?.(byteCount)),
        request.signal,
      );
      const headers: Record<string, string> = response.info().headers ?? {};
      return {
        status: response.info().status,
        headers: mapKeys(headers, (_, name) => name.toLowerCase()),
      };
    },
  };
}
