import type { SqlExecutor, Transaction } from '../database/types';

export const CHECKPOINT_TOPIC = 'syncCheckpoint';

export interface SyncCheckpoint {
  /** Increments with each full download. Every stored server row carries the generation that received it. */
  generation: number;
  /** null until this generation's scope=active request has been stored. */
  liveCursor: string | null;
  historyCursor: string | null;
  /** True once this generation has every row, and those of earlier generations are deleted. */
  isDownloadComplete: boolean;
  isFirstDownloadDone: boolean;
  lastWrite: string | null;
  /** Writes seen in overlapping responses. A restore could lie between them and `lastWrite`, so the next pull checks them. */
  unverifiedWrites: string[];
  /** Server time minus device time. */
  serverOffsetMs: number;
  /** Server time of the last pull that caught up. */
  lastSyncedAt: number | null;
}

const INITIAL_CHECKPOINT: SyncCheckpoint = {
  generation: 1,
  liveCursor: null,
  historyCursor: null,
  isDownloadComplete: false,
  isFirstDownloadDone: false,
  lastWrite: null,
  unverifiedWrites: [],
  serverOffsetMs: 0,
  lastSyncedAt: null,
};

export async function getCheckpoint(
  executor: SqlExecutor,
): Promise<SyncCheckpoint> {
  const [row] = await executor.execute<{ data: string }>(
    'SELECT data FROM sync_checkpoint',
  );
  return { ...INITIAL_CHECKPOINT, ...(row && JSON.parse(row.data)) };
}

export async function updateCheckpoint(
  transaction: Transaction,
  changes: Partial<SyncCheckpoint>,
): Promise<void> {
  await transaction.execute(
    'REPLACE INTO sync_checkpoint (id, data) VALUES (1, ?)',
    [JSON.stringify({ ...(await getCheckpoint(transaction)), ...changes })],
  );
  transaction.markChanged(CHECKPOINT_TOPIC);
}
