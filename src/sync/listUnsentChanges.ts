import { mutableEntityNameSchema, type Entity } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import { findRowsByIds } from '../repositories/entityRepository';
import type { OutboxEntry } from '../repositories/outboxEntry';
import { listUnsentEntries } from '../repositories/outboxRepository';
import { isFieldWork } from './rebuildVisibleRows';

export interface ChangeActions {
  canRetry: boolean;
  canReapply: boolean;
  canDiscard: boolean;
}

/** For a conflict, `content.payload` holds the losing values and `visibleRow` the winning ones. */
export type UnsentChange = OutboxEntry &
  ChangeActions & { visibleRow: Entity | undefined };

export function getChangeActions(entry: OutboxEntry): ChangeActions {
  const { state, kind, entity } = entry;
  const isRefused = state === 'rejected' || state === 'conflict';
  return {
    canRetry: state === 'failed' || state === 'rejected',
    canReapply: state === 'conflict',
    canDiscard:
      isRefused && (kind === 'file' ? entity === 'photo' : !isFieldWork(entry)),
  };
}

/** Pending, failed, refused and conflicting changes and files, oldest first. Changes with the "outbox" topic. */
export async function listUnsentChanges(
  executor: SqlExecutor,
): Promise<UnsentChange[]> {
  const entries = (await listUnsentEntries(executor)).filter(
    entry => entry.purpose !== 'receipt',
  );
  const rowsById = new Map<string, Entity>();
  for (const entity of mutableEntityNameSchema.options) {
    const ids = entries
      .filter(entry => entry.entity === entity)
      .map(entry => entry.entityId);
    for (const row of await findRowsByIds(executor, entity, ids)) {
      rowsById.set(row.id, row);
    }
  }
  return entries.map(entry => ({
    ...entry,
    ...getChangeActions(entry),
    visibleRow: rowsById.get(entry.entityId),
  }));
}
