import type { Database } from '../database/tables';

/** `content` is the output of `encodeTrack`. */
export async function upsertTrackFile(
  database: Database,
  operationId: string,
  trackId: string,
  content: Uint8Array,
): Promise<void> {
  await database
    .insertInto('track_files')
    .values({ operation_id: operationId, track_id: trackId, content })
    .onConflict(conflict =>
      conflict
        .columns(['operation_id', 'track_id'])
        .doUpdateSet(({ ref }) => ({ content: ref('excluded.content') })),
    )
    .execute();
}

export async function findTrackFile(
  database: Database,
  operationId: string,
  trackId: string,
): Promise<Uint8Array | undefined> {
  const file = await database
    .selectFrom('track_files')
    .select('content')
    .where('operation_id', '=', operationId)
    .where('track_id', '=', trackId)
    .executeTakeFirst();
  return file?.content;
}
