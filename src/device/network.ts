import type { PushMessage, ServerEvents } from '@swathline/domain';
import type { AxiosAdapter } from 'axios';
import type { Unsubscribe } from './system';

export interface SocketHandlers extends ServerEvents {
  connectionChanged: (isConnected: boolean) => void;
}

export interface NetworkTransport {
  /** Without a trailing slash. */
  apiBaseUrl: string;
  /**
   * Compresses a string body whose Content-Encoding is gzip, as React Native does. A body must not
   * be compressed beforehand: Android removes that header from a request with a binary body.
   */
  httpAdapter: AxiosAdapter;
  /** Opens the event socket, which reconnects by itself until the returned function closes it. */
  connectSocket(sessionToken: string, handlers: SocketHandlers): Unsubscribe;
}

export interface TransferRequest {
  url: string;
  headers: Record<string, string>;
  /** FileStorage path of the file to send or to write. */
  path: string;
  signal?: AbortSignal;
  onProgress?(transferredByteCount: number): void;
}

export interface UploadRequest extends TransferRequest {
  method: 'POST' | 'PUT';
  contentType: string;
  /** When set, the body is multipart/form-data: `textParts`, then the file as the part "file". Otherwise it is the file. */
  multipart?: { textParts: Record<string, string>; fileName: string };
}

export interface DownloadResponse {
  status: number;
  /** Lower-case names. */
  headers: Record<string, string>;
}

/** Both methods resolve for every HTTP status, reject on a network failure or abort, and set no total timeout. */
export interface FileTransfer {
  uploadFile(
    request: UploadRequest,
  ): Promise<{ status: number; bodyText: string }>;
  /** May leave an error body or a partial body at `path`: the caller checks it, then moves it. */
  downloadFile(request: TransferRequest): Promise<DownloadResponse>;
}

export interface ConnectivityMonitor {
  isOnline(): boolean;
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}

export interface PushMessageSource {
  onMessage(handler: (message: PushMessage) => void): Unsubscribe;
}

export interface PushService extends PushMessageSource {
  /** A rejection must block nothing. */
  register(sessionToken: string): Promise<void>;
}

/** `socketMessages` delivers the pushMessage events of the app's own socket. */
export type PushServiceFactory = (
  socketMessages: PushMessageSource,
) => PushService;
