import {
  findJobChangeNotices,
  JOB_NOTICE_TOPICS,
  type JobChangeNotice,
} from '../repositories/jobNoticeRepository';
import { useLocalQuery } from './useLocalQuery';

/** The member's undismissed notices; with `jobId`, only that job's. All callers share one query. */
export function useJobChangeNotices(jobId?: string): JobChangeNotice[] {
  const { data: notices = [] } = useLocalQuery({
    queryKey: ['jobChangeNotices'],
    topics: JOB_NOTICE_TOPICS,
    read: ({ database, memberId }) => findJobChangeNotices(database, memberId),
  });
  return jobId
    ? notices.filter(({ details }) => details.job.id === jobId)
    : notices;
}
