import {
  computeHazardSearchBounds,
  type ApplicationRecord,
  type Hazard,
  type Obstacle,
} from '@swathline/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export interface RecordIdQuery {
  /** Half-open. */
  timeRange: [minStartAt: number, maxStartAt: number];
  customer: string | undefined;
}

/** In time order, without void records. */
export async function findRecordIds(
  database: Database,
  operationId: string,
  { timeRange, customer }: RecordIdQuery,
): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    select id from entities
    where operation_id = ${operationId} and entity = 'record'
      and start_at >= ${timeRange[0]} and start_at < ${timeRange[1]}
      and ${customer ? sql`lower(document->>'customer') = lower(${customer})` : sql`true`}
      and document->>'voiding' is null
    order by start_at, id
  `.execute(database);
  return rows.map(row => row.id);
}

/** Every record of the jobs that `recordIds` belong to. */
export async function findJobRecords(
  database: Database,
  operationId: string,
  recordIds: readonly string[],
): Promise<ApplicationRecord[]> {
  const { rows } = await sql<{ document: ApplicationRecord }>`
    select document from (
      -- "offset 0" prevents flattening, so the entity filter cannot select the index of all records.
      select entity, document from entities
      where operation_id = ${operationId} and parent_id = any(array(
        select distinct parent_id from entities
        where operation_id = ${operationId} and id = any(${recordIds}::uuid[])
      )) offset 0
    ) as children where entity = 'record'
  `.execute(database);
  // The driver's result outlives the query. Emptied, it keeps a long export's batches out of V8's old generation.
  return rows.splice(0).map(row => row.document);
}

/** A superset of the hazards and obstacles that the record's copy of the boundary shows. */
export async function findHazardCandidates(
  database: Database,
  { operationId, fieldId, fieldBoundary }: ApplicationRecord,
): Promise<{ hazards: Hazard[]; obstacles: Obstacle[] }> {
  const searchBounds = computeHazardSearchBounds(fieldBoundary).join(',');
  const { rows } = await sql<{ document: Hazard | Obstacle }>`
    select document from entities
    where operation_id = ${operationId} and entity in ('hazard', 'obstacle')
      and (search_bounds && ${searchBounds}::box or parent_id = ${fieldId})
  `.execute(database);
  const documents = rows.map(row => row.document);
  return {
    hazards: documents.filter(document => 'fieldId' in document),
    obstacles: documents.filter(document => 'obstacleNo' in document),
  };
}
