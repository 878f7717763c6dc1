import {
  computeRouteLengthNm,
  formatAcres,
  formatCalendarDate,
  formatCount,
  formatDistance,
  isJobWorkedBy,
  joinDetails,
  type DistanceUnit,
  type JobDetails,
  type JobStop,
  type Member,
} from '@swathline/domain';
import { compact, groupBy, sumBy } from 'es-toolkit';
import type { DayJobs } from '../../repositories/jobRepository';
import { formatAssignee } from '../today/listTodayRows';

export interface RouteStop extends JobStop {
  /** A field can be a stop of several jobs. */
  id: string;
  details: JobDetails;
  routeTitle: string;
}

/** One assignee's stops of one date, in order. */
export interface Route {
  /** Empty for the member's own route of the shown date. */
  title: string;
  /** Unfinished work of an earlier date. Its stops have no number. */
  isEarlier: boolean;
  stops: RouteStop[];
}

interface RouteFilter {
  member: Pick<Member, 'id' | 'role'>;
  today: string;
  /** Shown on its own date even if the member does not work it. */
  requestedJob?: JobDetails | null;
}

export const getStopId = (jobId: string, fieldId: string) =>
  `${jobId}/${fieldId}`;

/** The member's own jobs, or every sent job in `day` when there are none. */
function selectJobs(
  day: DayJobs,
  { member, today, requestedJob }: RouteFilter,
): JobDetails[] {
  const sentJobs = [
    ...day.jobs,
    ...(day.date === today ? day.earlierJobs : []),
  ].filter(({ job }) => job.sentAt !== null && job.status !== 'cancelled');
  const ownJobs = sentJobs.filter(({ job }) => isJobWorkedBy(job, member));
  const jobs = ownJobs.length > 0 ? ownJobs : sentJobs;
  return requestedJob?.job.date === day.date &&
    !jobs.some(({ job }) => job.id === requestedJob.job.id)
    ? [...jobs, requestedJob]
    : jobs;
}

export function listRoutes(day: DayJobs, filter: RouteFilter): Route[] {
  const jobGroups = groupBy(
    selectJobs(day, filter).filter(({ stops }) => stops.length > 0),
    ({ job }) => `${job.date} ${job.assigneeId}`,
  );
  return Object.values(jobGroups).map(jobs => {
    const firstJob = jobs[0]!;
    const { date, assigneeId } = firstJob.job;
    const isEarlier = date !== day.date;
    const title = compact([
      isEarlier && `Unfinished from ${formatCalendarDate(date)}`,
      assigneeId !== filter.member.id &&
        (formatAssignee(firstJob) || 'Unassigned'),
    ]).join(': ');
    const stops = jobs.flatMap(details =>
      details.stops.map(stop => ({
        ...stop,
        id: getStopId(details.job.id, stop.field.id),
        stopNumber: isEarlier ? undefined : stop.stopNumber,
        details,
        routeTitle: title,
      })),
    );
    return { title, isEarlier, stops };
  });
}

/** "4 stops · 775.35 ac · 21.3 NM"; several routes give their count in place of the length. */
export function summarizeRoutes(
  routes: readonly Route[],
  distanceUnit: DistanceUnit,
): string {
  const dayRoutes = routes.filter(route => !route.isEarlier);
  const fields = dayRoutes.flatMap(route =>
    route.stops.map(stop => stop.field),
  );
  const earlierCount =
    sumBy(routes, route => route.stops.length) - fields.length;
  const lengthNm = computeRouteLengthNm(fields.map(field => field.centroid));
  return joinDetails([
    dayRoutes.length > 1 && formatCount(dayRoutes.length, 'route'),
    fields.length > 0 && formatCount(fields.length, 'stop'),
    fields.length > 0 && formatAcres(sumBy(fields, field => field.acres)),
    dayRoutes.length === 1 &&
      fields.length > 1 &&
      formatDistance(lengthNm, distanceUnit),
    earlierCount > 0 && `${earlierCount} unfinished from earlier days`,
  ]);
}
