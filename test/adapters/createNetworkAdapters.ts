import axios, { type AxiosAdapter } from 'axios';
import { mapKeys, noop } from 'es-toolkit';
import type {
  CoreDeviceAdapters,
  FileStorage,
  TransferRequest,
} from '../../src/device';
import { applyContentEncoding } from './applyContentEncoding';
import { ProcessKilledError, type AppProcess } from './AppProcess';
import type { WireRequest, WireResponse } from './serverEndpoint';
import type { TestNetwork } from './TestNetwork';

type AppRequest = Omit<TransferRequest, 'path'> &
  Pick<WireRequest, 'method' | 'body' | 'multipart'>;

export function createNetworkAdapters(
  network: TestNetwork,
  appProcess: AppProcess,
  fileStorage: FileStorage,
): Pick<
  CoreDeviceAdapters,
  'networkTransport' | 'fileTransfer' | 'connectivityMonitor'
> {
  async function sendRequest({
    url,
    headers,
    signal,
    onProgress,
    method,
    body,
    multipart,
  }: AppRequest): Promise<WireResponse> {
    appProcess.assertAlive();
    const { pathname, searchParams } = new URL(url);
    const controller = new AbortController();
    let closeRequest = noop;
    try {
      return await new Promise((resolve, reject) => {
        closeRequest = appProcess.addCleanup(() => {
          reject(
            appProcess.isAlive
              ? new Error('request aborted')
              : new ProcessKilledError(),
          );
          controller.abort();
        });
        signal?.addEventListener('abort', closeRequest);
        network
          .sendRequest({
            method,
            path: pathname,
            query: Object.fromEntries(searchParams),
            headers: mapKeys(headers, (_value, name) => name.toLowerCase()),
            body,
            multipart,
            signal: controller.signal,
            reportProgress: onProgress ?? noop,
          })
          .then(resolve, reject);
      });
    } finally {
      closeRequest();
    }
  }

  const httpAdapter: AxiosAdapter = async config => {
    const { data, headers } = applyContentEncoding(config);
    const response = await sendRequest({
      method: (config.method ?? 'GET').toUpperCase(),
      url: axios.getUri(config),
      headers: headers.toJSON(true) as Record<string, string>,
      body: data && Buffer.from(data),
      signal: config.signal as AbortSignal | undefined,
      onProgress: loaded =>
        config.onDownloadProgress?.({
          loaded,
          bytes: loaded,
          lengthComputable: false,
        }),
    });
    return {
      ...response,
      data: Buffer.from(response.body).toString(),
      statusText: '',
      config,
    };
  };

  return {
    networkTransport: {
      apiBaseUrl: network.server.apiBaseUrl,
      httpAdapter,
      connectSocket: (sessionToken, handlers) =>
        appProcess.addCleanup(network.connectSocket(sessionToken, handlers)),
    },
    fileTransfer: {
      async uploadFile(request) {
        const { status, body } = await sendRequest({
          ...request,
          headers: { ...request.headers, 'content-type': request.contentType },
          // Android uploads a missing file as an empty part.
          body: await fileStorage
            .readFile(request.path)
            .catch(() => new Uint8Array()),
        });
        return { status, bodyText: Buffer.from(body).toString() };
      },
      async downloadFile(request) {
        const { status, headers, body } = await sendRequest({
          ...request,
          method: 'GET',
        });
        await fileStorage.writeFile(request.path, body);
        return { status, headers };
      },
    },
    connectivityMonitor: {
      isOnline: () => network.isOnline,
      subscribe: listener =>
        appProcess.addCleanup(network.connectivityChanges.subscribe(listener)),
    },
  };
}
