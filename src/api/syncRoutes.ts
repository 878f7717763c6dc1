import {
  pullResponseSchema,
  pushResponseSchema,
  syncResponseSchema,
  type PullQuery,
  type PullResponse,
  type PushRequest,
  type PushResponse,
  type SyncResponse,
  type UploadParameters,
} from '@swathline/domain';
import { once } from 'es-toolkit';
import { z } from 'zod';
import type { HttpClient } from './types';

// A download validates every row of the operation, which repays the code generation.
export const getCompiledPullSchema = once(() => z.compile(pullResponseSchema));

export function getChanges(
  api: HttpClient,
  query: PullQuery,
  signal?: AbortSignal,
): Promise<PullResponse> {
  return api.requestJson({
    method: 'GET',
    route: '/sync',
    query,
    responseSchema: getCompiledPullSchema(),
    signal,
  });
}

export function postMutations(
  api: HttpClient,
  body: PushRequest,
  signal?: AbortSignal,
): Promise<PushResponse> {
  return api.requestJson({
    method: 'POST',
    route: '/sync/push',
    body,
    shouldCompress: true,
    responseSchema: pushResponseSchema,
    signal,
  });
}

export interface RowFile extends UploadParameters {
  /** The id of the track or photo. */
  id: string;
  path: string;
  contentType: string;
}

export function putTrackFile(
  api: HttpClient,
  { id, path, byteLength, sha256, lastWrite }: RowFile,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  return api.uploadFile({
    method: 'PUT',
    route: `/tracks/${id}`,
    query: { byteLength, sha256, lastWrite },
    path,
    contentType: 'application/octet-stream',
    responseSchema: syncResponseSchema,
    signal,
  });
}

export function postPhotoFile(
  api: HttpClient,
  { id, path, contentType, byteLength, sha256, lastWrite }: RowFile,
  signal?: AbortSignal,
): Promise<SyncResponse> {
  return api.uploadFile({
    method: 'POST',
    route: '/photos',
    path,
    contentType,
    multipart: {
      textParts: {
        id,
        byteLength: String(byteLength),
        sha256,
        ...(lastWrite && { lastWrite }),
      },
      fileName: id,
    },
    responseSchema: syncResponseSchema,
    signal,
  });
}
