import {
  ENTITY_NAMES,
  getWriteSequence,
  isDispatcher,
  isDispatcherOnlyRow,
  type RowSet,
  type SyncResponse,
} from '@swathline/domain';
import { union } from 'es-toolkit';
import { hasServerErrorCode } from '../api/errors';
import type { Transaction } from '../database/types';
import {
  getCheckpoint,
  updateCheckpoint,
  type SyncCheckpoint,
} from '../repositories/checkpointRepository';
import { getRowById } from '../repositories/entityRepository';
import { putServerRows } from '../repositories/entityWriteRepository';
import { listUnsentReplayGroupIds } from '../repositories/outboxRepository';
import {
  acknowledgeFilesOfRows,
  requeueAcknowledgedEntries,
} from '../repositories/outboxWriteRepository';
import { restartDownload } from './fullDownload';
import { getReplayGroupId, rebuildVisibleRows } from './rebuildVisibleRows';
import type { SyncContext } from './types';

interface Exchange<Response extends SyncResponse> {
  /** The checkpoint that was current when the request's content was read. */
  checkpoint: SyncCheckpoint;
  sendRequest(lastWrite: string | undefined): Promise<Response>;
  /** Runs in the transaction that stores the response's rows, before pending mutations are replayed. */
  storeResponse(transaction: Transaction, response: Response): Promise<void>;
  /** Groups to rebuild even when the response has none of their rows. */
  replayGroupIds?: readonly string[];
}

export interface ReceivedResponse<Response> {
  response: Response;
  commitResponse(): Promise<Response | null>;
}

async function listAffectedGroupIds(
  transaction: Transaction,
  rows: RowSet,
): Promise<string[]> {
  const unsentGroupIds = new Set(await listUnsentReplayGroupIds(transaction));
  return unsentGroupIds.size === 0
    ? []
    : ENTITY_NAMES.flatMap(entity =>
        (rows[entity] ?? []).map(row => getReplayGroupId(entity, row)),
      ).filter(groupId => unsentGroupIds.has(groupId));
}

/** A row that reports its file as stored is an acknowledgement, so a lost response or a restore repeats no upload needlessly. */
async function acknowledgeStoredFiles(
  transaction: Transaction,
  { rows, serverTime }: SyncResponse,
): Promise<void> {
  const ids = [
    ...(rows.track ?? []).filter(track => track.uploaded),
    ...(rows.photo ?? []).filter(photo => photo.remoteUrl !== null),
  ].map(row => row.id);
  if (ids.length > 0) {
    await acknowledgeFilesOfRows(transaction, ids, serverTime);
  }
}

/** Omits the jobs that the member has lost the permission to read since the server wrote `response`. */
async function selectReadableRows(
  transaction: Transaction,
  memberId: string,
  { rows, lastWrite }: SyncResponse,
): Promise<RowSet> {
  if (!rows.job?.some(isDispatcherOnlyRow)) {
    return rows;
  }
  const member = await getRowById(transaction, 'member', memberId);
  return isDispatcher(member) ||
    member.changeSequence <= getWriteSequence(lastWrite)
    ? rows
    : { ...rows, job: rows.job.filter(job => !isDispatcherOnlyRow(job)) };
}

/** The response proves that `received` follows `sent`, and nothing about a write stored since the request began. */
function mergeWriteTokens(
  { lastWrite: stored, unverifiedWrites }: SyncCheckpoint,
  sent: string | null,
  received: string,
): Partial<SyncCheckpoint> {
  if (stored === null || stored === sent) {
    return { lastWrite: received };
  }
  if (received === sent || received === stored) {
    return {};
  }
  const [older, newer] =
    getWriteSequence(stored) < getWriteSequence(received)
      ? [stored, received]
      : [received, stored];
  return {
    lastWrite: newer,
    unverifiedWrites: union(unverifiedWrites, [older]),
  };
}

/** The first half of `exchangeWithServer`. */
export async function receiveResponse<Response extends SyncResponse>(
  { adapters, database, memberId }: SyncContext,
  {
    checkpoint: { generation },
    sendRequest,
    storeResponse,
    replayGroupIds = [],
  }: Exchange<Response>,
): Promise<ReceivedResponse<Response> | null> {
  const runInGeneration = <Result>(
    work: (
      transaction: Transaction,
      checkpoint: SyncCheckpoint,
    ) => Promise<Result>,
  ) =>
    database.runTransaction(async transaction => {
      const checkpoint = await getCheckpoint(transaction);
      return checkpoint.generation === generation
        ? work(transaction, checkpoint)
        : null;
    });

  const latest = await getCheckpoint(database);
  if (latest.generation !== generation) {
    return null;
  }
  let response: Response;
  try {
    response = await sendRequest(latest.lastWrite ?? undefined);
  } catch (error) {
    const isRestored =
      latest.lastWrite !== null && hasServerErrorCode(error, 'server_restored');
    const isCursorExpired =
      latest.liveCursor !== null && hasServerErrorCode(error, 'cursor_expired');
    if (!isRestored && !isCursorExpired) {
      throw error;
    }
    return runInGeneration(async transaction => {
      await restartDownload(transaction);
      if (isRestored) {
        await updateCheckpoint(transaction, {
          lastWrite: null,
          unverifiedWrites: [],
        });
        await requeueAcknowledgedEntries(transaction);
      }
      return null;
    });
  }

  const serverOffsetMs = response.serverTime - adapters.clock.getTimeMs();
  const commitResponse = () =>
    runInGeneration(async (transaction, checkpoint) => {
      const affectedGroupIds = await listAffectedGroupIds(
        transaction,
        response.rows,
      );
      // Once a generation has a cursor, a change of permission starts the next one.
      const hasOverlappedFirstPull =
        latest.liveCursor === null && checkpoint.liveCursor !== null;
      await putServerRows(
        transaction,
        hasOverlappedFirstPull
          ? await selectReadableRows(transaction, memberId, response)
          : response.rows,
        generation,
      );
      await acknowledgeStoredFiles(transaction, response);
      await updateCheckpoint(transaction, {
        serverOffsetMs,
        ...mergeWriteTokens(checkpoint, latest.lastWrite, response.lastWrite),
      });
      await storeResponse(transaction, response);
      await rebuildVisibleRows(transaction, memberId, [
        ...affectedGroupIds,
        ...replayGroupIds,
      ]);
      return response;
    });
  return { response, commitResponse };
}

/**
 * Sends one pull, push or upload, and stores its response in one transaction.
 * Resolves null when a full download began instead or meanwhile: the caller must read its state again.
 */
export async function exchangeWithServer<Response extends SyncResponse>(
  context: SyncContext,
  exchange: Exchange<Response>,
): Promise<Response | null> {
  const received = await receiveResponse(context, exchange);
  return received && received.commitResponse();
}
