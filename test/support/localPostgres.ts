import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

/** The defaults of Homebrew and Postgres.app, of a container, and of Linux packages (peer authentication). */
function getLocalServerUrls(): string[] {
  const username = encodeURIComponent(userInfo().username);
  return [
    `postgres://${username}@127.0.0.1:5432/postgres`,
    'postgres://postgres:postgres@127.0.0.1:5432/postgres',
    `postgres://${username}@localhost/postgres?host=/var/run/postgresql`,
  ];
}

/** Runs one statement on a connection of its own. */
export async function executeSql<Row extends pg.QueryResultRow>(
  databaseUrl: string,
  statement: string,
  parameters?: unknown[],
): Promise<Row[]> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

/** DATABASE_URL, or else the local server, as a role that can create databases. */
export async function resolveDatabaseUrl(): Promise<string> {
  const configuredUrl = process.env.DATABASE_URL;
  const failures: string[] = [];
  for (const url of configuredUrl ? [configuredUrl] : getLocalServerUrls()) {
    try {
      const roles = await executeSql(
        url,
        'select from pg_roles where rolname = current_user and (rolcreatedb or rolsuper)',
      );
      if (roles.length > 0) {
        return url;
      }
      failures.push('the role lacks CREATEDB');
    } catch (error) {
      const { message, code } = error as NodeJS.ErrnoException;
      failures.push(message || String(code));
    }
  }
  const location = configuredUrl ? 'DATABASE_URL' : '127.0.0.1:5432';
  throw new Error(
    `Cannot use PostgreSQL at ${location} (${failures[0]}): start it, or set DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/postgres for a role with CREATEDB.`,
  );
}

/** Creates the database `name` unless it exists, and returns its URL. */
export async function ensureDatabase(name: string): Promise<string> {
  const serverUrl = await resolveDatabaseUrl();
  const databases = await executeSql(
    serverUrl,
    'select from pg_database where datname = $1',
    [name],
  );
  if (databases.length === 0) {
    await executeSql(
      serverUrl,
      `create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`,
    );
  }
  const databaseUrl = new URL(serverUrl);
  databaseUrl.pathname = `/${name}`;
  return databaseUrl.href;
}

export async function dropDatabase(name: string): Promise<void> {
  await executeSql(
    await resolveDatabaseUrl(),
    `drop database if exists ${pg.escapeIdentifier(name)} with (force)`,
  );
}

export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const name = `swathline_test_${randomBytes(8).toString('hex')}`;
  return {
    name,
    url: await ensureDatabase(name),
    drop: () => dropDatabase(name),
  };
}
