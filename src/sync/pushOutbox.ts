import { getWriteSequence, LIMITS, type PushResponse } from '@swathline/domain';
import { hasServerErrorCode, isApiError, NetworkError } from '../api/errors';
import { postMutations } from '../api/syncRoutes';
import type { Transaction } from '../database/types';
import {
  getCheckpoint,
  type SyncCheckpoint,
} from '../repositories/checkpointRepository';
import type { RowEntry } from '../repositories/outboxEntry';
import { listPushableEntries } from '../repositories/outboxRepository';
import {
  acknowledgeEntries,
  clampMutationTimes,
  deleteEntries,
  scheduleRejectedRequeuedEntries,
  setDeliveryStatus,
} from '../repositories/outboxWriteRepository';
import { exchangeWithServer } from './exchangeWithServer';
import {
  CONFLICT_STATUS,
  createRejectedStatus,
  isAttemptDue,
  recordFailedAttempt,
} from './retryPolicy';
import type { SyncContext } from './types';

export const MAX_TRACK_UPLOADS = 4;
// A UTF-16 code unit takes at most 3 bytes of UTF-8; the remainder covers the envelope.
const MAX_BATCH_JSON_LENGTH = LIMITS.pushBatchBytes / 4;

function splitIntoBatches(entries: readonly RowEntry[]): RowEntry[][] {
  const batches: RowEntry[][] = [];
  let batchJsonLength = 0;
  for (const entry of entries) {
    const jsonLength = JSON.stringify(entry.content).length;
    const batch = batches[batches.length - 1];
    if (
      batch &&
      batch.length < LIMITS.pushBatchItems &&
      batchJsonLength + jsonLength <= MAX_BATCH_JSON_LENGTH
    ) {
      batch.push(entry);
      batchJsonLength += jsonLength;
    } else {
      batches.push([entry]);
      batchJsonLength = jsonLength;
    }
  }
  return batches;
}

/** With a backlog of tracks, the first batch ends early, so that their files fill the uplink while later batches await a response. */
function planBatches(entries: readonly RowEntry[]): RowEntry[][] {
  const closedTrackEntries = entries.filter(
    ({ entity, content }) => entity === 'track' && content.payload.endAt,
  );
  const firstDeferredEntry = closedTrackEntries[MAX_TRACK_UPLOADS];
  const splitIndex = firstDeferredEntry
    ? entries.indexOf(firstDeferredEntry)
    : 0;
  return [entries.slice(0, splitIndex), entries.slice(splitIndex)].flatMap(
    splitIntoBatches,
  );
}

function dependsOnEntry(entry: RowEntry, earlier: RowEntry): boolean {
  return (
    entry.entityId === earlier.entityId ||
    (earlier.purpose === 'create' &&
      JSON.stringify(entry.content.payload).includes(earlier.entityId))
  );
}

/** True when one item, or the size of the batch, may have caused `error`. */
function isCausedByContent(error: unknown): boolean {
  return (
    hasServerErrorCode(error, 'internal_error', 'invalid_request') ||
    (isApiError(error) && error.httpStatus === 413)
  );
}

async function storeResults(
  transaction: Transaction,
  batch: readonly RowEntry[],
  { results, serverTime, lastWrite }: PushResponse,
): Promise<void> {
  await clampMutationTimes(
    transaction,
    results.map(result => result.id),
    serverTime,
  );
  await acknowledgeEntries(
    transaction,
    results
      .filter(result => result.status === 'applied')
      .map(result => result.id),
    serverTime,
  );
  const refusals = results.filter(result => result.status !== 'applied');
  for (const result of refusals) {
    const entry = batch.find(({ id }) => id === result.id);
    if (entry?.purpose === 'receipt' && entry.acknowledgedAt === null) {
      await deleteEntries(transaction, [entry.id]);
    } else {
      await setDeliveryStatus(
        transaction,
        result.id,
        result.status === 'conflict'
          ? CONFLICT_STATUS
          : createRejectedStatus(result),
      );
    }
  }
  // A pull that overtook this response may have delivered the row whose absence caused a refusal.
  const newestWrite = (await getCheckpoint(transaction)).lastWrite ?? lastWrite;
  if (
    refusals.length > 0 &&
    getWriteSequence(newestWrite) > getWriteSequence(lastWrite)
  ) {
    await scheduleRejectedRequeuedEntries(transaction);
  }
}

function pushBatch(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  batch: readonly RowEntry[],
): Promise<PushResponse | null> {
  return exchangeWithServer(context, {
    checkpoint,
    async sendRequest(lastWrite) {
      const response = await postMutations(
        context.api,
        { items: batch.map(entry => entry.content), lastWrite },
        context.signal,
      );
      const answeredIds = new Set(response.results.map(result => result.id));
      if (batch.some(entry => !answeredIds.has(entry.id))) {
        throw new NetworkError('unexpected_response');
      }
      return response;
    },
    storeResponse: (transaction, response) =>
      storeResults(transaction, batch, response),
    replayGroupIds: batch.map(entry => entry.replayGroupId),
  });
}

/**
 * When any mutation is due, or `isForced`, sends all of them, so that none overtakes an earlier one.
 * A batch that the server cannot process is bisected, so one bad item holds back only its dependents.
 */
export async function pushOutbox(
  context: SyncContext,
  isForced: boolean,
  onPartialProgress: () => void,
): Promise<void> {
  const checkpoint = await getCheckpoint(context.database);
  const entries = await listPushableEntries(context.database);
  const startedAtMs = context.adapters.clock.getTimeMs();
  if (!isForced && !entries.some(entry => isAttemptDue(entry, startedAtMs))) {
    return;
  }
  const batches = planBatches(entries);
  const unsentEntries: RowEntry[] = [];
  let lastError: unknown;
  while (batches.length > 0) {
    const batch: RowEntry[] = [];
    for (const entry of batches.shift() ?? []) {
      const isBlocked = unsentEntries.some(earlier =>
        dependsOnEntry(entry, earlier),
      );
      (isBlocked ? unsentEntries : batch).push(entry);
    }
    try {
      if (batch.length > 0 && !(await pushBatch(context, checkpoint, batch))) {
        return pushOutbox(context, isForced, onPartialProgress);
      }
      if (batches.length > 0) {
        onPartialProgress();
      }
    } catch (error) {
      lastError = error;
      if (!isCausedByContent(error)) {
        return recordFailedAttempt(
          context,
          [unsentEntries, batch, ...batches].flat(),
          startedAtMs,
          error,
        );
      }
      if (batch.length === 1) {
        unsentEntries.push(...batch);
      } else {
        const middleIndex = Math.ceil(batch.length / 2);
        batches.unshift(batch.slice(0, middleIndex), batch.slice(middleIndex));
      }
    }
  }
  if (unsentEntries.length > 0) {
    await recordFailedAttempt(context, unsentEntries, startedAtMs, lastError);
  }
}
