import {
  fieldImportPreviewSchema,
  fieldImportResultSchema,
  type FieldImportPreview,
  type FieldImportResult,
  type FieldImportSelection,
} from '@swathline/domain';
import type { FileUploadRequest, HttpClient } from './types';

/** The server sends nothing while it reads the file, which can take 60 s. */
const IMPORT_IDLE_TIMEOUT_MS = 120_000;

export type UploadControls = Pick<
  FileUploadRequest<unknown>,
  'signal' | 'onProgress'
>;

export function postBoundaryFile(
  api: HttpClient,
  { path, fileName }: { path: string; fileName: string },
  controls: UploadControls,
): Promise<FieldImportPreview> {
  return api.uploadFile({
    ...controls,
    method: 'POST',
    route: '/field-imports',
    path,
    contentType: 'application/octet-stream',
    // The name is a text part, because native uploaders do not escape a part's headers.
    multipart: { textParts: { fileName }, fileName: 'boundaries' },
    responseSchema: fieldImportPreviewSchema,
    idleTimeoutMs: IMPORT_IDLE_TIMEOUT_MS,
  });
}

export function postFieldSelection(
  api: HttpClient,
  importId: string,
  body: FieldImportSelection,
): Promise<FieldImportResult> {
  return api.requestJson({
    method: 'POST',
    route: `/field-imports/${importId}/confirm`,
    body,
    responseSchema: fieldImportResultSchema,
    idleTimeoutMs: IMPORT_IDLE_TIMEOUT_MS,
  });
}
