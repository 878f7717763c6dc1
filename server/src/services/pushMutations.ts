import {
  ERROR_CATALOGUE,
  executeMutation,
  getRelatedQueries,
  idSchema,
  isDispatcher,
  isDispatcherOnlyRow,
  mutableEntityNameSchema,
  mutationSchema,
  RefusalError,
  type EntityQuery,
  type ErrorCode,
  type Member,
  type Mutation,
  type PushRequest,
  type PushResponse,
  type PushResult,
  type RowSet,
} from '@swathline/domain';
import { compact } from 'es-toolkit';
import type { Logger } from 'pino';
import type { ServiceContext } from '../context';
import {
  findAppliedItemIds,
  insertAppliedItemIds,
} from '../repositories/appliedItems';
import type { BufferedEntityStore } from '../repositories/BufferedEntityStore';
import type { Session } from '../repositories/sessions';
import { assertWritesKnown } from './assertWritesKnown';
import { runWriteTransaction } from './runWriteTransaction';

const optionalIdSchema = idSchema.optional();

function createRejection(id: string, code: ErrorCode): PushResult {
  return { id, status: 'rejected', code, message: ERROR_CATALOGUE[code][1] };
}

/** Loads what `mutations` will read in two round trips, whatever their number. */
async function preloadRows(
  store: BufferedEntityStore,
  actorId: string,
  mutations: Mutation[],
): Promise<void> {
  await store.preload([
    { ids: [actorId, ...mutations.map(mutation => mutation.entityId)] },
  ]);
  const queries: EntityQuery[] = [];
  for (const mutation of mutations) {
    const [current] = await store.findRows(mutation.entity, {
      ids: [mutation.entityId],
    });
    queries.push(...Object.values(getRelatedQueries(current, mutation)));
    const jobId =
      current && 'jobId' in current
        ? current.jobId
        : optionalIdSchema.safeParse(mutation.payload.jobId).data;
    if (jobId) {
      queries.push({ ids: [jobId] }, { parentId: jobId });
    }
  }
  await store.preload(queries);
}

async function applyItem(
  store: BufferedEntityStore,
  mutation: Mutation,
  actor: Member,
  logger: Logger,
): Promise<PushResult> {
  const { id } = mutation;
  try {
    const result = await executeMutation(store, mutation, {
      actor,
      serverTimeMs: Date.now(),
    });
    return result.status === 'rejected'
      ? { id, ...result }
      : { id, status: result.status };
  } catch (err) {
    // A defect that one item triggers rejects that item alone. A database error aborts the transaction.
    if (!(err instanceof TypeError || err instanceof RangeError)) {
      throw err;
    }
    logger.error({ err, itemId: id }, 'mutation failed');
    return createRejection(id, 'internal_error');
  }
}

async function collectVisibleRows(
  store: BufferedEntityStore,
  mutations: Mutation[],
  actor: Member,
): Promise<RowSet> {
  const rowSet: RowSet = {};
  for (const entity of mutableEntityNameSchema.options) {
    const ids = [
      ...mutations.flatMap(item =>
        item.entity === entity ? item.entityId : [],
      ),
      ...(await store.getChanges(entity)).map(({ row }) => row.id),
    ];
    const rows = (await store.findRows(entity, { ids })).filter(
      row => isDispatcher(actor) || !isDispatcherOnlyRow(row),
    );
    if (rows.length > 0) {
      Object.assign(rowSet, { [entity]: rows });
    }
  }
  return rowSet;
}

/** Applies `items` in order in one transaction, which also stores the id of each applied item. */
export async function pushMutations(
  context: ServiceContext,
  session: Session,
  { items, lastWrite }: PushRequest,
): Promise<PushResponse> {
  await assertWritesKnown(context.database, session, [lastWrite]);
  const { id: actorId, operationId } = session.member;
  const parsedItems = items.map(item => ({
    id: item.id,
    mutation: mutationSchema.safeParse(item).data,
  }));
  const mutations = compact(parsedItems.map(item => item.mutation));

  return runWriteTransaction(context, operationId, async store => {
    await preloadRows(store, actorId, mutations);
    // Read under the lock, so a concurrent removal or role change applies to this batch.
    const [actor] = await store.findRows('member', { ids: [actorId] });
    if (!actor || actor.isRemoved) {
      throw new RefusalError('member_removed');
    }
    const appliedIds = await findAppliedItemIds(
      store.transaction,
      operationId,
      items.map(item => item.id),
    );
    const results: PushResult[] = [];
    for (const { id, mutation } of parsedItems) {
      if (appliedIds.has(id)) {
        results.push({ id, status: 'applied' });
        continue;
      }
      const result = mutation
        ? await applyItem(store, mutation, actor, context.logger)
        : createRejection(id, 'invalid_payload');
      if (result.status === 'applied') {
        appliedIds.add(id);
      }
      results.push(result);
    }
    await insertAppliedItemIds(store.transaction, operationId, [...appliedIds]);
    return {
      results,
      rows: await collectVisibleRows(store, mutations, actor),
      lastWrite: store.getWriteToken(),
      serverTime: Date.now(),
    };
  });
}
