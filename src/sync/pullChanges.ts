import {
  MAX_OTHER_WRITES,
  type PullQuery,
  type PullResponse,
} from '@swathline/domain';
import { difference } from 'es-toolkit';
import { getChanges } from '../api/syncRoutes';
import type { Transaction } from '../database/types';
import {
  getCheckpoint,
  updateCheckpoint,
  type SyncCheckpoint,
} from '../repositories/checkpointRepository';
import { listRequeuedRowIds } from '../repositories/outboxRepository';
import { scheduleRejectedRequeuedEntries } from '../repositories/outboxWriteRepository';
import { deleteExpiredEntries } from './deleteExpiredEntries';
import { exchangeWithServer } from './exchangeWithServer';
import { deleteStaleRows } from './fullDownload';
import type { SyncContext } from './types';

const listWritesToVerify = (checkpoint: SyncCheckpoint) =>
  checkpoint.unverifiedWrites.slice(0, MAX_OTHER_WRITES);

function buildLiveQuery(checkpoint: SyncCheckpoint): PullQuery {
  const since = checkpoint.liveCursor;
  const otherWrites = listWritesToVerify(checkpoint).join(',') || undefined;
  return since === null
    ? { scope: 'active', otherWrites }
    : { since, otherWrites };
}

async function storeLivePage(
  transaction: Transaction,
  memberId: string,
  requestCheckpoint: SyncCheckpoint,
  page: PullResponse,
): Promise<void> {
  const { liveCursor, historyCursor, isDownloadComplete } = requestCheckpoint;
  const { unverifiedWrites } = await getCheckpoint(transaction);
  await updateCheckpoint(transaction, {
    liveCursor: page.cursor,
    unverifiedWrites: difference(
      unverifiedWrites,
      listWritesToVerify(requestCheckpoint),
    ),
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
  if (!isDownloadComplete && hasEveryRow) {
    const requeuedRowIds = await listRequeuedRowIds(transaction);
    await deleteStaleRows(transaction, memberId, requeuedRowIds);
    await updateCheckpoint(transaction, {
      isDownloadComplete: requeuedRowIds.length === 0,
    });
  }
}

/** Pulls until the live cursor has caught up. Without a cursor it starts with scope=active. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { api, database, memberId, signal } = context;
  let page: PullResponse | null;
  do {
    const checkpoint = await getCheckpoint(database);
    page = await exchangeWithServer(context, {
      checkpoint,
      sendRequest: lastWrite =>
        getChanges(api, { ...buildLiveQuery(checkpoint), lastWrite }, signal),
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
