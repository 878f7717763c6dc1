import { isDispatcher, type Hazard, type Job } from '../model';
import type { Actor } from './types';

export function canChangeHazard(
  hazard: Pick<Hazard, 'createdBy'>,
  actor: Actor,
): boolean {
  return hazard.createdBy === actor.id || isDispatcher(actor);
}

export function canMarkLoads(
  job: Pick<Job, 'assigneeHistory'>,
  actor: Actor,
): boolean {
  return (
    actor.role === 'driver' ||
    isDispatcher(actor) ||
    job.assigneeHistory.includes(actor.id)
  );
}
