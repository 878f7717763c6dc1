import type { Job, JobPlan } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import {
  findNextSequence,
  findRouteJobs,
} from '../repositories/dispatchRepository';
import {
  createJobUpsert,
  createSequenceEdits,
  isSameRoute,
  pickPlanChanges,
} from '../services/dispatch/jobEdits';
import type { CommitResult } from '../sync/commitMutation';
import type { UseCaseContext } from './UseCaseContext';

export interface SaveJobInput {
  jobId: string;
  /** The row as it was when the editor opened; absent for a new job. */
  openedJob?: Job;
  plan: Omit<JobPlan, 'sequence'>;
  /** Zero-based index in the route. Without it a job keeps its order, or goes last in a route that is new to it. */
  routeIndex?: number;
  shouldSend: boolean;
}

async function computeRouteOrder(
  executor: SqlExecutor,
  { jobId, openedJob, plan, routeIndex }: SaveJobInput,
) {
  if (routeIndex === undefined) {
    return {
      sequence:
        openedJob && isSameRoute(openedJob, plan)
          ? openedJob.sequence
          : await findNextSequence(executor, plan),
      otherEdits: [],
    };
  }
  const otherJobs = (await findRouteJobs(executor, plan)).filter(
    job => job.id !== jobId,
  );
  const index = Math.min(routeIndex, otherJobs.length);
  return {
    sequence: index + 1,
    otherEdits: [
      ...createSequenceEdits(otherJobs.slice(0, index)),
      ...createSequenceEdits(otherJobs.slice(index), index + 2),
    ],
  };
}

/** Commits only the properties that differ from `openedJob`. After a conflict the rest of the route is unchanged. */
export function saveJob(
  { database, commitMutation }: UseCaseContext,
  input: SaveJobInput,
): Promise<CommitResult> {
  const { jobId, openedJob, plan, shouldSend } = input;
  return database.runTransaction(async transaction => {
    const { sequence, otherEdits } = await computeRouteOrder(
      transaction,
      input,
    );
    const payload = {
      ...pickPlanChanges({ ...plan, sequence }, openedJob),
      ...(shouldSend && !openedJob?.sentAt && { status: 'sent' as const }),
    };
    const result = await commitMutation(
      Object.keys(payload).length > 0
        ? { ...createJobUpsert(jobId, payload), openedVersion: openedJob }
        : [],
      transaction,
    );
    if (result.conflictIds.length === 0) {
      await commitMutation(otherEdits, transaction);
    }
    return result;
  });
}
