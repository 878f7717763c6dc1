import { z } from 'zod';
import { LIMITS } from './limits';
import {
  amountUnitSchema,
  counterSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  lonLatSchema,
  noteSchema,
  polygonSchema,
  positiveQuantitySchema,
  propertyTimestampsSchema,
  quantitySchema,
  shortTextSchema,
  syncedRowShape,
  timestampSchema,
} from './primitives';
import { productInputSchema } from './product';

export const productTotalSchema = productInputSchema
  .omit({ form: true, density: true })
  .extend({
    productId: idSchema,
    /** null when a missing density leaves it unknown. */
    amount: quantitySchema.nullable(),
    unit: amountUnitSchema,
  });
export type ProductTotal = z.infer<typeof productTotalSchema>;

/** Copied from the operation, job, field and profile when recording starts; later edits of those never change it. */
const recordSubjectShape = {
  operationName: shortTextSchema,
  operationAddress: shortTextSchema,
  operationLicenceNo: shortTextSchema,
  timezone: shortTextSchema,
  customer: shortTextSchema,
  customerAddress: shortTextSchema,
  /** Empty unless it differs from `customer`. */
  fieldCustomer: shortTextSchema,
  fieldName: shortTextSchema,
  fieldBoundary: polygonSchema,
  fieldCentroid: lonLatSchema,
  fieldAcres: quantitySchema,
  crop: shortTextSchema,
  targetPest: shortTextSchema,
  method: z.enum(['aerial', 'ground']),
  applicatorName: shortTextSchema,
  pilotCertificateNo: shortTextSchema,
};
export const recordSubjectSchema = z.object(recordSubjectShape);
export type RecordSubject = z.infer<typeof recordSubjectSchema>;

/** The properties that the author saves, and that the author or a dispatcher amends. */
export const recordContentSchema = z.object({
  ...recordSubjectShape,
  startAt: timestampSchema,
  endAt: timestampSchema,
  acresApplied: positiveQuantitySchema,
  /** A partial record leaves its field open. */
  isPartial: z.boolean(),
  productTotals: z.array(productTotalSchema).max(LIMITS.recordProducts),
  /** Finished spray; null for a dry application or when a missing density leaves it unknown. */
  sprayGalPerAc: quantitySchema.nullable(),
  windMph: quantitySchema.max(150, 'Enter 150 mph or less.'),
  /** Degrees true that the wind comes from; null when calm. */
  windDir: z
    .int('Enter whole degrees.')
    .min(0, 'Enter 0 to 360.')
    .max(360, 'Enter 0 to 360.')
    .nullable(),
  tempF: z
    .number('Enter a number.')
    .min(-60, 'Enter -60 to 140 °F.')
    .max(140, 'Enter -60 to 140 °F.'),
  rigId: shortTextSchema.min(1, 'Enter the ID.'),
  licenceNo: shortTextSchema.min(1, 'Enter your license number.'),
  trackId: idSchema.nullable(),
  /** An as-applied log attached after the save. */
  importedTrackId: idSchema.nullable(),
  photoIds: z
    .array(idSchema)
    .max(
      LIMITS.recordPhotos,
      `A record can have at most ${LIMITS.recordPhotos} photos.`,
    ),
  notes: noteSchema,
});
export type RecordContent = z.infer<typeof recordContentSchema>;

const voidingInputSchema = z.object({
  reason: noteSchema.min(1, 'Enter the reason.'),
  /** True reopens the field; false leaves it finished. */
  shouldReapply: z.boolean(),
});

export const recordPayloadSchema = recordContentSchema
  .extend({
    jobId: idSchema,
    fieldId: idSchema,
    voiding: voidingInputSchema,
    reviewedRevision: counterSchema,
  })
  .partial();

/** Circumstances on the record's arrival that a dispatcher must review. */
const recordFlagSchema = z.enum([
  'jobCancelled',
  'jobReassigned',
  'jobMissing',
  'neverAssigned',
  'fieldNotOnJob',
  'fieldAlreadyFinished',
]);
export type RecordFlag = z.infer<typeof recordFlagSchema>;

export const applicationRecordSchema = recordContentSchema.extend({
  ...syncedRowShape,
  jobId: idSchema,
  fieldId: idSchema,
  completedBy: idSchema,
  createdAt: timestampSchema,
  flags: z.array(recordFlagSchema),
  /** Starts at 1 and increments with each amendment or voiding. */
  revision: counterSchema,
  revisedBy: idSchema,
  revisedAt: timestampSchema,
  voiding: voidingInputSchema
    .extend({ memberId: idSchema, at: timestampSchema })
    .nullable(),
  review: z
    .object({
      revision: counterSchema,
      memberId: idSchema,
      at: timestampSchema,
    })
    .nullable(),
  propertyTimestamps: propertyTimestampsSchema,
});
export type ApplicationRecord = z.infer<typeof applicationRecordSchema>;

/** Known only to the device: derived from the outbox items of a record, its track and its photos. */
export const syncStateSchema = z.enum(['pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

export const photoInputSchema = z.object({
  recordId: idSchema,
  takenAt: timestampSchema,
  lat: latitudeSchema.nullable(),
  lon: longitudeSchema.nullable(),
});

/** A photo's metadata. The device derives the local URI from `id`, because the app container can move. */
export const photoSchema = photoInputSchema.extend({
  ...syncedRowShape,
  createdBy: idSchema,
  /** Path relative to the API address; null until the server has stored the file. */
  remoteUrl: z.string().nullable(),
  /** True when the author discarded a photo whose file was lost before its upload. */
  deleted: z.boolean(),
});
export type Photo = z.infer<typeof photoSchema>;
