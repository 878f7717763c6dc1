import pg from 'pg';
import {
  ensureDatabase,
  executeSql,
  resolveDatabaseUrl,
} from '../../test/support/localPostgres';

const DEFAULT_DATABASE_NAME = 'swathline_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';
const UNSEEDED_COMMENT = 'Swathline: the first seeding has not finished';

export interface DevDatabase {
  name: string;
  url: string;
  markSeeded(): Promise<unknown>;
}

/** The database that DATABASE_URL names; DEFAULT_DATABASE_NAME replaces the maintenance database. */
export function extractDatabaseName(): string {
  if (!process.env.DATABASE_URL) {
    return DEFAULT_DATABASE_NAME;
  }
  const url = new URL(process.env.DATABASE_URL);
  const name = decodeURIComponent(url.pathname.slice(1));
  // resolveDatabaseUrl connects to DATABASE_URL, so that must name a database that exists.
  url.pathname = MAINTENANCE_DATABASE_NAME;
  process.env.DATABASE_URL = url.href;
  return name && name !== MAINTENANCE_DATABASE_NAME
    ? name
    : DEFAULT_DATABASE_NAME;
}

/** Creates the database if it is missing. One that it created is created again unless `markSeeded` was called. */
export async function ensureDevDatabase(name: string): Promise<DevDatabase> {
  const serverUrl = await resolveDatabaseUrl();
  const identifier = pg.escapeIdentifier(name);
  const setComment = (comment: string) =>
    executeSql(
      serverUrl,
      `comment on database ${identifier} is ${pg.escapeLiteral(comment)}`,
    );
  const [existingDatabase] = await executeSql<{ comment: string | null }>(
    serverUrl,
    `select shobj_description(oid, 'pg_database') as comment from pg_database where datname = $1`,
    [name],
  );
  if (existingDatabase && existingDatabase.comment !== UNSEEDED_COMMENT) {
    return {
      name,
      url: await ensureDatabase(name),
      markSeeded: async () => {},
    };
  }
  await executeSql(serverUrl, `drop database if exists ${identifier}`);
  const url = await ensureDatabase(name);
  await setComment(UNSEEDED_COMMENT);
  return { name, url, markSeeded: () => setComment('') };
}
