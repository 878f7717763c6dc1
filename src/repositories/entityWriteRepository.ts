import {
  ENTITY_NAMES,
  type Entity,
  type EntityName,
  type RowSet,
} from '@swathline/domain';
import { chunk } from 'es-toolkit';
import type { Transaction } from '../database/types';
import { ENTITY_TABLES } from './entityTables';
import { IN_JSON_ARRAY } from './sqlFragments';

const ROWS_PER_INSERT = 200;

/** Lower than the generation of any download, so every pulled row replaces such a row. */
export const PROVISIONAL_GENERATION = 0;

/** Each tuple is: id, change_sequence, generation, data, then the entity's columns. */
function buildUpsert(
  entity: EntityName,
  rowCount: number,
  serverDataSql: string,
): string {
  const { table, columns } = ENTITY_TABLES[entity];
  const valueColumns = ['data', ...columns];
  const tuple = `(${serverDataSql}, ?, ?, ?${', ?'.repeat(valueColumns.length)})`;
  return `INSERT INTO ${table} (server_data, id, change_sequence, generation, ${valueColumns.join(', ')})
    VALUES ${Array(rowCount).fill(tuple).join(', ')}
    ON CONFLICT (id) DO UPDATE SET ${valueColumns.map(column => `${column} = excluded.${column}`).join(', ')}`;
}

function getTuple<Name extends EntityName>(
  entity: Name,
  row: Entity<Name>,
  generation: number,
) {
  return [
    row.id,
    row.changeSequence,
    generation,
    JSON.stringify(row),
    ...ENTITY_TABLES[entity].getValues(row),
  ];
}

/**
 * Stores server rows as the visible rows; the caller replays pending mutations over them.
 * Within one generation, a row is never replaced by one with a lower `changeSequence`.
 */
export async function putServerRows(
  transaction: Transaction,
  rowSet: RowSet,
  generation: number,
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    for (const rows of chunk<Entity>(rowSet[entity] ?? [], ROWS_PER_INSERT)) {
      await transaction.execute(
        `${buildUpsert(entity, rows.length, 'NULL')}, server_data = NULL,
           change_sequence = excluded.change_sequence, generation = excluded.generation
         WHERE (excluded.generation, excluded.change_sequence) >= (generation, change_sequence)`,
        rows.flatMap(row => getTuple(entity, row, generation)),
      );
      transaction.markChanged(entity);
    }
  }
}

/** Stores a locally changed row, and keeps the server's row beside it. */
export async function putVisibleRow<Name extends EntityName>(
  transaction: Transaction,
  entity: Name,
  row: Entity<Name>,
): Promise<void> {
  await transaction.execute(
    `${buildUpsert(entity, 1, "'null'")}, server_data = coalesce(server_data, data)`,
    getTuple(entity, row, PROVISIONAL_GENERATION),
  );
  transaction.markChanged(entity);
}

/** Undoes `putVisibleRow` for the rows whose `column` is one of `values`. */
export async function revertToServerRows(
  transaction: Transaction,
  entity: EntityName,
  column: 'id' | 'job_id',
  values: readonly string[],
): Promise<void> {
  const { table } = ENTITY_TABLES[entity];
  const changedRows = await transaction.execute<{
    id: string;
    server_data: string;
  }>(
    `SELECT id, server_data FROM ${table} WHERE ${column} ${IN_JSON_ARRAY} AND server_data IS NOT NULL`,
    [JSON.stringify(values)],
  );
  for (const changedRow of changedRows) {
    const serverRow: Entity | null = JSON.parse(changedRow.server_data);
    if (serverRow) {
      await transaction.execute(
        `${buildUpsert(entity, 1, 'NULL')}, server_data = NULL`,
        getTuple(entity, serverRow, PROVISIONAL_GENERATION),
      );
    } else {
      await transaction.execute(`DELETE FROM ${table} WHERE id = ?`, [
        changedRow.id,
      ]);
    }
    transaction.markChanged(entity);
  }
}

export async function deleteRowsBeforeGeneration(
  transaction: Transaction,
  generation: number,
  retainedIds: readonly string[],
): Promise<void> {
  for (const entity of ENTITY_NAMES) {
    await transaction.execute(
      `DELETE FROM ${ENTITY_TABLES[entity].table} WHERE generation < ? AND id NOT ${IN_JSON_ARRAY}`,
      [generation, JSON.stringify(retainedIds)],
    );
    transaction.markChanged(entity);
  }
}

/** Deletes the jobs that the server has not reported as sent; the caller replays pending mutations. */
export async function deleteDispatcherOnlyRows(
  transaction: Transaction,
): Promise<void> {
  await transaction.execute(
    `DELETE FROM jobs WHERE (status IN ('draft', 'cancelled') OR server_data IS NOT NULL)
     AND json_extract(coalesce(server_data, data), '$.sentAt') IS NULL`,
  );
  transaction.markChanged('job');
}
