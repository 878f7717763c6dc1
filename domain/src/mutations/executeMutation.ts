import {
  ENTITY_NAMES,
  type Entity,
  type MutableEntityName,
  type Mutation,
  type RowSet,
} from '../model';
import { applyMutation, getRelatedQueries } from './applyMutation';
import { deriveJobStatus } from './jobProgress';
import type { Actor, EntityStore, MutationResult } from './types';

export async function loadRelatedEntities(
  store: Pick<EntityStore, 'findRows'>,
  current: Entity<MutableEntityName> | undefined,
  mutation: Mutation,
): Promise<RowSet> {
  const queries = getRelatedQueries(current, mutation);
  const relatedEntities: RowSet = {};
  for (const entity of ENTITY_NAMES) {
    const query = queries[entity];
    if (query) {
      Object.assign(relatedEntities, {
        [entity]: await store.findRows(entity, query),
      });
    }
  }
  return relatedEntities;
}

/** Stores the job's derived status when its records or tracks have changed it. */
export async function refreshJobStatus(
  store: EntityStore,
  jobId: string,
): Promise<void> {
  const [job] = await store.findRows('job', { ids: [jobId] });
  if (!job) {
    return;
  }
  const status = deriveJobStatus(job, {
    records: await store.findRows('record', { parentId: jobId }),
    tracks: await store.findRows('track', { parentId: jobId }),
  });
  if (status !== job.status) {
    await store.putRow('job', { ...job, status });
  }
}

/**
 * Loads what `mutation` needs from `store`, applies it and writes the changed rows back.
 * A server passes `serverTimeMs`, to which a future `mutation.createdAt` is clamped.
 */
export async function executeMutation(
  store: EntityStore,
  mutation: Mutation,
  { actor, serverTimeMs = Infinity }: { actor: Actor; serverTimeMs?: number },
): Promise<MutationResult> {
  const [current] = await store.findRows(mutation.entity, {
    ids: [mutation.entityId],
  });
  // The bound includes current.updatedAt, so clock skew between server instances cannot reorder one device's edits.
  const createdAt = Math.min(
    mutation.createdAt,
    Math.max(serverTimeMs, current?.updatedAt ?? 0),
  );
  const relatedEntities = await loadRelatedEntities(store, current, mutation);
  const result = applyMutation(
    current,
    { ...mutation, createdAt },
    { actor, relatedEntities },
  );
  if (result.status === 'applied' && result.row !== current) {
    await store.putRow(mutation.entity, result.row);
    if (mutation.entity !== 'load' && 'jobId' in result.row) {
      await refreshJobStatus(store, result.row.jobId);
    }
  }
  return result;
}
