import { Migrator, sql, type Migration } from 'kysely';
import type { Logger } from 'pino';
import type { Database } from '../database/tables';
import { initialSchema } from './0001_initialSchema';

/** Applied in key order. A released migration is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  '0001_initialSchema': initialSchema,
};

/** Serializes schema changes, pg-boss's included, across instances that start together. */
export async function runWithMigrationLock(
  database: Database,
  changeSchema: () => Promise<void>,
): Promise<void> {
  try {
    await database.transaction().execute(async transaction => {
      await sql`select pg_advisory_xact_lock(hashtext('swathline_migrations'))`.execute(
        transaction,
      );
      await changeSchema();
    });
  } catch (cause) {
    throw new Error('Cannot open the database at DATABASE_URL', { cause });
  }
}

export async function migrateDatabase(
  database: Database,
  logger: Logger,
): Promise<void> {
  const { error, results = [] } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
  for (const { migrationName } of results) {
    logger.info({ migrationName }, 'migration applied');
  }
}
