import type { ApplicationRecord } from '@swathline/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

export async function insertRecordRevisions(
  database: Database,
  operationId: string,
  records: ApplicationRecord[],
): Promise<void> {
  await sql`
    insert into record_revisions (operation_id, record_id, revision, document)
    select ${operationId}, (document->>'id')::uuid, (document->>'revision')::integer, document
    from json_array_elements(${JSON.stringify(records)}) as document
  `.execute(database);
}

/** Oldest first, ending with the current record; empty when the record does not exist. */
export async function findRecordRevisions(
  database: Database,
  operationId: string,
  recordId: string,
): Promise<ApplicationRecord[]> {
  const { rows } = await sql<{ document: ApplicationRecord }>`
    select document, revision from record_revisions
    where operation_id = ${operationId} and record_id = ${recordId}
    union all
    select document, null from entities
    where operation_id = ${operationId} and id = ${recordId} and entity = 'record'
    order by revision nulls last
  `.execute(database);
  return rows.map(({ document }) => document);
}
