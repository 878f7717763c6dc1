import {
  recordRevisionsSchema,
  syncResponseSchema,
  type RecordRevisions,
  type SyncResponse,
} from '@swathline/domain';
import type { HttpClient } from './types';

/** The server sends nothing while it draws a report or reads a log. */
export const PROCESSING_TIMEOUT_MS = 120_000;

export function getRecordRevisions(
  api: HttpClient,
  recordId: string,
  signal?: AbortSignal,
): Promise<RecordRevisions> {
  return api.requestJson({
    method: 'GET',
    route: `/records/${recordId}/revisions`,
    responseSchema: recordRevisionsSchema,
    signal,
  });
}

export function postAsAppliedLog(
  api: HttpClient,
  recordId: string,
  { path, fileName }: { path: string; fileName: string },
): Promise<SyncResponse> {
  return api.uploadFile({
    method: 'POST',
    route: `/records/${recordId}/as-applied`,
    path,
    contentType: 'application/octet-stream',
    multipart: { textParts: { fileName }, fileName: 'log' },
    responseSchema: syncResponseSchema,
    idleTimeoutMs: PROCESSING_TIMEOUT_MS,
  });
}
