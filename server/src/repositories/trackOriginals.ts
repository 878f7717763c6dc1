import type { Database } from '../database/tables';

/** `content` is an as-applied log as it was uploaded. */
export async function insertTrackOriginal(
  database: Database,
  operationId: string,
  trackId: string,
  content: Uint8Array,
): Promise<void> {
  await database
    .insertInto('track_originals')
    .values({ operation_id: operationId, track_id: trackId, content })
    .execute();
}

export async function findTrackOriginal(
  database: Database,
  operationId: string,
  trackId: string,
): Promise<Uint8Array | undefined> {
  const original = await database
    .selectFrom('track_originals')
    .select('content')
    .where(({ and }) => and({ operation_id: operationId, track_id: trackId }))
    .executeTakeFirst();
  return original?.content;
}
