import { getRigCapacity, type Member } from '@swathline/domain';
import { editJobPlans } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

export interface Reassignment {
  /** null unassigns, which only a draft allows. */
  assignee: Member | null;
  /** A job whose unit has no capacity in the assignee's profile keeps its own. */
  usesRigCapacity: boolean;
}

export function reassignJobs(
  context: UseCaseContext,
  jobIds: readonly string[],
  { assignee, usesRigCapacity }: Reassignment,
): Promise<void> {
  return editJobPlans(context, jobIds, job => ({
    assigneeId: assignee?.id ?? null,
    ...(assignee &&
      (usesRigCapacity || job.capacity === null) && {
        capacity: getRigCapacity(assignee, job.capacityUnit) ?? job.capacity,
      }),
  }));
}
