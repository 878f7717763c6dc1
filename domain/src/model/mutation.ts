import { z } from 'zod';
import {
  mutableEntityNameSchema,
  type MutableEntityName,
  type Payload,
} from './entities';
import { counterSchema, idSchema, timestampSchema } from './primitives';

export const mutationSchema = z.object({
  id: idSchema,
  entity: mutableEntityNameSchema,
  entityId: idSchema,
  op: z.enum(['upsert', 'delete']),
  /** Only the changed properties; validated against PAYLOAD_SCHEMAS when applied. */
  payload: z.record(z.string(), z.unknown()),
  /** The merge timestamp; see `getMergeTimestamp`. */
  createdAt: timestampSchema,
  /** The row's `version` that the author edited. */
  baseVersion: counterSchema.optional(),
  /** The `versionItemId` that the author edited. When given, that item must have made the current version. */
  baseItemId: idSchema.optional(),
});
export type Mutation = z.infer<typeof mutationSchema>;

/** A typed change to one row, before it receives an id, a timestamp and a base version. */
export type MutationInput = {
  [Name in MutableEntityName]: { entity: Name; entityId: string } & (
    { op: 'upsert'; payload: Payload<Name> } | { op: 'delete' }
  );
}[MutableEntityName];
