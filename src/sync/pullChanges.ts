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
import { exchangeWithServer, receiveResponse } from './exchangeWithServer';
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

function receiveHistoryPage(
  context: SyncContext,
  checkpoint: SyncCheckpoint,
  since: string,
) {
  return receiveResponse(context, {
    checkpoint,
    sendRequest: lastWrite =>
      getChanges(context.api, { since, lastWrite }, context.signal),
    storeResponse: (transaction, page) =>
      updateCheckpoint(transaction, {
        historyCursor: page.hasMore ? page.cursor : null,
      }),
  });
}

/** Pulls until no history is left. Each page is requested while the previous one is being stored. */
export async function pullHistory(
  context: SyncContext,
  waitForLivePull: () => Promise<void>,
): Promise<void> {
  await waitForLivePull();
  const checkpoint = await getCheckpoint(context.database);
  if (checkpoint.historyCursor === null) {
    return;
  }
  let page = await receiveHistoryPage(
    context,
    checkpoint,
    checkpoint.historyCursor,
  );
  while (page) {
    await waitForLivePull();
    const { hasMore, cursor } = page.response;
    const nextPage = hasMore
      ? receiveHistoryPage(context, checkpoint, cursor)
      : null;
    const commit = page.commitResponse();
    // Either can still write to the database after the other has failed.
    await Promise.allSettled([nextPage, commit]);
    page = (await commit) && (await nextPage);
  }
  // A new generation may have begun meanwhile.
  return pullHistory(context, waitForLivePull);
}
