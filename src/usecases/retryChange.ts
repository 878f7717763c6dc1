import { findEntry, listEntriesOfRow } from '../repositories/outboxRepository';
import { requeueEntries } from '../repositories/outboxWriteRepository';
import { getChangeActions } from '../sync/listUnsentChanges';
import { rebuildVisibleRows } from '../sync/rebuildVisibleRows';
import type { UseCaseContext } from './UseCaseContext';

/** Restarts the retry schedule of a failed or refused change, and of the others of its row, which build on each other. */
export function retryChange(
  { database, memberId }: UseCaseContext,
  changeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const entry = await findEntry(transaction, changeId);
    if (!entry) {
      return;
    }
    const rowEntries = await listEntriesOfRow(transaction, entry.entityId);
    await requeueEntries(
      transaction,
      rowEntries
        .filter(other => getChangeActions(other).canRetry)
        .map(other => other.id),
    );
    await rebuildVisibleRows(transaction, memberId, [entry.replayGroupId]);
  });
}
