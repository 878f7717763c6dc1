import { millisecondsInDay } from 'date-fns/constants';
import { listEntriesAcknowledgedBefore } from '../repositories/outboxRepository';
import { deleteEntries } from '../repositories/outboxWriteRepository';
import type { SyncContext } from './types';

const RETENTION_MS = 30 * millisecondsInDay;

/** `serverTimeMs` comes from a pull that has just succeeded, which proves that the server still has these entries. */
export async function deleteExpiredEntries(
  { adapters, database }: SyncContext,
  serverTimeMs: number,
): Promise<void> {
  const entries = await listEntriesAcknowledgedBefore(
    database,
    serverTimeMs - RETENTION_MS,
  );
  if (entries.length === 0) {
    return;
  }
  for (const entry of entries) {
    if (entry.kind === 'file') {
      await adapters.fileStorage.removePath(entry.content.path);
    }
  }
  await database.runTransaction(transaction =>
    deleteEntries(
      transaction,
      entries.map(entry => entry.id),
    ),
  );
}
