import { getJobPlan } from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
import { findNextSequence } from '../repositories/dispatchRepository';
import { findRowById, findRowsByIds } from '../repositories/entityRepository';
import { createJobUpsert } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

/** Copies each job's plan to a new job on `date`, all or none. A removed assignee is not copied. */
export function repeatJobs(
  { database, commitMutation }: UseCaseContext,
  jobIds: readonly string[],
  { date, shouldSend }: { date: string; shouldSend: boolean },
): Promise<void> {
  return database.runTransaction(async transaction => {
    for (const job of await findRowsByIds(transaction, 'job', jobIds)) {
      const assignee =
        job.assigneeId &&
        (await findRowById(transaction, 'member', job.assigneeId));
      const route = {
        date,
        assigneeId: assignee && !assignee.isRemoved ? assignee.id : null,
      };
      await commitMutation(
        createJobUpsert(createUuid(), {
          ...getJobPlan(job),
          ...route,
          sequence: await findNextSequence(transaction, route),
          status: shouldSend ? 'sent' : 'draft',
        }),
        transaction,
      );
    }
  });
}
