import type { Entity, EntityName, EntityQuery } from '@swathline/domain';
import { chunk } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/tables';
import { getEntityColumns } from './getEntityColumns';

export interface EntityEntry {
  entity: EntityName;
  row: Entity;
}

const UPSERT_BATCH_SIZE = 1000;

function matchAnyQuery(queries: readonly EntityQuery[]) {
  const ids = queries.flatMap(query => ('ids' in query ? query.ids : []));
  const parentIds = queries.flatMap(query =>
    'parentId' in query ? query.parentId : [],
  );
  const conditions = [
    sql`false`,
    ids.length > 0 && sql`id = any(${ids}::uuid[])`,
    parentIds.length > 0 && sql`parent_id = any(${parentIds}::uuid[])`,
    queries.some(query => 'isOpenJob' in query) && sql`is_open_job`,
  ].filter(condition => condition !== false);
  return sql<SqlBool>`(${sql.join(conditions, sql` or `)})`;
}

/** One entity's rows, tombstones included; all of them when `query` is absent. */
export async function findEntities<Name extends EntityName>(
  database: Database,
  operationId: string,
  entity: Name,
  query?: EntityQuery,
): Promise<Entity<Name>[]> {
  const results = await database
    .selectFrom('entities')
    .select('document')
    .where('operation_id', '=', operationId)
    .where('entity', '=', entity as EntityName)
    .where(query ? matchAnyQuery([query]) : sql<SqlBool>`true`)
    .execute();
  return results.map(({ document }) => document as Entity<Name>);
}

export async function findEntity<Name extends EntityName>(
  database: Database,
  operationId: string,
  entity: Name,
  id: string,
): Promise<Entity<Name> | undefined> {
  return (await findEntities(database, operationId, entity, { ids: [id] }))[0];
}

/** The rows of any entity that match any of `queries`, in one round trip. */
export function findEntityEntries(
  database: Database,
  operationId: string,
  queries: readonly EntityQuery[],
): Promise<EntityEntry[]> {
  return database
    .selectFrom('entities')
    .select(['entity', 'document as row'])
    .where('operation_id', '=', operationId)
    .where(matchAnyQuery(queries))
    .execute();
}

/** Only `runWriteTransaction` calls this, because a write needs the operation's lock and sequence. */
export async function upsertEntities(
  database: Database,
  operationId: string,
  entries: readonly EntityEntry[],
): Promise<void> {
  for (const batch of chunk(entries, UPSERT_BATCH_SIZE)) {
    const values = batch.map(({ entity, row }) => ({
      ...getEntityColumns(row),
      operation_id: operationId,
      entity,
      byte_length: Buffer.byteLength(JSON.stringify(row)),
      document: row,
    }));
    await sql`
      insert into entities
      select * from json_populate_recordset(null::entities, ${JSON.stringify(values)})
      on conflict (operation_id, id, entity) do update set
        change_sequence = excluded.change_sequence,
        parent_id = excluded.parent_id,
        is_dispatcher_only = excluded.is_dispatcher_only,
        is_open_job = excluded.is_open_job,
        job_date = excluded.job_date,
        start_at = excluded.start_at,
        search_bounds = excluded.search_bounds,
        byte_length = excluded.byte_length,
        document = excluded.document
    `.execute(database);
  }
}
