import type { z } from 'zod';
import type { DownloadResponse, UploadRequest } from '../device';

export interface RouteRequest {
  /** Relative to the API address, with a leading slash. */
  route: string;
  query?: Record<string, string | number | boolean | undefined>;
  signal?: AbortSignal;
  /** Overrides the time that the request may go without progress. */
  idleTimeoutMs?: number;
}

export interface JsonRequest<Body> extends RouteRequest {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  body?: object;
  shouldCompress?: boolean;
  responseSchema: z.ZodType<Body>;
}

export interface FileUploadRequest<Body>
  extends
    RouteRequest,
    Pick<
      UploadRequest,
      'method' | 'path' | 'contentType' | 'multipart' | 'onProgress'
    > {
  responseSchema: z.ZodType<Body>;
}

export interface FileDownloadRequest
  extends RouteRequest, Pick<UploadRequest, 'path' | 'onProgress'> {
  /** The start of the expected Content-Type, such as "image/". It tells the file from a captive portal's page. */
  contentTypePrefix: string;
}

/** Every method sends the session's bearer token, and rejects with a ServerError or a NetworkError. */
export interface HttpClient {
  requestJson<Body>(request: JsonRequest<Body>): Promise<Body>;
  uploadFile<Body>(request: FileUploadRequest<Body>): Promise<Body>;
  /** `request.path` receives the complete file or stays as it was. */
  downloadFile(request: FileDownloadRequest): Promise<DownloadResponse>;
}
