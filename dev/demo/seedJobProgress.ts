import type { Job, Payload } from '@swathline/domain';
import type { DemoJob } from './demoJobs';
import type { SeedContext } from './SeedContext';

/** Takes a job that was just sent to `demoJob.status`, as its crew would. */
export async function seedJobProgress(
  { crew }: SeedContext,
  { assignee, status }: DemoJob,
  job: Job,
): Promise<void> {
  if (assignee === null || status === 'draft' || status === 'sent') {
    return;
  }
  const { api } = crew[status === 'cancelled' ? 'dispatcher' : assignee];
  const payload: Payload<'job'> = {
    status: status === 'completed' ? 'started' : status,
  };
  await api.upsertRow('job', payload, { entityId: job.id });
}
