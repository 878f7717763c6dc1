import { z } from 'zod';
import {
  idSchema,
  LIMITS,
  rowSetSchema,
  sha256Schema,
  timestampSchema,
} from '../model';

/**
 * "<changeSequence>.<random>": identifies one server write transaction. The device sends the
 * newest that it has seen as `lastWrite`; a server that does not know it answers server_restored.
 */
export const writeTokenSchema = z.string().regex(/^\d{1,15}\.[\w-]{1,32}$/);

export function getWriteSequence(writeToken: string): number {
  return Number.parseInt(writeToken, 10);
}

export const MAX_OTHER_WRITES = 50;
const writeTokenListSchema = z.array(writeTokenSchema).max(MAX_OTHER_WRITES);

/** GET /sync. Without `since` or `scope` the pull starts at the operation's first change. */
export const pullQuerySchema = z.object({
  since: z.string().max(200).optional(),
  scope: z.literal('active').optional(),
  lastWrite: writeTokenSchema.optional(),
  /** Comma-separated write tokens from responses that overlapped; each is checked like `lastWrite`. */
  otherWrites: z
    .string()
    .refine(text => writeTokenListSchema.safeParse(text.split(',')).success)
    .optional(),
});
export type PullQuery = z.infer<typeof pullQuerySchema>;

/** Common to pulls, pushes and uploads. `rows` holds the server's current rows. */
export const syncResponseSchema = z.object({
  rows: rowSetSchema,
  lastWrite: writeTokenSchema,
  serverTime: timestampSchema,
});
export type SyncResponse = z.infer<typeof syncResponseSchema>;

export const pullResponseSchema = syncResponseSchema.extend({
  /** The next request's `since`. Refused with cursor_expired once the member's dispatch permission changes. */
  cursor: z.string(),
  hasMore: z.boolean(),
  /** Only for scope=active: a second `since` that pages through the older rows, up to `cursor`. */
  historyCursor: z.string().optional(),
});
export type PullResponse = z.infer<typeof pullResponseSchema>;

/** POST /sync/push. Each item is validated separately, so a malformed one is rejected alone. */
export const pushRequestSchema = z.object({
  items: z.array(z.looseObject({ id: idSchema })).max(LIMITS.pushBatchItems),
  lastWrite: writeTokenSchema.optional(),
});
export type PushRequest = z.infer<typeof pushRequestSchema>;

const pushResultSchema = z.discriminatedUnion('status', [
  z.object({ id: idSchema, status: z.literal('applied') }),
  z.object({ id: idSchema, status: z.literal('conflict') }),
  z.object({
    id: idSchema,
    status: z.literal('rejected'),
    code: z.string(),
    message: z.string(),
  }),
]);
export type PushResult = z.infer<typeof pushResultSchema>;

/** `rows` holds, once each, the current row of every item and every job whose status changed. */
export const pushResponseSchema = syncResponseSchema.extend({
  results: z.array(pushResultSchema),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/**
 * The query of PUT /tracks/:id, whose body is the encoded track as application/octet-stream.
 * An upload needs its row on the server first (else entity_missing) and answers syncResponseSchema.
 */
export const uploadParametersSchema = z.object({
  byteLength: z.coerce.number().int().min(0),
  sha256: sha256Schema,
  lastWrite: writeTokenSchema.optional(),
});
export type UploadParameters = z.infer<typeof uploadParametersSchema>;

/** The text parts of POST /photos; they precede the part named "file". */
export const photoUploadParametersSchema = uploadParametersSchema.extend({
  id: idSchema,
});
