import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import type {
  FetchBlobResponse,
  StatefulPromise,
} from 'react-native-blob-util';
import type { BlobLibrary } from '../../src/device/native/createFileTransfer';

const FILE_PREFIX = 'ReactNativeBlobUtil-file://';

type ProgressListener = (byteCount: number, totalByteCount: number) => void;
type FormPart = {
  name: string;
  data: string;
  filename?: string;
  type?: string;
};

interface FakeResponse {
  status?: number;
  headers?: Record<string, string>;
  body: string;
}

interface FakeRequest {
  method: string;
  url: string;
  headers?: Record<string, string>;
  /** As the server receives it: file references are replaced by file contents. */
  body?: string | FormPart[];
  isCancelled: boolean;
  reportUploadProgress?: ProgressListener;
  reportDownloadProgress?: ProgressListener;
  sendResponse(response: FakeResponse): void;
  sendError(error: Error): void;
}

/** Like the library on Android, reads a missing file as empty. */
function readFileReference(reference: string): string {
  const path = reference.replace(FILE_PREFIX, '');
  return reference.startsWith(FILE_PREFIX) && existsSync(path)
    ? readFileSync(path, 'utf8')
    : '';
}

function readBody(body?: string | FormPart[]) {
  return typeof body === 'string'
    ? readFileReference(body)
    : body?.map(part =>
        part.filename ? { ...part, data: readFileReference(part.data) } : part,
      );
}

/** react-native-blob-util with requests that the test completes. It resolves for every HTTP status. */
export function createFakeBlobUtil() {
  const requests: FakeRequest[] = [];
  const library: BlobLibrary = {
    wrap: path => FILE_PREFIX + path,
    config: ({ path }) => ({
      fetch(method, url, headers, body) {
        let request: FakeRequest;
        const completion = new Promise<FetchBlobResponse>((resolve, reject) => {
          request = {
            method,
            url,
            headers,
            body: readBody(body),
            isCancelled: false,
            sendError: reject,
            sendResponse({ body: responseBody, ...info }) {
              if (path) {
                mkdirSync(dirname(path), { recursive: true });
                writeFileSync(path, responseBody);
              }
              resolve({
                info: () => info,
                text: () => responseBody,
              } as FetchBlobResponse);
            },
          };
          requests.push(request);
        });
        const task: StatefulPromise<FetchBlobResponse> = Object.assign(
          completion,
          {
            cancel() {
              request.isCancelled = true;
              request.sendError(new Error('canceled'));
              return task;
            },
            progress(listener: unknown) {
              request.reportDownloadProgress = listener as ProgressListener;
              return task;
            },
            uploadProgress(listener: unknown) {
              request.reportUploadProgress = listener as ProgressListener;
              return task;
            },
            expire() {
              throw new Error('expire is not simulated');
            },
          },
        );
        return task;
      },
    }),
  };
  return { library, requests };
}
