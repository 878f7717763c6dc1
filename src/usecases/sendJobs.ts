import { findRowsByIds } from '../repositories/entityRepository';
import { createJobUpsert } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

/** Sends the drafts among `jobIds`, all or none. */
export function sendJobs(
  { database, commitMutation }: UseCaseContext,
  jobIds: readonly string[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    const jobs = await findRowsByIds(transaction, 'job', jobIds);
    await commitMutation(
      jobs
        .filter(job => job.status === 'draft' && !job.deleted)
        .map(job => createJobUpsert(job.id, { status: 'sent' })),
      transaction,
    );
  });
}
