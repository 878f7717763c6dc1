import { z } from 'zod';
import {
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './primitives';

export const positionPingSchema = z.object({
  memberId: idSchema,
  lat: latitudeSchema,
  lon: longitudeSchema,
  /** Degrees true. */
  heading: z.number().min(0).max(360).nullish(),
  at: timestampSchema,
});
export type PositionPing = z.infer<typeof positionPingSchema>;
