import { gunzipSync } from 'node:zlib';
import type { NetworkTransport, UploadRequest } from '../../src/device';

export interface WireRequest {
  method: string;
  path: string;
  query: Record<string, string>;
  /** Lower-case names. */
  headers: Record<string, string>;
  /** With `multipart`, the body and the content-type header are those of the file part. */
  body?: Uint8Array;
  multipart?: UploadRequest['multipart'];
  signal: AbortSignal;
  /** Tells the app that bytes have moved. */
  reportProgress(transferredByteCount: number): void;
}

export interface WireResponse {
  status: number;
  headers: Record<string, string>;
  body: Uint8Array;
}

export type SendRequest = (request: WireRequest) => Promise<WireResponse>;

/** What a test device talks to: the in-memory server, or a real one through `createHttpEndpoint`. */
export interface ServerEndpoint extends Pick<
  NetworkTransport,
  'apiBaseUrl' | 'connectSocket'
> {
  sendRequest: SendRequest;
}

export function createJsonResponse(body: unknown, status = 200): WireResponse {
  return {
    status,
    headers: { 'content-type': 'application/json' },
    body: Buffer.from(JSON.stringify(body)),
  };
}

export function readJsonBody({
  body = new Uint8Array(),
  headers,
}: WireRequest): unknown {
  return JSON.parse(
    (headers['content-encoding'] === 'gzip'
      ? gunzipSync(body)
      : Buffer.from(body)
    ).toString(),
  );
}
