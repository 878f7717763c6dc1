import type { Pool } from 'pg';
import type { Logger } from 'pino';
import { AuthRateLimiter } from './auth/AuthRateLimiter';
import type { DatabaseConfig, ServerConfig } from './config';
import { createDatabase, createPool } from './database/createDatabase';
import type { Database } from './database/tables';
import { createEventHub, type EventHub } from './events/createEventHub';
import { MailQueue } from './mail/MailQueue';
import { migrateDatabase, runWithMigrationLock } from './migrations';
import { ensureStatistics } from './repositories/plannerStatistics';

/** What services need; both the server and the admin CLI provide it. */
export interface ServiceContext {
  database: Database;
  pool: Pool;
  events: EventHub;
  mailQueue: MailQueue;
  rateLimiter: AuthRateLimiter;
  logger: Logger;
}

export interface ServerContext extends ServiceContext {
  config: ServerConfig;
}

/** Connects to PostgreSQL and applies pending migrations. */
export async function openServiceContext(
  { databaseUrl, databasePoolSize }: DatabaseConfig,
  logger: Logger,
): Promise<ServiceContext> {
  const pool = createPool(databaseUrl, databasePoolSize, logger);
  const database = createDatabase(pool);
  const mailQueue = new MailQueue(pool, logger);
  try {
    await runWithMigrationLock(database, async () => {
      await migrateDatabase(database, logger);
      await ensureStatistics(database);
      await mailQueue.start();
    });
    const events = await createEventHub(databaseUrl, logger);
    const rateLimiter = new AuthRateLimiter(pool);
    return { database, pool, events, mailQueue, rateLimiter, logger };
  } catch (error) {
    await mailQueue.stop();
    await pool.end();
    throw error;
  }
}

export async function closeServiceContext({
  events,
  mailQueue,
  pool,
}: ServiceContext): Promise<void> {
  await events.close();
  await mailQueue.stop();
  await pool.end();
}
