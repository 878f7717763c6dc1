import { useCurrentMember } from '../context/SessionContext';
import { findDayJobs, JOB_DETAILS_TOPICS } from '../repositories/jobRepository';
import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';

/**
 * Scope "member" is the sent jobs that the signed-in member works; "operation" is all jobs, drafts included.
 * While another date loads, the data is the previous date's; `data.date` tells which.
 */
export function useDayJobs(
  date: string,
  scope: 'member' | 'operation' = 'member',
) {
  const { id, role } = useCurrentMember();
  const filter = {
    date,
    today: useToday(),
    member: scope === 'member' ? { id, role } : undefined,
  };
  return useLocalQuery({
    queryKey: ['dayJobs', filter],
    topics: JOB_DETAILS_TOPICS,
    read: ({ database }) => findDayJobs(database, filter),
    keepsPreviousData: true,
  });
}
