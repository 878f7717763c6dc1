import {
  canRaiseNotice,
  listUnacknowledgedChanges,
  type Job,
  type JobAcknowledgement,
  type JobChange,
  type JobDetails,
} from '@swathline/domain';
import { sortBy, zip } from 'es-toolkit';
import type { SqlExecutor, Transaction } from '../database/types';
import { getRowById, selectRows } from './entityRepository';
import { readJobDetails } from './jobRepository';
import { IN_JSON_ARRAY } from './sqlFragments';

export const ACKNOWLEDGEMENT_TOPIC = 'jobAcknowledgement';

export const JOB_NOTICE_TOPICS = [
  ACKNOWLEDGEMENT_TOPIC,
  'job',
  'field',
  'hazard',
  'product',
  'member',
];

export interface AcknowledgedJob {
  job: Job;
  acknowledgement: JobAcknowledgement;
  /** The job has local changes, so the server's row may differ in ways not yet pulled. */
  hasUnsentChanges: boolean;
  /** This device made the job's current `version`. */
  isOwnVersion: boolean;
}

export interface JobChangeNotice {
  details: JobDetails;
  changes: JobChange[];
}

/** By date and route order. */
export async function findAcknowledgedJobs(
  executor: SqlExecutor,
): Promise<AcknowledgedJob[]> {
  const rows = await executor.execute<{
    job: string;
    acknowledgement: string;
    hasUnsentChanges: number;
    isOwnVersion: number;
  }>(
    `SELECT jobs.data AS job, job_acknowledgements.data AS acknowledgement,
       server_data IS NOT NULL AS hasUnsentChanges,
       EXISTS (SELECT 1 FROM outbox_items WHERE id = jobs.data ->> 'versionItemId') AS isOwnVersion
     FROM job_acknowledgements CROSS JOIN jobs ON jobs.id = job_id
     ORDER BY date, sequence, job_id`,
  );
  return rows.map(row => ({
    job: JSON.parse(row.job),
    acknowledgement: JSON.parse(row.acknowledgement),
    hasUnsentChanges: Boolean(row.hasUnsentChanges),
    isOwnVersion: Boolean(row.isOwnVersion),
  }));
}

/** Sent jobs without an acknowledgement: open ones, and canceled ones dated `minCancelledDate` or later. */
export function findUnacknowledgedJobs(
  executor: SqlExecutor,
  minCancelledDate: string,
): Promise<Job[]> {
  return selectRows(
    executor,
    'job',
    `WHERE rowid IN (
       SELECT rowid FROM jobs WHERE status IN ('sent', 'started', 'paused')
       UNION ALL
       SELECT rowid FROM jobs WHERE status = 'cancelled' AND date >= ?
     ) AND id NOT IN (SELECT job_id FROM job_acknowledgements)`,
    [minCancelledDate],
  );
}

export async function saveAcknowledgements(
  transaction: Transaction,
  acknowledgements: readonly JobAcknowledgement[],
): Promise<void> {
  await transaction.execute(
    `INSERT OR REPLACE INTO job_acknowledgements (job_id, data)
     SELECT value ->> 'jobId', value FROM json_each(?)`,
    [JSON.stringify(acknowledgements)],
  );
  transaction.markChanged(ACKNOWLEDGEMENT_TOPIC);
}

export async function deleteAcknowledgementsExcept(
  transaction: Transaction,
  retainedJobIds: readonly string[],
): Promise<void> {
  await transaction.execute(
    `DELETE FROM job_acknowledgements WHERE job_id NOT ${IN_JSON_ARRAY}`,
    [JSON.stringify(retainedJobIds)],
  );
  transaction.markChanged(ACKNOWLEDGEMENT_TOPIC);
}

/** The member's undismissed notices: cancellations first, then by date and route order. */
export async function findJobChangeNotices(
  executor: SqlExecutor,
  memberId: string,
): Promise<JobChangeNotice[]> {
  const member = await getRowById(executor, 'member', memberId);
  const candidates = (await findAcknowledgedJobs(executor)).filter(
    ({ job, acknowledgement }) => canRaiseNotice(job, acknowledgement, member),
  );
  const detailsList = await readJobDetails(
    executor,
    candidates.map(({ job }) => job),
  );
  const notices = zip(detailsList, candidates)
    .map(([details, { acknowledgement }]) => ({
      details,
      changes: listUnacknowledgedChanges(details, acknowledgement, member),
    }))
    .filter(notice => notice.changes.length > 0);
  return sortBy(notices, [
    ({ details }) => (details.job.status === 'cancelled' ? 0 : 1),
  ]);
}
