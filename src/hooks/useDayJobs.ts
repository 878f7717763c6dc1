import type { JobDetails } from '@swathline/domain';
import { replaceEqualDeep, useQueryClient } from '@tanstack/react-query';
import { keyBy } from 'es-toolkit';
import { useCurrentMember } from '../context/SessionContext';
import {
  findDayJobs,
  JOB_DETAILS_TOPICS,
  type DayJobs,
} from '../repositories/jobRepository';
import { shareJobDetails } from './shareJobDetails';
import { useToday } from './useClock';
import { useLocalQuery } from './useLocalQuery';
import { useSyncStatus } from './useSyncStatus';

const QUERY_NAME = 'dayJobs';

const listAllJobs = (day: DayJobs | undefined) =>
  day ? [...day.jobs, ...day.earlierJobs] : [];

/**
 * Scope "member" is the sent jobs that the signed-in member works; "operation" is all jobs, drafts included.
 * While another date loads, the data is the previous date's; `data.date` tells which.
 * `data.isDownloaded` is false for a read that preceded the first download, so an empty list proves nothing.
 */
export function useDayJobs(
  date: string,
  scope: 'member' | 'operation' = 'member',
) {
  const { id, role } = useCurrentMember();
  const isDownloaded = useSyncStatus(status => status.isFirstDownloadDone);
  const filter = {
    date,
    today: useToday(),
    member: scope === 'member' ? { id, role } : undefined,
  };
  return useLocalQuery({
    queryKey: [QUERY_NAME, filter, isDownloaded],
    topics: JOB_DETAILS_TOPICS,
    read: async ({ database }) => ({
      ...(await findDayJobs(database, filter)),
      isDownloaded,
    }),
    keepsPreviousData: true,
    shareStructure(previous, next) {
      const previousJobs = keyBy(listAllJobs(previous), ({ job }) => job.id);
      const shareJob = (details: JobDetails) =>
        shareJobDetails(previousJobs[details.job.id], details);
      // Placeholder data passes through here on every render, so an equal day must keep its identity.
      return replaceEqualDeep(previous, {
        ...next,
        jobs: next.jobs.map(shareJob),
        earlierJobs: next.earlierJobs.map(shareJob),
      });
    },
  });
}

/** The job as a mounted `useDayJobs` last read it, for display while its own query loads. */
export function useListedJob(jobId: string): JobDetails | undefined {
  return useQueryClient()
    .getQueriesData<DayJobs>({ queryKey: [QUERY_NAME] })
    .flatMap(([, day]) => listAllJobs(day))
    .find(({ job }) => job.id === jobId);
}
