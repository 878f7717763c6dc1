import type { PullResponse } from '@swathline/domain';
import { getChanges } from '../api/syncRoutes';
import type { Transaction } from '../database/types';
import {
  getCheckpoint,
  updateCheckpoint,
  type SyncCheckpoint,
} from '../repositories/checkpointRepository';
import { hasRequeuedMutations } from '../repositories/outboxRepository';
import { scheduleRejectedRequeuedEntries } from '../repositories/outboxWriteRepository';
import { deleteExpiredEntries } from './deleteExpiredEntries';
import { exchangeWithServer } from './exchangeWithServer';
import { deleteStaleRows } from './fullDownload';
import type { SyncContext } from './types';

async function storeLivePage(
  transaction: Transaction,
  memberId: string,
  { liveCursor, historyCursor, isDownloadComplete }: SyncCheckpoint,
  page: PullResponse,
): Promise<void> {
  await updateCheckpoint(transaction, {
    liveCursor: page.cursor,
    isFirstDownloadDone: true,
    ...(page.historyCursor !== undefined && {
      historyCursor: page.historyCursor,
    }),
    ...(!page.hasMore && { lastSyncedAt: page.serverTime }),
  });
  if (Object.keys(page.rows).length > 0) {
    await scheduleRejectedRequeuedEntries(transaction);
  }
  // A row that changes during the download leaves the history's range, so only a live pull that
  // began after the last history page proves that a row is gone.
  const hasEveryRow =
    liveCursor !== null &&
    historyCursor === null &&
    page.historyCursor === undefined &&
    !page.hasMore;
  if (
    !isDownloadComplete &&
    hasEveryRow &&
    !(await hasRequeuedMutations(transaction))
  ) {
    await deleteStaleRows(transaction, memberId);
    await updateCheckpoint(transaction, { isDownloadComplete: true });
  }
}

/** Pulls until the live cursor has caught up. Without a cursor it starts with scope=active. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, database, memberId, signal } = context;
  let page: PullResponse | null;
  do {
    const checkpoint = await getCheckpoint(database);
    const since = checkpoint.liveCursor;
    page = await exchangeWithServer(context, {
      checkpoint,
      sendRequest: lastWrite =>
        getChanges(
          api,
          since === null
            ? { scope: 'active', lastWrite }
            : { since, lastWrite },
          signal,
        ),
      storeResponse: (transaction, response) =>
        storeLivePage(transaction, memberId, checkpoint, response),
    });
  } while (!page || page.hasMore);
  await deleteExpiredEntries(context, page.serverTime);
}

/** Resolves false when no history was left to request. */
export async function pullHistoryPage(context: SyncContext): Promise<boolean> {
  const checkpoint = await getCheckpoint(context.database);
  const since = checkpoint.historyCursor;
  if (since === null) {
    return false;
  }
  await exchangeWithServer(context, {
    checkpoint,
    sendRequest: lastWrite =>
      getChanges(context.api, { since, lastWrite }, context.signal),
    storeResponse: (transaction, page) =>
      updateCheckpoint(transaction, {
        historyCursor: page.hasMore ? page.cursor : null,
      }),
  });
  return true;
}
