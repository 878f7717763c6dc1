import axios from 'axios';
import type { CoreDeviceAdapters, TransferRequest } from '../device';
import { downloadVerifiedFile } from './downloadVerifiedFile';
import { hasServerErrorCode } from './errors';
import { parseResponse } from './parseResponse';
import { runWithProgressDeadline } from './runWithProgressDeadline';
import type {
  FileDownloadRequest,
  HttpClient,
  JsonRequest,
  RouteRequest,
} from './types';

const REQUEST_IDLE_TIMEOUT_MS = 30_000;
// Upload progress counts bytes handed to the socket, whose buffer drains slowly on a weak link.
const TRANSFER_IDLE_TIMEOUT_MS = 60_000;

const SESSION_REFUSAL_CODES = ['session_invalid', 'member_removed'] as const;
export type SessionRefusalCode = (typeof SESSION_REFUSAL_CODES)[number];

export interface HttpCredentials {
  getToken(): string | null;
  /** Called only for the server's own error body, with the token that the request carried. */
  onRefused?(code: SessionRefusalCode, token: string): void;
}

type HttpAdapters = Pick<
  CoreDeviceAdapters,
  'networkTransport' | 'fileTransfer' | 'fileStorage' | 'clock'
>;
type RequestHeaders = Record<string, string>;

function getBodyHeaders({ body, shouldCompress }: JsonRequest<unknown>) {
  return {
    // `false` stops axios from labelling an empty POST as a form.
    'Content-Type': body ? 'application/json' : false,
    ...(shouldCompress && { 'Content-Encoding': 'gzip' }),
  };
}

export function createHttpClient(
  { networkTransport, fileTransfer, fileStorage, clock }: HttpAdapters,
  credentials?: HttpCredentials,
): HttpClient {
  const client = axios.create({
    baseURL: networkTransport.apiBaseUrl,
    allowAbsoluteUrls: false,
    adapter: networkTransport.httpAdapter,
    responseType: 'text',
    transformResponse: [],
    validateStatus: null,
  });

  async function runAuthorized<Result>(
    send: (headers: RequestHeaders) => Promise<Result>,
  ): Promise<Result> {
    const token = credentials?.getToken();
    try {
      return await send(token ? { Authorization: `Bearer ${token}` } : {});
    } catch (error) {
      const refusalCode = SESSION_REFUSAL_CODES.find(code =>
        hasServerErrorCode(error, code),
      );
      if (token && refusalCode) {
        credentials?.onRefused?.(refusalCode, token);
      }
      throw error;
    }
  }

  function runTransfer<Result>(
    request: RouteRequest & Pick<FileDownloadRequest, 'onProgress'>,
    transfer: (
      options: Pick<TransferRequest, 'url' | 'signal' | 'onProgress'>,
    ) => Promise<Result>,
  ): Promise<Result> {
    const {
      route,
      query,
      signal,
      idleTimeoutMs = TRANSFER_IDLE_TIMEOUT_MS,
    } = request;
    return runWithProgressDeadline({ clock, idleTimeoutMs, signal }, controls =>
      transfer({
        url: client.getUri({ url: route, params: query }),
        signal: controls.signal,
        onProgress(byteCount) {
          controls.reportProgress();
          request.onProgress?.(byteCount);
        },
      }),
    );
  }

  return {
    requestJson: request =>
      runAuthorized(async authorization => {
        const { signal, idleTimeoutMs = REQUEST_IDLE_TIMEOUT_MS } = request;
        const response = await runWithProgressDeadline(
          { clock, idleTimeoutMs, signal },
          controls =>
            client.request<string>({
              method: request.method,
              url: request.route,
              params: request.query,
              data: request.body,
              headers: { ...authorization, ...getBodyHeaders(request) },
              signal: controls.signal,
              onUploadProgress: request.body && controls.reportProgress,
              onDownloadProgress: controls.reportProgress,
            }),
        );
        return parseResponse(
          response.status,
          response.data,
          request.responseSchema,
        );
      }),
    uploadFile: request =>
      runAuthorized(async headers => {
        const { method, path, contentType, multipart } = request;
        const { status, bodyText } = await runTransfer(request, options =>
          fileTransfer.uploadFile({
            ...options,
            headers,
            method,
            path,
            contentType,
            multipart,
          }),
        );
        return parseResponse(status, bodyText, request.responseSchema);
      }),
    downloadFile: request =>
      runAuthorized(headers =>
        downloadVerifiedFile(fileStorage, request, path =>
          runTransfer(request, options =>
            fileTransfer.downloadFile({ ...options, headers, path }),
          ),
        ),
      ),
  };
}
