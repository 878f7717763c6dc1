import { createJobAcknowledgement, isJobWorkedBy } from '@swathline/domain';
import { findRowsByIds, getRowById } from '../repositories/entityRepository';
import { saveAcknowledgements } from '../repositories/jobNoticeRepository';
import { readJobDetails } from '../repositories/jobRepository';
import { createJobUpsert } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

/** Acknowledges the jobs that the member works, so that their own cancellation raises no notice. */
export function cancelJobs(
  { database, commitMutation, memberId }: UseCaseContext,
  jobIds: readonly string[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    await commitMutation(
      jobIds.map(jobId => createJobUpsert(jobId, { status: 'cancelled' })),
      transaction,
    );
    const member = await getRowById(transaction, 'member', memberId);
    const jobs = await findRowsByIds(transaction, 'job', jobIds);
    const workedJobs = await readJobDetails(
      transaction,
      jobs.filter(job => isJobWorkedBy(job, member)),
    );
    await saveAcknowledgements(
      transaction,
      workedJobs.map(createJobAcknowledgement),
    );
  });
}
