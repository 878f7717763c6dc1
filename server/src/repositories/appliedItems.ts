import { sql } from 'kysely';
import type { Database } from '../database/tables';

export async function findAppliedItemIds(
  database: Database,
  operationId: string,
  itemIds: string[],
): Promise<Set<string>> {
  const items = await database
    .selectFrom('applied_items')
    .select('item_id')
    .where('operation_id', '=', operationId)
    .where('item_id', '=', sql<string>`any(${itemIds}::uuid[])`)
    .execute();
  return new Set(items.map(item => item.item_id));
}

export async function insertAppliedItemIds(
  database: Database,
  operationId: string,
  itemIds: string[],
): Promise<void> {
  await sql`
    insert into applied_items (operation_id, item_id)
    select ${operationId}, unnest(${itemIds}::uuid[])
    on conflict do nothing
  `.execute(database);
}
