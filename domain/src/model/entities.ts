import { z } from 'zod';
import {
  fieldInputSchema,
  fieldSchema,
  hazardInputSchema,
  hazardSchema,
  obstacleSchema,
} from './field';
import { jobPayloadSchema, jobSchema } from './job';
import { loadPayloadSchema, loadSchema } from './load';
import { memberProfileSchema, memberSchema, operationSchema } from './member';
import { productInputSchema, productSchema } from './product';
import {
  applicationRecordSchema,
  photoInputSchema,
  photoSchema,
  recordPayloadSchema,
} from './record';
import { trackInputSchema, trackSchema } from './track';

/** The row schema of every synced entity. */
export const ENTITY_SCHEMAS = {
  operation: operationSchema,
  member: memberSchema,
  field: fieldSchema,
  hazard: hazardSchema,
  obstacle: obstacleSchema,
  product: productSchema,
  job: jobSchema,
  load: loadSchema,
  track: trackSchema,
  record: applicationRecordSchema,
  photo: photoSchema,
};
export type EntityName = keyof typeof ENTITY_SCHEMAS;
export type EntityMap = {
  [Name in EntityName]: z.infer<(typeof ENTITY_SCHEMAS)[Name]>;
};
export type Entity<Name extends EntityName = EntityName> = EntityMap[Name];
export const ENTITY_NAMES = z.object(ENTITY_SCHEMAS).keyof().options;

/** The mutation payload schema of every entity that a device can write. */
export const PAYLOAD_SCHEMAS = {
  member: memberProfileSchema.partial(),
  field: fieldInputSchema.partial(),
  hazard: hazardInputSchema.partial(),
  product: productInputSchema.partial(),
  job: jobPayloadSchema,
  load: loadPayloadSchema,
  track: trackInputSchema.partial(),
  record: recordPayloadSchema,
  photo: photoInputSchema.partial(),
};
export type MutableEntityName = keyof typeof PAYLOAD_SCHEMAS;
export type PayloadMap = {
  [Name in MutableEntityName]: z.infer<(typeof PAYLOAD_SCHEMAS)[Name]>;
};
export type Payload<Name extends MutableEntityName> = PayloadMap[Name];
export const mutableEntityNameSchema = z.object(PAYLOAD_SCHEMAS).keyof();

/** Rows grouped by entity; an entity without rows is absent. */
export type RowSet = { [Name in EntityName]?: Entity<Name>[] };

export const rowSetSchema = z.object(
  Object.fromEntries(
    ENTITY_NAMES.map(name => [name, z.array(ENTITY_SCHEMAS[name]).optional()]),
  ),
) as z.ZodType<RowSet, RowSet>;

/** The id under which stores index `row`: its record, else its job, else its field. */
export function getParentId(row: Entity): string | null {
  if ('recordId' in row) {
    return row.recordId;
  }
  if ('jobId' in row) {
    return row.jobId;
  }
  return 'fieldId' in row ? row.fieldId : null;
}

/** A job that was never sent syncs only to dispatchers; every other row syncs to every member. */
export function isDispatcherOnlyRow(row: Entity): boolean {
  return 'sentAt' in row && row.sentAt === null;
}
