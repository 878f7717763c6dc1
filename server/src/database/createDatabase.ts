import { noop } from 'es-toolkit';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { Database } from './tables';

const CONNECTION_TIMEOUT_MS = 20_000;

export function createPool(
  databaseUrl: string,
  size: number,
  logger: Logger,
): pg.Pool {
  const types = new pg.TypeOverrides();
  // Every bigint column holds a sequence number or a timestamp below 2^53.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'swathline',
    max: size,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // An 'error' event without a listener ends the process, and the pool listens only to idle clients.
  pool.on('connect', client =>
    client.on('error', err => logger.warn({ err }, 'database connection lost')),
  );
  pool.on('error', noop);
  return pool;
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely({ dialect: new PostgresDialect({ pool, cursor: Cursor }) });
}

export async function pingDatabase(database: Database): Promise<void> {
  await sql`select 1`.execute(database);
}
