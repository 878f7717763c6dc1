import axios from 'axios';
import type {
  DeviceAdapters,
  SocketHandlers,
  Unsubscribe,
  UploadRequest,
} from '../../src/device';
import { connectEventSocket } from '../../src/device/connectEventSocket';
import { applyContentEncoding } from '../../test/adapters/applyContentEncoding';
import { API_PATH_PREFIX } from '../environment/harnessApi';
import type { DeviceSimulator } from '../simulator/DeviceSimulator';
import { createDeviceFetch } from './createDeviceFetch';
import type { BrowserFileStorage } from './createFileStorage';

type NetworkAdapters = Pick<
  DeviceAdapters,
  | 'networkTransport'
  | 'fileTransfer'
  | 'connectivityMonitor'
  | 'createPushService'
>;

function connectSocket(
  simulator: DeviceSimulator,
  sessionToken: string,
  handlers: SocketHandlers,
): Unsubscribe {
  const openSocket = () =>
    simulator.getState().isAirplaneMode
      ? null
      : connectEventSocket(location.origin, sessionToken, handlers);
  let closeSocket = openSocket();
  const unsubscribe = simulator.watchState(
    state => state.isAirplaneMode,
    isAirplaneMode => {
      closeSocket?.();
      closeSocket = openSocket();
      if (isAirplaneMode) {
        handlers.connectionChanged(false);
      }
    },
  );
  return () => {
    unsubscribe();
    closeSocket?.();
  };
}

function createUploadBody(
  content: Blob,
  { contentType, multipart }: UploadRequest,
): Blob | FormData {
  const file = new Blob([content], { type: contentType });
  if (!multipart) {
    return file;
  }
  const form = new FormData();
  for (const [name, value] of Object.entries(multipart.textParts)) {
    form.append(name, value);
  }
  form.append('file', file, multipart.fileName);
  return form;
}

export function createNetworkAdapters(
  simulator: DeviceSimulator,
  fileStorage: BrowserFileStorage,
): NetworkAdapters {
  const deviceFetch = createDeviceFetch(simulator);
  const fetchAdapter = axios.getAdapter('fetch', {
    env: { fetch: deviceFetch },
  });
  return {
    networkTransport: {
      apiBaseUrl: location.origin + API_PATH_PREFIX,
      httpAdapter: config => fetchAdapter(applyContentEncoding(config)),
      connectSocket: (sessionToken, handlers) =>
        connectSocket(simulator, sessionToken, handlers),
    },
    fileTransfer: {
      async uploadFile(request) {
        const { url, method, headers, path, signal, onProgress } = request;
        const content = await fileStorage.readBlob(path);
        const response = await deviceFetch(
          url,
          {
            method,
            headers,
            signal,
            body: createUploadBody(content, request),
          },
          fraction => onProgress?.(Math.round(fraction * content.size)),
        );
        return { status: response.status, bodyText: await response.text() };
      },
      async downloadFile({ url, headers, path, signal, onProgress }) {
        const response = await deviceFetch(url, { headers, signal });
        const content = await response.blob();
        await fileStorage.writeBlob(path, content);
        onProgress?.(content.size);
        return {
          status: response.status,
          headers: Object.fromEntries(response.headers),
        };
      },
    },
    connectivityMonitor: {
      isOnline: () => !simulator.getState().isAirplaneMode,
      subscribe: listener =>
        simulator.watchState(state => !state.isAirplaneMode, listener),
    },
    createPushService: socketMessages => ({
      async register() {
        if (simulator.getState().isPushRegistrationFailing) {
          throw new Error(
            'push registration failed: isPushRegistrationFailing=true',
          );
        }
      },
      onMessage(handler) {
        const subscriptions = [
          socketMessages.onMessage(handler),
          simulator.subscribeToEvent('pushMessage', handler),
        ];
        return () => subscriptions.forEach(unsubscribe => unsubscribe());
      },
    }),
  };
}
