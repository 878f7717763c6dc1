import type { MutationInput } from '@swathline/domain';
import { findEntry } from '../repositories/outboxRepository';
import { deleteEntries } from '../repositories/outboxWriteRepository';
import type { UseCaseContext } from './UseCaseContext';

/** "Apply again": commits the values that lost a conflict as a new edit of the current row. */
export function reapplyChange(
  { database, commitMutation }: UseCaseContext,
  changeId: string,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const entry = await findEntry(transaction, changeId);
    if (entry?.kind !== 'row' || entry.state !== 'conflict') {
      return;
    }
    const { entity, entityId, op, payload } = entry.content;
    await deleteEntries(transaction, [entry.id]);
    await commitMutation(
      { entity, entityId, op, payload } as MutationInput,
      transaction,
    );
  });
}
