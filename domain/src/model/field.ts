import { z } from 'zod';
import {
  calendarDateSchema,
  idSchema,
  lineStringSchema,
  lonLatSchema,
  nameSchema,
  noteSchema,
  polygonSchema,
  positiveQuantitySchema,
  quantitySchema,
  shortTextSchema,
  syncedRowShape,
  versionedRowShape,
} from './primitives';

export const fieldInputSchema = z.object({
  name: nameSchema,
  customer: shortTextSchema,
  boundary: polygonSchema,
});
export type FieldInput = z.infer<typeof fieldInputSchema>;

export const fieldSchema = fieldInputSchema.extend({
  ...versionedRowShape,
  /** Ellipsoidal area of `boundary`, rounded to 0.01. */
  acres: quantitySchema,
  centroid: lonLatSchema,
});
export type Field = z.infer<typeof fieldSchema>;

export const hazardTypeSchema = z.enum([
  'tower',
  'powerline',
  'house',
  'apiary',
  'water',
  'other',
]);
export type HazardType = z.infer<typeof hazardTypeSchema>;

export const hazardInputSchema = z.object({
  fieldId: idSchema,
  type: hazardTypeSchema,
  point: lonLatSchema,
  note: noteSchema,
  heightFt: positiveQuantitySchema
    .max(3000, 'Enter 3,000 ft or less.')
    .nullable(),
  lineGeometry: lineStringSchema.nullable(),
});
export type HazardInput = z.infer<typeof hazardInputSchema>;

export const hazardSchema = hazardInputSchema.extend(versionedRowShape);
export type Hazard = z.infer<typeof hazardSchema>;

/** An entry of the FAA Digital Obstacle File near one of the operation's fields. Only the server writes it. */
export const obstacleSchema = z.object({
  ...syncedRowShape,
  obstacleNo: nameSchema,
  type: shortTextSchema,
  point: lonLatSchema,
  heightAglFt: z.number(),
  heightAmslFt: z.number().nullable(),
  lighting: shortTextSchema,
  fileDate: calendarDateSchema,
  deleted: z.boolean(),
});
export type Obstacle = z.infer<typeof obstacleSchema>;
