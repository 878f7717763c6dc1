import type { Job, JobPlan } from '@swathline/domain';
import type { SqlExecutor } from '../database/types';
import { selectRows } from './entityRepository';

/** Identifies one assignee's jobs, or the unassigned jobs, of one date. */
export type RouteKey = Pick<JobPlan, 'date' | 'assigneeId'>;

const ROUTE_CLAUSES = `WHERE date = ? AND assignee_id IS ? AND status <> 'cancelled' AND NOT deleted
  ORDER BY sequence, id`;

/** In route order, without canceled jobs. */
export function findRouteJobs(
  executor: SqlExecutor,
  { date, assigneeId }: RouteKey,
): Promise<Job[]> {
  return selectRows(executor, 'job', ROUTE_CLAUSES, [date, assigneeId]);
}

/** The `sequence` that puts a job at the end of the route. */
export async function findNextSequence(
  executor: SqlExecutor,
  { date, assigneeId }: RouteKey,
): Promise<number> {
  const [row] = await executor.execute<{ maxSequence: number | null }>(
    'SELECT max(sequence) AS maxSequence FROM jobs WHERE date = ? AND assignee_id IS ? AND NOT deleted',
    [date, assigneeId],
  );
  return (row?.maxSequence ?? 0) + 1;
}

/** The jobs of `findRouteJobs`, each with the name of its first field. */
export function listRouteStops(
  executor: SqlExecutor,
  { date, assigneeId }: RouteKey,
) {
  return executor.execute<{ jobId: string; fieldName: string | null }>(
    `SELECT id AS jobId,
       (SELECT name FROM fields WHERE fields.id = json_extract(jobs.data, '$.fieldIds[0]')) AS fieldName
     FROM jobs ${ROUTE_CLAUSES}`,
    [date, assigneeId],
  );
}
