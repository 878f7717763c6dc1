import { z } from 'zod';
import { memberProfileSchema } from './member';
import {
  counterSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  propertyTimestampsSchema,
  shortTextSchema,
  syncedRowShape,
  timestampSchema,
} from './primitives';

export const trackPointSchema = z.object({
  t: timestampSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Metres. */
  alt: z.number(),
  /** Metres per second. */
  spd: z.number().min(0),
  spraying: z.boolean(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

export const trackInputSchema = z.object({
  jobId: idSchema,
  fieldId: idSchema,
  startAt: timestampSchema,
  /** null while the recording is open. */
  endAt: timestampSchema.nullable(),
  pointCount: counterSchema,
  swathWidthFt: memberProfileSchema.shape.swathWidthFt,
  /** The recording was started by mistake: the field counts as not flown, and the track is kept. */
  isMistake: z.boolean(),
});

/** A track's metadata. Its points are a separate file, transferred through /tracks/:id. */
export const trackSchema = trackInputSchema.extend({
  ...syncedRowShape,
  /** null for a log imported by the admin CLI. */
  createdBy: idSchema.nullable(),
  source: z.enum(['phone', 'import']),
  /** Name of the imported log; empty for a phone track. */
  fileName: shortTextSchema,
  /** True once the server has stored the points. */
  uploaded: z.boolean(),
  propertyTimestamps: propertyTimestampsSchema,
});
export type Track = z.infer<typeof trackSchema>;
