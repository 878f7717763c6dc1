import type { Entity, Mutation } from '@swathline/domain';
import { omit } from 'es-toolkit';

/** A row as independent properties, each of which a mutation either writes or leaves alone. */
export type Values = Record<string, unknown>;

/** versioned: needs the current version. timestamped: the latest wins, per property. */
export type MergeRule = 'versioned' | 'timestamped' | 'cancel' | 'receipt';

export function getMergeRule({ entity, payload }: Mutation): MergeRule {
  if (entity !== 'job') {
    return ['field', 'hazard', 'product'].includes(entity)
      ? 'versioned'
      : 'timestamped';
  }
  if ('seenNoticeVersion' in payload) {
    return 'receipt';
  }
  if (payload.status === 'started' || payload.status === 'paused') {
    return 'timestamped';
  }
  return payload.status === 'cancelled' ? 'cancel' : 'versioned';
}

export const getWorkProperty = (memberId: unknown) => `work/${memberId}`;

export function getWrittenValues(mutation: Mutation, memberId: string): Values {
  const { entity, op, payload } = mutation;
  switch (getMergeRule(mutation)) {
    case 'receipt':
      return {};
    case 'cancel':
      return { isCancelled: true };
    case 'versioned':
      return {
        ...omit(payload, ['status']),
        ...(payload.status === 'sent' && { isSent: true }),
        deleted: op === 'delete',
      };
    case 'timestamped':
      return entity === 'job'
        ? { [getWorkProperty(memberId)]: payload.status }
        : omit(payload, ['mixSnapshot', 'isUndo', 'reviewedRevision']);
  }
}

/** A stored row, under the property names of `getWrittenValues`. */
export function getStoredValues(row: Entity): Values {
  if ('workActions' in row) {
    const workValues = Object.entries(row.workActions).map(
      ([memberId, { status }]) => [getWorkProperty(memberId), status],
    );
    return {
      ...row,
      ...Object.fromEntries(workValues),
      isSent: row.sentAt !== null,
      isCancelled: row.cancelledAt !== null,
    };
  }
  return 'voiding' in row && row.voiding
    ? { ...row, voiding: omit(row.voiding, ['memberId', 'at']) }
    : row;
}
