import {
  createJobDetails,
  isJobWorkedBy,
  OPEN_JOB_STATUSES,
  type Job,
  type JobDetails,
  type Member,
} from '@swathline/domain';
import { groupBy, keyBy, partition, sortBy, uniq } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import {
  findRowsByIds,
  findRowsByParentIds,
  selectRows,
} from './entityRepository';
import { findNearbyHazardsByFieldId } from './nearbyHazardRepository';
import { IN_JSON_ARRAY } from './sqlFragments';

/** The change topics on which a JobDetails depends. */
export const JOB_DETAILS_TOPICS = [
  'job',
  'field',
  'hazard',
  'obstacle',
  'product',
  'member',
  'load',
  'record',
  'track',
] as const;

export interface DayJobs {
  date: string;
  /** By assignee name, unassigned last, then in route order. */
  jobs: JobDetails[];
  /** Unfinished jobs of earlier dates: by assignee name, then by date and route order. */
  earlierJobs: JobDetails[];
}

interface DayJobsFilter {
  date: string;
  /** A job of `today` or later is never an earlier job. */
  today: string;
  /** Keeps only the jobs that this member works. */
  member?: Pick<Member, 'id' | 'role'>;
}

/** A draft ahead of a sent job gets no number, so that dispatchers and the crew number sent jobs alike. */
async function findFirstStopNumbers(
  executor: SqlExecutor,
  jobs: readonly Job[],
): Promise<Map<string, number>> {
  const rows = await executor.execute<{ id: string; stopNumber: number }>(
    `SELECT id, 1 + total(json_array_length(data, '$.fieldIds')) OVER (
       PARTITION BY date, assignee_id ORDER BY sequence, id
       ROWS BETWEEN UNBOUNDED PRECEDING AND 1 PRECEDING
     ) AS stopNumber
     FROM (
       SELECT id, data, date, assignee_id, sequence, status, max(status <> 'draft') OVER (
         PARTITION BY date, assignee_id ORDER BY sequence DESC, id DESC
       ) AS precedes_sent_job
       FROM jobs WHERE date ${IN_JSON_ARRAY} AND status <> 'cancelled' AND NOT deleted
     ) WHERE status <> 'draft' OR NOT precedes_sent_job`,
    [JSON.stringify(uniq(jobs.map(job => job.date)))],
  );
  return new Map(rows.map(row => [row.id, row.stopNumber]));
}

/** In the order of `jobs`. The query count does not depend on their number. */
export async function readJobDetails(
  executor: SqlExecutor,
  jobs: readonly Job[],
): Promise<JobDetails[]> {
  if (jobs.length === 0) {
    return [];
  }
  const jobIds = jobs.map(job => job.id);
  const findByJobId = async <Name extends 'load' | 'record' | 'track'>(
    entity: Name,
  ) =>
    groupBy(
      await findRowsByParentIds(executor, entity, jobIds),
      (row): string => row.jobId,
    );
  const findById = async <Name extends 'field' | 'product' | 'member'>(
    entity: Name,
    getIds: (job: Job) => string[],
  ) =>
    keyBy(
      await findRowsByIds(executor, entity, jobs.flatMap(getIds)),
      (row): string => row.id,
    );

  const loads = await findByJobId('load');
  const records = await findByJobId('record');
  const tracks = await findByJobId('track');
  const fieldsById = await findById('field', job => [
    ...job.fieldIds,
    ...(loads[job.id] ?? []).map(load => load.fieldId),
  ]);
  const products = await findById('product', job =>
    job.mix.map(line => line.productId),
  );
  const members = await findById('member', job =>
    job.assigneeId ? [job.assigneeId] : [],
  );
  const hazardsByFieldId = await findNearbyHazardsByFieldId(
    executor,
    Object.values(fieldsById),
  );
  const firstStopNumbers = await findFirstStopNumbers(executor, jobs);

  return jobs.map(job =>
    createJobDetails({
      job,
      assignee: job.assigneeId ? members[job.assigneeId] : undefined,
      products: job.mix.flatMap(line => products[line.productId] ?? []),
      loads: loads[job.id] ?? [],
      records: sortBy(records[job.id] ?? [], ['startAt']),
      tracks: tracks[job.id] ?? [],
      firstStopNumber: firstStopNumbers.get(job.id),
      fieldsById,
      hazardsByFieldId,
    }),
  );
}

/** null for an unknown or deleted job. */
export async function findJobDetails(
  executor: SqlExecutor,
  jobId: string,
): Promise<JobDetails | null> {
  const [details] = await readJobDetails(
    executor,
    await selectRows(executor, 'job', 'WHERE id = ? AND NOT deleted', [jobId]),
  );
  return details ?? null;
}

export async function findDayJobs(
  executor: SqlExecutor,
  { date, today, member }: DayJobsFilter,
): Promise<DayJobs> {
  const rows = await selectRows(
    executor,
    'job',
    `WHERE rowid IN (
       SELECT rowid FROM jobs WHERE date = ?
       UNION ALL
       SELECT rowid FROM jobs WHERE status ${IN_JSON_ARRAY} AND date < min(?, ?)
     ) AND NOT deleted
     ORDER BY date, sequence, id`,
    [date, JSON.stringify(OPEN_JOB_STATUSES), date, today],
  );
  const details = await readJobDetails(
    executor,
    rows.filter(job => !member || isJobWorkedBy(job, member)),
  );
  const [jobs, earlierJobs] = partition(
    sortBy(details, [
      ({ job }) => Number(job.assigneeId === null),
      ({ assignee }) => assignee?.name.toLowerCase() ?? '',
      ({ job }) => job.assigneeId ?? '',
    ]),
    ({ job }) => job.date === date,
  );
  return { date, jobs, earlierJobs };
}
