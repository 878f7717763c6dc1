import { z } from 'zod';
import {
  counterSchema,
  fieldInputSchema,
  fieldSchema,
  idSchema,
  LIMITS,
  shortTextSchema,
} from '../model';
import { RefusalError } from './errors';
import { writeTokenSchema } from './sync';

/** The app calls this before an upload, and the server while it reads one. */
export function assertImportFileSize(byteCount: number): void {
  if (byteCount > LIMITS.importFileBytes) {
    throw new RefusalError(
      'payload_too_large',
      `This file is over ${LIMITS.importFileBytes / 1e6} MB. Zip it, or export less at a time.`,
    );
  }
}

/**
 * The text parts of POST /field-imports and POST /records/:id/as-applied; they precede the part
 * named "file". The second is open to the record's author and dispatchers, needs the record on the
 * server (else entity_missing), and answers syncResponseSchema with the record and its track.
 * GET /tracks/:id/original returns the uploaded file.
 */
export const importUploadParametersSchema = z.object({
  /** Defaults to the file name of the "file" part. */
  fileName: shortTextSchema.optional(),
  lastWrite: writeTokenSchema.optional(),
});

const fieldCandidateSchema = fieldSchema
  .pick({ boundary: true, acres: true, centroid: true })
  .extend({
    /** 1-based index of the source feature in its layer; the parts of a multi-part feature share it. */
    featureNumber: counterSchema,
    /** One value for each entry of `columns`. */
    values: z.array(z.string()),
  });
export type FieldCandidate = z.infer<typeof fieldCandidateSchema>;

const boundaryFileSchema = z.object({
  /** The attributes that have a value for at least one field. */
  columns: z.array(z.string()),
  fields: z.array(fieldCandidateSchema),
  skipped: z.array(z.object({ label: z.string(), reason: z.string() })),
});
export type BoundaryFile = z.infer<typeof boundaryFileSchema>;

/** The response of POST /field-imports, which adds no field. Boundaries are simplified for display. */
export const fieldImportPreviewSchema = boundaryFileSchema.extend({
  id: idSchema,
  fileName: z.string(),
  fields: z.array(
    fieldCandidateSchema.extend({
      /** The name of the operation's field with the same boundary. */
      existingName: z.string().nullable(),
    }),
  ),
});
export type FieldImportPreview = z.infer<typeof fieldImportPreviewSchema>;

/** POST /field-imports/:id/confirm. `index` refers to the preview's `fields`. */
export const fieldImportSelectionSchema = z.object({
  fields: z
    .array(
      fieldInputSchema
        .omit({ boundary: true })
        .extend({ index: counterSchema }),
    )
    .max(LIMITS.importFields),
});
export type FieldImportSelection = z.infer<typeof fieldImportSelectionSchema>;

/** The added fields reach devices through GET /sync. */
export const fieldImportResultSchema = z.object({
  addedCount: counterSchema,
  existingCount: counterSchema,
});
export type FieldImportResult = z.infer<typeof fieldImportResultSchema>;
