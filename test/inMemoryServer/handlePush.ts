import {
  ERROR_CATALOGUE,
  executeMutation,
  mutationSchema,
  type EntityName,
  type EntityStore,
  type Member,
  type Mutation,
  type PushRequest,
  type PushResponse,
  type PushResult,
} from '@swathline/domain';
import type { ServerState, StoredRow } from './ServerState';

export async function handlePush(
  state: ServerState,
  actor: Member,
  { items, lastWrite }: PushRequest,
): Promise<PushResponse> {
  state.assertKnownWrite(lastWrite);
  const responseRows = new Map<string, StoredRow>();
  function includeRow(entity: EntityName, id: string) {
    const row = state.findRow(entity, id);
    if (row) {
      responseRows.set(id, { entity, row });
      if ('jobId' in row) {
        includeRow('job', row.jobId);
      }
    }
  }
  const store: EntityStore = {
    findRows: async (entity, query) => state.findRows(entity, query),
    putRow: async (entity, row) => state.putRow(entity, row),
  };

  async function applyItem(mutation: Mutation): Promise<PushResult> {
    const { id } = mutation;
    if (!state.data.appliedItemIds.has(id)) {
      const result = await executeMutation(store, mutation, {
        actor,
        serverTimeMs: state.clock.getTimeMs(),
      });
      if (result.status !== 'applied') {
        return { id, ...result };
      }
      state.data.appliedItemIds.add(id);
    }
    return { id, status: 'applied' };
  }

  const results: PushResult[] = [];
  for (const item of items) {
    const mutation = mutationSchema.safeParse(item).data;
    if (mutation) {
      results.push(await applyItem(mutation));
      includeRow(mutation.entity, mutation.entityId);
    } else {
      results.push({
        id: item.id,
        status: 'rejected',
        code: 'invalid_payload',
        message: ERROR_CATALOGUE.invalid_payload[1],
      });
    }
  }
  return { ...state.createSyncResponse(actor, responseRows.values()), results };
}
