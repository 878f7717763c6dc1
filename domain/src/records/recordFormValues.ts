import { z } from 'zod';
import { idSchema, photoInputSchema, rateUnitSchema } from '../model';
import { recordProductSchema } from './createRecordPrefill';

/** A `ProductEdits` entry with its numbers as typed. An absent property keeps the pre-filled value. */
const productCorrectionSchema = z
  .object({
    addedProduct: recordProductSchema,
    isRemoved: z.boolean(),
    rate: z.object({ text: z.string(), unit: rateUnitSchema }),
    amountText: z.string(),
  })
  .partial();
export type ProductCorrection = z.infer<typeof productCorrectionSchema>;

const formPhotoSchema = photoInputSchema
  .omit({ recordId: true })
  .extend({ id: idSchema, contentType: z.string() });
export type FormPhoto = z.infer<typeof formPhotoSchema>;

/** Values that a new record copies, and that only an amendment edits. */
const amendmentDetailsSchema = z.object({
  texts: z.record(z.string(), z.string()),
  sprayGalPerAc: z.string(),
  /** By product id. */
  labels: z.record(
    z.string(),
    z.object({ epaRegistrationNo: z.string(), reiHours: z.string() }),
  ),
});

/** What the record form holds, valid or not. It is plain JSON, with numbers as typed. */
export const recordFormValuesSchema = z.object({
  /** YYYY-MM-DD of the start, in the record's time zone. */
  date: z.string(),
  /** HH:mm */
  startTime: z.string(),
  /** HH:mm; on the next day when it is before `startTime`. */
  endTime: z.string(),
  acresApplied: z.string(),
  isPartial: z.boolean(),
  /** By product id. */
  productCorrections: z.record(z.string(), productCorrectionSchema),
  windMph: z.string(),
  windDir: z.string(),
  tempF: z.string(),
  rigId: z.string(),
  licenceNo: z.string(),
  notes: z.string(),
  photos: z.array(formPhotoSchema),
  details: amendmentDetailsSchema.optional(),
});
export type RecordFormValues = z.infer<typeof recordFormValuesSchema>;
