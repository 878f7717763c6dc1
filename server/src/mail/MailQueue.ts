import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit';
import { CompiledQuery } from 'kysely';
import type { Pool } from 'pg';
import PgBoss from 'pg-boss';
import type { Logger } from 'pino';
import type { AuthLinkKind, Database } from '../database/tables';

/** Holds no token: the worker creates one when it sends, so none is stored in clear text. */
export interface MailJob {
  kind: AuthLinkKind;
  memberId: string;
}

const QUEUE_NAME = 'mail';
/** The delay doubles from 1 s, so the last retry is about two days after the first attempt. */
const RETRY_OPTIONS = { retryLimit: 17, retryDelay: 1, retryBackoff: true };

/** Outgoing mail, stored in PostgreSQL until an instance has delivered it. */
export class MailQueue {
  private readonly boss: PgBoss;
  private notification = new AbortController();

  constructor(
    pool: Pool,
    private readonly logger: Logger,
  ) {
    this.boss = new PgBoss({
      db: { executeSql: (text, values) => pool.query(text, values) },
      schedule: false,
    });
    this.boss.on('error', err => logger.error({ err }, 'mail queue failed'));
  }

  async start(): Promise<void> {
    await this.boss.start();
    await this.boss.createQueue(QUEUE_NAME);
  }

  stop(): Promise<void> {
    return this.boss.stop({ graceful: false });
  }

  /** With a transaction as `database`, the job commits or rolls back with it. */
  async enqueue(database: Database, job: MailJob): Promise<void> {
    await this.boss.send(QUEUE_NAME, job, {
      ...RETRY_OPTIONS,
      db: {
        executeSql: (text, values) =>
          database.executeQuery(CompiledQuery.raw(text, values)),
      },
    });
  }

  /** Ends this process's current or next `waitForJob`. */
  notifyWorker(): void {
    this.notification.abort();
  }

  async waitForJob(timeoutMs: number): Promise<void> {
    const { signal } = this.notification;
    await delay(timeoutMs, undefined, { signal }).catch(noop);
    this.notification = new AbortController();
  }

  /**
   * Returns false when no job is due. PgBoss.work is not used, because it does not await its
   * own completion query, so a lost connection would be an unhandled rejection.
   */
  async processNextJob(
    sendMail: (job: MailJob) => Promise<void>,
  ): Promise<boolean> {
    const [job] = await this.boss.fetch<MailJob>(QUEUE_NAME);
    if (!job) {
      return false;
    }
    try {
      await sendMail(job.data);
    } catch (err) {
      this.logger.error({ err, ...job.data }, 'mail delivery failed');
      await this.boss.fail(QUEUE_NAME, job.id);
      return true;
    }
    await this.boss.complete(QUEUE_NAME, job.id);
    return true;
  }
}
