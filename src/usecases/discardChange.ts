import { RefusalError } from '@swathline/domain';
import { findEntry } from '../repositories/outboxRepository';
import { deleteEntries } from '../repositories/outboxWriteRepository';
import { getChangeActions } from '../sync/listUnsentChanges';
import type { UseCaseContext } from './UseCaseContext';

/** Discards a refused or conflicting edit, or a photo whose file is gone or unreadable. */
export function discardChange(
  { database, commitMutation }: UseCaseContext,
  changeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const entry = await findEntry(transaction, changeId);
    if (!entry) {
      return;
    }
    if (!getChangeActions(entry).canDiscard) {
      throw new RefusalError('not_deletable', 'This cannot be discarded.');
    }
    await deleteEntries(transaction, [entry.id]);
    if (entry.kind === 'file') {
      await commitMutation(
        { entity: 'photo', entityId: entry.entityId, op: 'delete' },
        transaction,
      );
    }
  });
}
