import { DRAFT_STATEMENTS } from './schema/drafts';
import { ENTITY_STATEMENTS } from './schema/entities';
import { FIELD_SEARCH_STATEMENTS } from './schema/fieldSearch';
import { JOB_ACKNOWLEDGEMENT_STATEMENTS } from './schema/jobAcknowledgements';
import { SYNC_STATEMENTS } from './schema/sync';
import { TRACK_POINT_STATEMENTS } from './schema/trackPoints';
import type { LocalDatabase } from './types';

/** SQL statements, one per element. */
export type Migration = readonly string[];

/** Migration N takes `user_version` from N to N + 1. A released migration never changes. */
export const MIGRATIONS: readonly Migration[] = [
  [
    ...ENTITY_STATEMENTS,
    ...FIELD_SEARCH_STATEMENTS,
    ...SYNC_STATEMENTS,
    ...DRAFT_STATEMENTS,
    ...JOB_ACKNOWLEDGEMENT_STATEMENTS,
    ...TRACK_POINT_STATEMENTS,
  ],
];

/** `user_version` commits with the statements, so a kill cannot make a migration run twice. */
export function applyMigrations(
  database: LocalDatabase,
  migrations: readonly Migration[],
): Promise<void> {
  return database.runTransaction(async transaction => {
    const [row] = await transaction.execute<{ user_version: number }>(
      'PRAGMA user_version',
    );
    const version = row?.user_version ?? 0;
    if (version > migrations.length) {
      throw new Error(
        `database user_version ${version} exceeds the supported version ${migrations.length}`,
      );
    }
    if (version < migrations.length) {
      for (const statement of migrations.slice(version).flat()) {
        await transaction.execute(statement);
      }
      await transaction.execute(`PRAGMA user_version = ${migrations.length}`);
    }
  });
}
