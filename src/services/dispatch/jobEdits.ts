import {
  getJobPlan,
  type Job,
  type JobPlan,
  type Payload,
} from '@swathline/domain';
import { pickChangedValues } from '../../sync/pickChangedValues';
import {
  findNextSequence,
  type RouteKey,
} from '../../repositories/dispatchRepository';
import { findRowsByIds } from '../../repositories/entityRepository';
import type { CommitInput } from '../../sync/commitMutation';
import type { MemberCore } from '../createMemberCore';

export function createJobUpsert(
  jobId: string,
  payload: Payload<'job'>,
): CommitInput {
  return { entity: 'job', entityId: jobId, op: 'upsert', payload };
}

export function pickPlanChanges(
  plan: JobPlan,
  previous: JobPlan | undefined,
): Partial<JobPlan> {
  return pickChangedValues(plan, previous, [
    ['capacity', 'capacityUnit'],
    ['carrierGalPerAc', 'carrierBasis'],
  ]);
}

export function isSameRoute(a: RouteKey, b: RouteKey): boolean {
  return a.date === b.date && a.assigneeId === b.assigneeId;
}

/** Numbers `jobs` from `firstSequence`. A job that already has its number gets no edit. */
export function createSequenceEdits(
  jobs: readonly Job[],
  firstSequence = 1,
): CommitInput[] {
  return jobs.flatMap((job, index) =>
    job.sequence === firstSequence + index
      ? []
      : createJobUpsert(job.id, { sequence: firstSequence + index }),
  );
}

/** Edits all jobs or none. Jobs that change route join the end of the new one, in the order of `jobIds`. */
export function editJobPlans(
  { database, commitMutation }: Pick<MemberCore, 'database' | 'commitMutation'>,
  jobIds: readonly string[],
  getValues: (job: Job) => Partial<JobPlan>,
): Promise<void> {
  return database.runTransaction(async transaction => {
    const jobs = await findRowsByIds(transaction, 'job', jobIds);
    for (const job of jobs.filter(({ deleted }) => !deleted)) {
      const changes = pickPlanChanges(
        { ...getJobPlan(job), ...getValues(job) },
        job,
      );
      const route = { ...job, ...changes };
      if (!isSameRoute(job, route)) {
        changes.sequence = await findNextSequence(transaction, route);
      }
      if (Object.keys(changes).length > 0) {
        await commitMutation(createJobUpsert(job.id, changes), transaction);
      }
    }
  });
}
