import { editJobPlans } from '../services/dispatch/jobEdits';
import type { UseCaseContext } from './UseCaseContext';

export function rescheduleJobs(
  context: UseCaseContext,
  jobIds: readonly string[],
  date: string,
): Promise<void> {
  return editJobPlans(context, jobIds, () => ({ date }));
}
