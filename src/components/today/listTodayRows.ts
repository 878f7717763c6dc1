import { joinDetails, type JobDetails, type Member } from '@swathline/domain';
import { compact } from 'es-toolkit';
import type { DayJobs } from '../../repositories/jobRepository';

const EARLIER_JOBS_TITLE = 'Unfinished from earlier days';

export interface TodayRow {
  details: JobDetails;
  isEarlier: boolean;
  /** Empty for a member's own jobs of the day. */
  groupTitle: string;
}

/** "Sam Reyes · N402SW" */
export function formatAssignee({ assignee }: JobDetails): string {
  return joinDetails([assignee?.name, assignee?.rigId]);
}

/** Earlier jobs are listed only under today's date. A driver's rows are grouped by assignee. */
export function listTodayRows(
  { date, jobs, earlierJobs }: DayJobs,
  today: string,
  { role }: Pick<Member, 'role'>,
): TodayRow[] {
  return [...jobs, ...(date === today ? earlierJobs : [])].map(details => {
    const isEarlier = details.job.date !== date;
    const groupTitle = compact([
      isEarlier && EARLIER_JOBS_TITLE,
      role === 'driver' && formatAssignee(details),
    ]).join(': ');
    return { details, isEarlier, groupTitle };
  });
}
