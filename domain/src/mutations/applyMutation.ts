import { isEqual, isUndefined, omit, omitBy } from 'es-toolkit';
import type { z } from 'zod';
import { RefusalError } from '../api';
import {
  ENTITY_SCHEMAS,
  PAYLOAD_SCHEMAS,
  type Entity,
  type MutableEntityName,
  type Mutation,
  type Payload,
  type VersionedRow,
} from '../model';
import { ENTITY_DEFINITIONS } from './definitions';
import type {
  Change,
  EntityDefinition,
  MutationContext,
  MutationResult,
  RelatedQueries,
} from './types';

type MutableRow = Entity<MutableEntityName>;

function getDefinition(
  mutation: Pick<Mutation, 'entity'>,
): EntityDefinition<MutableEntityName> {
  return ENTITY_DEFINITIONS[
    mutation.entity
  ] as EntityDefinition<MutableEntityName>;
}

function parsePayload(mutation: Pick<Mutation, 'entity' | 'op' | 'payload'>) {
  const schema: z.ZodType<Payload<MutableEntityName>> =
    PAYLOAD_SCHEMAS[mutation.entity];
  return schema.safeParse(
    mutation.op === 'delete' ? {} : omitBy(mutation.payload, isUndefined),
  );
}

function createPayloadRefusal({
  issues: [firstIssue],
}: z.ZodError): RefusalError {
  // The last branch of jobPayloadSchema is the plan edit, the only one with values that users enter.
  const issue =
    firstIssue?.code === 'invalid_union'
      ? firstIssue.errors.at(-1)?.[0]
      : firstIssue;
  return new RefusalError(
    'invalid_payload',
    issue?.path.length
      ? `${issue.path.join('.')}: ${issue.message}`
      : undefined,
  );
}

function createChange(
  current: MutableRow | undefined,
  mutation: Mutation,
  context: MutationContext,
): Change<MutableEntityName> {
  if (mutation.op === 'delete' && !getDefinition(mutation).isDeletable) {
    throw new RefusalError('not_deletable');
  }
  const payload = parsePayload(mutation);
  if (!payload.success) {
    throw createPayloadRefusal(payload.error);
  }
  // Merged over the defaults, an edit of a missing row could otherwise create a blank one.
  if (
    !current &&
    (mutation.baseVersion || mutation.baseItemId) &&
    getDefinition(mutation).isVersioned?.(payload.data)
  ) {
    throw new RefusalError('entity_missing');
  }
  return { ...context, mutation, current, payload: payload.data };
}

function mergeChange(change: Change<MutableEntityName>): MutableRow {
  const schema: z.ZodType<MutableRow> = ENTITY_SCHEMAS[change.mutation.entity];
  const row = schema.safeParse(getDefinition(change.mutation).merge(change));
  if (!row.success) {
    // A payload that names its job is a creation; any other is an edit of a row that does not exist.
    throw change.current || 'jobId' in change.payload
      ? createPayloadRefusal(row.error)
      : new RefusalError('entity_missing');
  }
  return row.data;
}

function isBaseOutdated(
  current: VersionedRow,
  { baseVersion, baseItemId }: Mutation,
): boolean {
  return baseItemId === undefined
    ? current.version > (baseVersion ?? 0)
    : current.versionItemId !== baseItemId ||
        current.version > (baseVersion ?? Infinity);
}

const omitVersion = (row: object) =>
  omit(row as VersionedRow, ['version', 'versionItemId', 'updatedAt']);

function applyChange(change: Change<MutableEntityName>): MutationResult {
  const { current, mutation, payload } = change;
  const definition = getDefinition(mutation);
  if (!definition.isPermitted(change)) {
    throw new RefusalError('forbidden');
  }
  const row = mergeChange(change);
  if (
    current &&
    'version' in current &&
    definition.isVersioned?.(payload) &&
    isBaseOutdated(current, mutation)
  ) {
    // An outdated edit whose values the row already has loses nothing, so it is not a conflict.
    // That does not hold while its base can still arrive, as after a server restore.
    return current.version >= (mutation.baseVersion ?? 0) &&
      isEqual(omitVersion(row), omitVersion(current))
      ? { status: 'applied', row: current }
      : { status: 'conflict' };
  }
  definition.validate?.(row, change);
  return {
    status: 'applied',
    row: current && isEqual(row, current) ? current : row,
  };
}

/** The only implementation of permissions and merging, shared by the app and the server. */
export function applyMutation(
  current: MutableRow | undefined,
  mutation: Mutation,
  context: MutationContext,
): MutationResult {
  try {
    return applyChange(createChange(current, mutation, context));
  } catch (error) {
    if (error instanceof RefusalError) {
      return { status: 'rejected', code: error.code, message: error.message };
    }
    throw error;
  }
}

/**
 * Applies a pending mutation over a server row without version, permission or rule checks.
 * Returns `current` when the result is not a complete row, as for an edit of a missing row.
 */
export function replayMutation(
  current: MutableRow | undefined,
  mutation: Mutation,
  context: MutationContext,
): MutableRow | undefined {
  try {
    return mergeChange(createChange(current, mutation, context));
  } catch (error) {
    if (error instanceof RefusalError) {
      return current;
    }
    throw error;
  }
}

/** True when `mutation` changes dispatcher properties, and so needs `baseVersion` or `baseItemId`. */
export function isVersionedMutation(
  mutation: Pick<Mutation, 'entity' | 'op' | 'payload'>,
): boolean {
  const payload = parsePayload(mutation);
  return (
    payload.success &&
    (getDefinition(mutation).isVersioned?.(payload.data) ?? false)
  );
}

export function getRelatedQueries(
  current: MutableRow | undefined,
  mutation: Mutation,
): RelatedQueries {
  const payload = parsePayload(mutation);
  return (
    (payload.success &&
      getDefinition(mutation).getRelatedQueries?.({
        mutation,
        current,
        payload: payload.data,
      })) ||
    {}
  );
}
