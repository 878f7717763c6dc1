import { z } from 'zod';
import { positionPingSchema, timestampSchema } from '../model';

/** POST /positions. Refused with `forbidden` while the server's member row has `shareLocation` off. */
export const positionUpdateSchema = positionPingSchema.omit({ memberId: true });
export type PositionUpdate = z.infer<typeof positionUpdateSchema>;

/** GET /positions/latest. A position's age is `serverTime - at`. */
export const latestPositionsSchema = z.object({
  positions: z.array(positionPingSchema),
  serverTime: timestampSchema,
});
export type LatestPositions = z.infer<typeof latestPositionsSchema>;
