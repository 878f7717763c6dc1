import type { JobDetails } from '@swathline/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useCurrentMember } from '../context/SessionContext';
import {
  findDayJobs,
  JOB_DETAILS_TOPICS,
  type DayJobs,
} from '../repositories/jobRepository';
import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';

const QUERY_NAME = 'dayJobs';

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
    queryKey: [QUERY_NAME, filter],
    topics: JOB_DETAILS_TOPICS,
    read: ({ database }) => findDayJobs(database, filter),
    keepsPreviousData: true,
  });
}

/** The job as a mounted `useDayJobs` last read it, for display while its own query loads. */
export function useListedJob(jobId: string): JobDetails | undefined {
  return useQueryClient()
    .getQueriesData<DayJobs>({ queryKey: [QUERY_NAME] })
    .flatMap(([, day]) => (day ? [...day.jobs, ...day.earlierJobs] : []))
    .find(({ job }) => job.id === jobId);
}
