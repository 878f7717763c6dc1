import {
  OPEN_JOB_STATUSES,
  type Entity,
  type EntityName,
  type Job,
} from '@swathline/domain';
import { uniq } from 'es-toolkit';
import type { SqlExecutor } from '../database/types';
import type { SqlValue } from '../device';
import { ENTITY_TABLES } from './entityTables';
import { IN_JSON_ARRAY } from './sqlFragments';

/** Reads visible rows. `clauses` is the SQL that follows the table name: WHERE, ORDER BY, LIMIT. */
export async function selectRows<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
  clauses: string,
  parameters: readonly SqlValue[] = [],
): Promise<Entity<Name>[]> {
  const { table } = ENTITY_TABLES[entity];
  const rows = await executor.execute<{ data: string }>(
    `SELECT ${table}.data FROM ${table} ${clauses}`,
    parameters,
  );
  return rows.map(row => JSON.parse(row.data));
}

/** Also finds a tombstone. */
export async function findRowById<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
  id: string,
): Promise<Entity<Name> | undefined> {
  const [row] = await selectRows(executor, entity, 'WHERE id = ?', [id]);
  return row;
}

/** For a row that must exist, such as the signed-in member's. */
export async function getRowById<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
  id: string,
): Promise<Entity<Name>> {
  const row = await findRowById(executor, entity, id);
  if (!row) {
    throw new Error(`row not found: entity=${entity}, id=${id}`);
  }
  return row;
}

/** In the order of `ids`, tombstones included; unknown ids are skipped. */
export async function findRowsByIds<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
  ids: readonly string[],
): Promise<Entity<Name>[]> {
  const rows = await selectRows(executor, entity, `WHERE id ${IN_JSON_ARRAY}`, [
    JSON.stringify(ids),
  ]);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  return uniq(ids)
    .map(id => rowsById.get(id))
    .filter(row => row !== undefined);
}

/** The rows whose `getParentId` is one of `parentIds`, tombstones included. */
export async function findRowsByParentIds<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
  parentIds: readonly string[],
): Promise<Entity<Name>[]> {
  const { parentColumn } = ENTITY_TABLES[entity];
  return parentColumn
    ? selectRows(executor, entity, `WHERE ${parentColumn} ${IN_JSON_ARRAY}`, [
        JSON.stringify(parentIds),
      ])
    : [];
}

/** Every row except tombstones, by name where the entity has one. */
export function findAllRows<Name extends EntityName>(
  executor: SqlExecutor,
  entity: Name,
): Promise<Entity<Name>[]> {
  const { columns } = ENTITY_TABLES[entity];
  const filter = columns.includes('deleted') ? 'WHERE deleted = 0' : '';
  const order = columns.includes('name') ? 'name, id' : 'id';
  return selectRows(executor, entity, `${filter} ORDER BY ${order}`);
}

export function findOpenJobs(executor: SqlExecutor): Promise<Job[]> {
  return selectRows(
    executor,
    'job',
    `WHERE status ${IN_JSON_ARRAY} AND deleted = 0`,
    [JSON.stringify(OPEN_JOB_STATUSES)],
  );
}
