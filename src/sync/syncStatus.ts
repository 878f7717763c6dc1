import type { SqlExecutor } from '../database/types';
import {
  getCheckpoint,
  type SyncCheckpoint,
} from '../repositories/checkpointRepository';
import {
  countUnsentWork,
  type UnsentCounts,
} from '../repositories/syncStateRepository';

/** The device clock corrected by the last known server offset, which survives a restart. */
export interface ServerClock {
  getTimeMs(): number;
}

export type StoredSyncStatus = UnsentCounts &
  Pick<
    SyncCheckpoint,
    | 'isFirstDownloadDone'
    | 'isDownloadComplete'
    | 'lastSyncedAt'
    | 'serverOffsetMs'
  >;

export interface SyncActivity {
  /** The device reports a network. */
  isOnline: boolean;
  /** The latest pull failed, although the device may report a network. */
  hasPullFailed: boolean;
  isSocketConnected: boolean;
  /** Work is being sent, or a full download is running. A routine pull does not count. */
  isSyncing: boolean;
  /** No row, track or photo is being sent, so a bulk download takes no bandwidth from one. */
  areUploadsIdle: boolean;
}

export type SyncStatus = StoredSyncStatus & SyncActivity;

export async function readStoredSyncStatus(
  executor: SqlExecutor,
): Promise<StoredSyncStatus> {
  const {
    isFirstDownloadDone,
    isDownloadComplete,
    lastSyncedAt,
    serverOffsetMs,
  } = await getCheckpoint(executor);
  return {
    ...(await countUnsentWork(executor)),
    isFirstDownloadDone,
    isDownloadComplete,
    lastSyncedAt,
    serverOffsetMs,
  };
}
