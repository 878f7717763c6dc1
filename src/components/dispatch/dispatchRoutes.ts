import {
  getRoleVocabulary,
  type DistanceUnit,
  type JobDetails,
} from '@swathline/domain';
import { groupBy, partition, sortBy } from 'es-toolkit';
import type { RouteKey } from '../../repositories/dispatchRepository';
import type { DayJobs } from '../../repositories/jobRepository';

const UNASSIGNED_ROUTE_ID = 'unassigned';

/** One assignee's day, or the unassigned drafts. */
export interface DispatchRoute extends RouteKey {
  id: string;
  name: string;
  distanceUnit: DistanceUnit;
  /** In route order. */
  jobs: JobDetails[];
  earlierJobs: JobDetails[];
  cancelledJobs: JobDetails[];
}

export type DispatchRow = { key: string } & (
  | { kind: 'heading'; title: string; route?: DispatchRoute }
  /** `route` is set for a job that is a stop of that day's route. */
  | { kind: 'job'; details: JobDetails; route?: DispatchRoute }
);

export const getJobIds = (jobs: readonly JobDetails[]) =>
  jobs.map(({ job }) => job.id);

/** By assignee name, unassigned last. */
export function groupRoutes({
  date,
  jobs,
  earlierJobs,
}: DayJobs): DispatchRoute[] {
  const groups = groupBy(
    [...jobs, ...earlierJobs],
    ({ job }) => job.assigneeId ?? UNASSIGNED_ROUTE_ID,
  );
  const routes = Object.entries(groups).map(([id, group]) => {
    const assignee = group[0]?.assignee;
    const [dayJobs, otherJobs] = partition(
      group,
      ({ job }) => job.date === date,
    );
    const [cancelledJobs, routeJobs] = partition(
      dayJobs,
      ({ job }) => job.status === 'cancelled',
    );
    return {
      id,
      date,
      assigneeId: id === UNASSIGNED_ROUTE_ID ? null : id,
      name: assignee?.name ?? 'Unassigned',
      distanceUnit: getRoleVocabulary(assignee?.role ?? 'pilot').distanceUnit,
      jobs: routeJobs,
      earlierJobs: otherJobs,
      cancelledJobs,
    };
  });
  return sortBy(routes, [
    route => Number(route.assigneeId === null),
    route => route.name.toLowerCase(),
  ]);
}

function listSectionRows(
  title: string,
  jobs: JobDetails[],
  route?: DispatchRoute,
): DispatchRow[] {
  return jobs.length === 0
    ? []
    : [
        { kind: 'heading', key: `heading:${route?.id ?? title}`, title, route },
        ...jobs.map(details => ({
          kind: 'job' as const,
          key: details.job.id,
          details,
          route,
        })),
      ];
}

/** Unfinished earlier jobs lead, because they need a decision before the day is planned. */
export function listDispatchRows(
  routes: readonly DispatchRoute[],
): DispatchRow[] {
  return [
    ...listSectionRows(
      'Unfinished from earlier days',
      routes.flatMap(route => route.earlierJobs),
    ),
    ...routes.flatMap(route => listSectionRows(route.name, route.jobs, route)),
    ...listSectionRows(
      'Canceled',
      routes.flatMap(route => route.cancelledJobs),
    ),
  ];
}
