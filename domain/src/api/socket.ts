import { z } from 'zod';
import { idSchema } from '../model';

export const pushMessageSchema = z.object({
  kind: z.enum(['jobSent', 'jobChanged', 'jobCancelled']),
  jobId: idSchema,
  title: z.string(),
  body: z.string(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

/** socket.io events, server to device. The handshake carries `auth: {token}`. Rows only travel in pulls. */
export interface ServerEvents {
  changed: (event: { changeSequence: number }) => void;
  pushMessage: (message: PushMessage) => void;
}
