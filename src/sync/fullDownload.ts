import { isDispatcher } from '@swathline/domain';
import type { Transaction } from '../database/types';
import {
  getCheckpoint,
  updateCheckpoint,
} from '../repositories/checkpointRepository';
import { getRowById } from '../repositories/entityRepository';
import {
  deleteDispatcherOnlyRows,
  deleteRowsBeforeGeneration,
} from '../repositories/entityWriteRepository';
import { listUnsentReplayGroupIds } from '../repositories/outboxRepository';
import { rebuildVisibleRows } from './rebuildVisibleRows';

export const DOWNLOAD_RESTART_TOPIC = 'downloadRestart';

/** Makes the next pull download everything. The stored rows stay until `deleteStaleRows`. */
export async function restartDownload(transaction: Transaction): Promise<void> {
  const { generation } = await getCheckpoint(transaction);
  await updateCheckpoint(transaction, {
    generation: generation + 1,
    liveCursor: null,
    historyCursor: null,
    isDownloadComplete: false,
  });
  transaction.markChanged(DOWNLOAD_RESTART_TOPIC);
}

/** Deletes the rows that the current generation has not received, except the member's own row, `retainedIds` and unsent work. */
export async function deleteStaleRows(
  transaction: Transaction,
  memberId: string,
  retainedIds: readonly string[] = [],
): Promise<void> {
  const { generation } = await getCheckpoint(transaction);
  await deleteRowsBeforeGeneration(transaction, generation, [
    memberId,
    ...retainedIds,
  ]);
  // A push response can have stored such rows before this generation had a cursor to expire.
  if (!isDispatcher(await getRowById(transaction, 'member', memberId))) {
    await deleteDispatcherOnlyRows(transaction);
  }
  await rebuildVisibleRows(
    transaction,
    memberId,
    await listUnsentReplayGroupIds(transaction),
  );
}

/** For a removed member. The outbox and `lastWrite` stay, so sync resumes after a re-invitation. */
export async function deleteDownloadedRows(
  transaction: Transaction,
  memberId: string,
): Promise<void> {
  await restartDownload(transaction);
  await deleteStaleRows(transaction, memberId);
  await updateCheckpoint(transaction, {
    isFirstDownloadDone: false,
    lastSyncedAt: null,
  });
}
