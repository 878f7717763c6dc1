import {
  loadRelatedEntities,
  mutableEntityNameSchema,
  refreshJobStatus,
  replayMutation,
  type Entity,
  type EntityName,
} from '@swathline/domain';
import type { Transaction } from '../database/types';
import { createVisibleRowStore } from '../repositories/createVisibleRowStore';
import { findRowById, getRowById } from '../repositories/entityRepository';
import { revertToServerRows } from '../repositories/entityWriteRepository';
import type { OutboxEntry } from '../repositories/outboxEntry';
import { listUnsentRowEntries } from '../repositories/outboxRepository';

const affectsJobStatus = (entity: EntityName) =>
  entity === 'record' || entity === 'track';

/** A job and its records and tracks derive values from each other, so they are replayed together. Any other row is its own group. */
export function getReplayGroupId(entity: EntityName, row: Entity): string {
  return affectsJobStatus(entity) && 'jobId' in row ? row.jobId : row.id;
}

/** A saved record, track or photo: it stays visible even when refused, and cannot be discarded. */
export function isFieldWork({ entity, purpose }: OutboxEntry): boolean {
  return (
    entity === 'track' ||
    (purpose === 'create' && (entity === 'record' || entity === 'photo'))
  );
}

function shouldReplay(entry: OutboxEntry): boolean {
  // Replaying a mutation that was queued again after a restore would show values that are weeks old.
  return (
    entry.acknowledgedAt === null &&
    (entry.state === 'pending' ||
      entry.state === 'failed' ||
      isFieldWork(entry))
  );
}

/** Sets each visible row of the groups to its server row with the pending mutations applied again. */
export async function rebuildVisibleRows(
  transaction: Transaction,
  memberId: string,
  replayGroupIds: readonly string[],
): Promise<void> {
  if (replayGroupIds.length === 0) {
    return;
  }
  for (const entity of mutableEntityNameSchema.options) {
    await revertToServerRows(
      transaction,
      entity,
      affectsJobStatus(entity) ? 'job_id' : 'id',
      replayGroupIds,
    );
  }
  const store = createVisibleRowStore(transaction);
  const actor = await getRowById(transaction, 'member', memberId);
  const entries = await listUnsentRowEntries(transaction, replayGroupIds);
  for (const { content: mutation, replayGroupId } of entries.filter(
    shouldReplay,
  )) {
    const current = await findRowById(
      transaction,
      mutation.entity,
      mutation.entityId,
    );
    const relatedEntities = await loadRelatedEntities(store, current, mutation);
    const row = replayMutation(current, mutation, { actor, relatedEntities });
    if (row) {
      await store.putRow(mutation.entity, row);
    }
    if (affectsJobStatus(mutation.entity)) {
      await refreshJobStatus(store, replayGroupId);
    }
  }
}
