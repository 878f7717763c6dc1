import type { Field } from '@swathline/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export type FieldSummary = Pick<Field, 'id' | 'name' | 'acres' | 'centroid'>;

/** Every field that is not deleted, without its boundary. */
export async function listFieldSummaries(
  database: Database,
  operationId: string,
): Promise<FieldSummary[]> {
  const { rows } = await sql<FieldSummary>`
    select id, name, acres, centroid
    from entities, json_to_record(document) as field (name text, acres float8, centroid json, deleted boolean)
    where operation_id = ${operationId} and entity = 'field' and not deleted
  `.execute(database);
  return rows;
}
