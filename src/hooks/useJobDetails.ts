import {
  findJobDetails,
  JOB_DETAILS_TOPICS,
} from '../repositories/jobRepository';
import { shareJobDetails } from './shareJobDetails';
import { useLocalQuery } from './useLocalQuery';

/** The data is null when `jobId` is missing, unknown or deleted. */
export function useJobDetails(jobId: string | null | undefined) {
  return useLocalQuery({
    queryKey: ['jobDetails', jobId],
    topics: JOB_DETAILS_TOPICS,
    read: async ({ database }) =>
      jobId ? findJobDetails(database, jobId) : null,
    shareStructure: (previous, next) => next && shareJobDetails(previous, next),
  });
}
