import { sortBy } from 'es-toolkit';
import {
  findRouteJobs,
  type RouteKey,
} from '../repositories/dispatchRepository';
import { createSequenceEdits } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

/** Ids that have left the route are ignored, and jobs that have joined it go last. */
export function reorderJobs(
  { database, commitMutation }: UseCaseContext,
  route: RouteKey,
  orderedJobIds: readonly string[],
): Promise<void> {
  const indexById = new Map(orderedJobIds.map((id, index) => [id, index]));
  return database.runTransaction(async transaction => {
    const jobs = sortBy(await findRouteJobs(transaction, route), [
      job => indexById.get(job.id) ?? orderedJobIds.length,
    ]);
    await commitMutation(createSequenceEdits(jobs), transaction);
  });
}
