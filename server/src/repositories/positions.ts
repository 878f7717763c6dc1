import type { PositionPing } from '@swathline/domain';
import { sql } from 'kysely';
import type { Database } from '../database/tables';

/**
 * Keeps the newer of the stored position and `ping`. The share lock on the member's row orders
 * this statement against a transaction that turns sharing off, so no position outlives it.
 */
export async function upsertPosition(
  database: Database,
  operationId: string,
  { memberId, lat, lon, heading = null, at }: PositionPing,
): Promise<void> {
  await sql`
    insert into positions (operation_id, member_id, lat, lon, heading, at)
    select operation_id, id, ${lat}, ${lon}, ${heading}, ${at} from entities
    where operation_id = ${operationId} and id = ${memberId} and entity = 'member'
      and document->>'shareLocation' = 'true' and document->>'isRemoved' = 'false'
    for share
    on conflict (operation_id, member_id) do update
      set lat = excluded.lat, lon = excluded.lon, heading = excluded.heading, at = excluded.at
      where positions.at <= excluded.at
  `.execute(database);
}

export function listPositions(
  database: Database,
  operationId: string,
): Promise<PositionPing[]> {
  return database
    .selectFrom('positions')
    .select(['member_id as memberId', 'lat', 'lon', 'heading', 'at'])
    .where('operation_id', '=', operationId)
    .orderBy('member_id')
    .execute();
}

export async function deletePosition(
  database: Database,
  member: { id: string; operationId: string },
): Promise<void> {
  // Blocks upsertPosition until the caller's transaction commits.
  await sql`
    select from entities
    where operation_id = ${member.operationId} and id = ${member.id} and entity = 'member'
    for no key update
  `.execute(database);
  await database
    .deleteFrom('positions')
    .where('operation_id', '=', member.operationId)
    .where('member_id', '=', member.id)
    .execute();
}
