import {
  getBoundsCenter,
  type Bounds,
  type Entity,
  type RouteBounds,
} from '@swathline/domain';
import { groupBy } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import { selectRows } from './entityRepository';
import { ENTITY_TABLES } from './entityTables';

type BoundsRow = Record<'west' | 'south' | 'east' | 'north', number>;

const getRowBounds = (row: BoundsRow): Bounds => [
  row.west,
  row.south,
  row.east,
  row.north,
];

/** Up to `limit` of the rows that intersect `bounds`, chosen by distance from its centre. Only those are parsed. */
export function findCentralRowsInBounds<
  Name extends 'field' | 'hazard' | 'obstacle',
>(
  executor: SqlExecutor,
  entity: Name,
  bounds: Bounds,
  limit: number,
): Promise<Entity<Name>[]> {
  const [west, south, east, north] = bounds;
  const [lon, lat] = getBoundsCenter(bounds);
  return selectRows(
    executor,
    entity,
    `WHERE rowid IN (
       SELECT rowid FROM ${ENTITY_TABLES[entity].table}
       WHERE south <= ? AND north >= ? AND west <= ? AND east >= ? AND NOT deleted
       ORDER BY max(abs((west + east) / 2 - ?) * ?, abs((south + north) / 2 - ?) * ?) LIMIT ?
     )`,
    [north, south, east, west, lon, north - south, lat, east - west, limit],
  );
}

/** The bounds of all the operation's fields; null without any. */
export async function findOperationBounds(
  executor: SqlExecutor,
): Promise<Bounds | null> {
  const [row] = await executor.execute<BoundsRow>(
    `SELECT min(west) AS west, min(south) AS south, max(east) AS east, max(north) AS north
     FROM fields WHERE NOT deleted HAVING count(*) > 0`,
  );
  return row ? getRowBounds(row) : null;
}

/** One route per date and assignee, of the sent and unfinished jobs that the member works: their own, or all for a driver. */
export async function findOpenRouteBounds(
  executor: SqlExecutor,
  memberId: string,
): Promise<RouteBounds[]> {
  const rows = await executor.execute<BoundsRow & { routeKey: string }>(
    `SELECT jobs.date || jobs.assignee_id AS routeKey, west, south, east, north
     FROM jobs
     CROSS JOIN json_each(jobs.data, '$.fieldIds') AS job_field
     CROSS JOIN fields ON fields.id = job_field.value
     WHERE jobs.status IN ('sent', 'started', 'paused') AND NOT jobs.deleted
       AND (jobs.assignee_id = ? OR (SELECT data ->> 'role' FROM members WHERE id = ?) = 'driver')
     ORDER BY jobs.date, jobs.assignee_id, jobs.sequence, jobs.id, job_field.key`,
    [memberId, memberId],
  );
  return Object.values(groupBy(rows, row => row.routeKey)).map(route =>
    route.map(getRowBounds),
  );
}
