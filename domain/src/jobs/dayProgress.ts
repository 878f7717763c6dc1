import { sortBy, sumBy } from 'es-toolkit';
import type { LoadGroup, PlannedLoad } from '../loads';
import { COMBINED_FIELD_ID, isJobOpen, type JobStatus } from '../model';
import type { JobDetails, JobStop } from './jobDetails';

const MIXING_PRIORITY: readonly JobStatus[] = [
  'started',
  'sent',
  'paused',
  'draft',
];

export interface DayProgress {
  fieldCount: number;
  flownFieldCount: number;
  remainingAcres: number;
  unmixedLoadCount: number;
  undeliveredLoadCount: number;
}

export function isStopFlown({ progress }: JobStop): boolean {
  return progress.state === 'finished' || progress.state === 'recordToFinish';
}

/** The groups of fields still to be flown. A plan keeps a flown field's loads until its record is saved. */
export function getUnflownLoadGroups({
  job,
  stops,
  loadPlan,
}: JobDetails): LoadGroup[] {
  const fieldIds = stops
    .filter(stop => !isStopFlown(stop))
    .map(stop => stop.field.id);
  if (!isJobOpen(job) || fieldIds.length === 0) {
    return [];
  }
  const groupIds = new Set([...fieldIds, COMBINED_FIELD_ID]);
  return loadPlan.groups.filter(group => groupIds.has(group.fieldId));
}

function getNeededLoads(details: JobDetails): PlannedLoad[] {
  return getUnflownLoadGroups(details).flatMap(group => group.loads);
}

/** A canceled job counts only with the fields that were flown. */
export function computeDayProgress(jobs: readonly JobDetails[]): DayProgress {
  const stops = jobs.flatMap(details =>
    details.job.status === 'cancelled'
      ? details.stops.filter(isStopFlown)
      : details.stops,
  );
  const remainingStops = stops.filter(stop => !isStopFlown(stop));
  const loads = jobs.flatMap(getNeededLoads);
  return {
    fieldCount: stops.length,
    flownFieldCount: stops.length - remainingStops.length,
    remainingAcres: sumBy(remainingStops, stop => stop.progress.remainingAcres),
    unmixedLoadCount: loads.filter(load => load.status === 'planned').length,
    undeliveredLoadCount: loads.filter(load => load.status !== 'delivered')
      .length,
  };
}

/**
 * The load that one assignee needs next, given their `jobs` in route order: that of the job being flown,
 * else of the latest date's started, sent or paused jobs, in that order.
 */
export function findNextLoad(
  jobs: readonly JobDetails[],
): { details: JobDetails; load: PlannedLoad } | undefined {
  const orderedJobs = sortBy(jobs, [
    ({ stops }) =>
      stops.some(stop => stop.progress.state === 'beingFlown') ? 0 : 1,
    ({ job }) => -Date.parse(job.date),
    ({ job }) => MIXING_PRIORITY.indexOf(job.status),
  ]);
  for (const details of orderedJobs) {
    const load = getNeededLoads(details).find(
      ({ status }) => status === 'planned',
    );
    if (load) {
      return { details, load };
    }
  }
  return undefined;
}
