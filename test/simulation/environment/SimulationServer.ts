import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import { Server } from 'socket.io';
import { parseConfig } from '../../../server/src/config';
import {
  closeServiceContext,
  openServiceContext,
  type ServerContext,
} from '../../../server/src/context';
import { createLogger } from '../../../server/src/createLogger';
import { createApp } from '../../../server/src/http/createApp';
import type { EntityEntry } from '../../../server/src/repositories/entities';
import { prepareMediaDirectory } from '../../../server/src/repositories/mediaFiles';
import {
  createTemporaryDatabase,
  executeSql,
  type TemporaryDatabase,
} from '../../support/localPostgres';
import { ServerStorage } from './ServerStorage';
import { SocketRelay } from './SocketRelay';

/** The real server on a database of its own, without a listening port. It serves one seed at a time. */
export class SimulationServer {
  readonly sockets = new SocketRelay();
  readonly context: ServerContext;
  readonly storage: ServerStorage;
  app: FastifyInstance;

  constructor(
    context: ServerContext,
    private readonly database: TemporaryDatabase,
  ) {
    const events = { ...context.events, ...this.sockets.events };
    this.context = { ...context, events };
    this.storage = new ServerStorage(
      context.pool,
      context.config.mediaDirectory,
    );
    this.app = createApp(this.context);
  }

  async restartApp(): Promise<void> {
    await this.app.close();
    const events = { ...this.context.events, io: new Server() };
    this.app = createApp({ ...this.context, events });
    this.sockets.closeTransports();
  }

  listRows(operationId: string): Promise<EntityEntry[]> {
    return this.context.database
      .selectFrom('entities')
      .select(['entity', 'document as row'])
      .where('operation_id', '=', operationId)
      .orderBy('id')
      .execute();
  }

  async close(): Promise<void> {
    await this.app.close();
    await closeServiceContext(this.context);
    await this.database.drop();
    rmSync(this.context.config.mediaDirectory, { recursive: true });
  }
}

export async function startSimulationServer(): Promise<SimulationServer> {
  const database = await createTemporaryDatabase();
  await executeSql(
    database.url,
    `alter database ${database.name} set synchronous_commit = off`,
  );
  const config = parseConfig({
    DATABASE_URL: database.url,
    DATABASE_POOL_SIZE: '3',
    PUBLIC_URL: 'https://swathline.invalid',
    // Never contacted: the mail worker does not run.
    SMTP_URL: 'smtp://mail.invalid',
    MAIL_FROM: 'office@example.test',
    MEDIA_DIRECTORY: mkdtempSync(join(tmpdir(), 'swathline-media-')),
  });
  await prepareMediaDirectory(config.mediaDirectory);
  const context = await openServiceContext(config, createLogger('error'));
  const server = new SimulationServer({ ...context, config }, database);
  await server.storage.createBackupSchema();
  return server;
}
