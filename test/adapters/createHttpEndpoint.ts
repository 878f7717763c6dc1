import { omit } from 'es-toolkit';
import { connectEventSocket } from '../../src/device/connectEventSocket';
import type { ServerEndpoint, WireRequest } from './serverEndpoint';

function encodeRequest({
  headers,
  multipart,
  ...request
}: WireRequest): RequestInit {
  const body = request.body && new Uint8Array(request.body);
  if (!multipart || !body) {
    return { headers, body };
  }
  const form = new FormData();
  Object.entries(multipart.textParts).forEach(([name, value]) =>
    form.append(name, value),
  );
  form.append(
    'file',
    new Blob([body], { type: headers['content-type'] }),
    multipart.fileName,
  );
  return { headers: omit(headers, ['content-type']), body: form };
}

/** A running server, reached over HTTP and socket.io. */
export function createHttpEndpoint(apiBaseUrl: string): ServerEndpoint {
  return {
    apiBaseUrl,
    connectSocket: (sessionToken, handlers) =>
      connectEventSocket(apiBaseUrl, sessionToken, handlers),
    async sendRequest(request) {
      const url = new URL(apiBaseUrl + request.path);
      url.search = new URLSearchParams(request.query).toString();
      const response = await fetch(url, {
        ...encodeRequest(request),
        method: request.method,
        signal: request.signal,
      });
      const chunks: Uint8Array[] = [];
      let byteCount = 0;
      for await (const chunk of response.body ?? []) {
        chunks.push(chunk);
        byteCount += chunk.byteLength;
        request.reportProgress(byteCount);
      }
      return {
        status: response.status,
        headers: Object.fromEntries(response.headers),
        body: Buffer.concat(chunks),
      };
    },
  };
}
