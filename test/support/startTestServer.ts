import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Operation, SessionResponse } from '@swathline/domain';
import type { Logger } from 'pino';
import { parseConfig, type Environment } from '../../server/src/config';
import type { ServiceContext } from '../../server/src/context';
import { redeemAuthLink } from '../../server/src/services/auth';
import { createAuthLink } from '../../server/src/services/authLinks';
import { addMember, type Invitation } from '../../server/src/services/members';
import {
  createOperation,
  type OperationInput,
} from '../../server/src/services/operations';
import { startServer, type RunningServer } from '../../server/src/startServer';
import { buildOperation } from '../builders';
import {
  createTemporaryDatabase,
  type TemporaryDatabase,
} from './localPostgres';
import { startMailCapture, type MailCapture } from './startMailCapture';

/** A signed-in member: `token` is their bearer token. */
export interface TestMember extends SessionResponse {
  password: string;
}

export interface TestServer extends RunningServer {
  database: TemporaryDatabase;
  mail: MailCapture;
  createOperation(overrides?: Partial<OperationInput>): Promise<Operation>;
  /** Invites a member (a pilot by default) and accepts with a random password. With a removed member's `email`, re-invites them. */
  createMember(
    operationId: string,
    overrides?: Partial<Invitation>,
  ): Promise<TestMember>;
  /** Starts another instance on the same database and media directory; `close` also stops it. */
  startInstance(): Promise<RunningServer>;
  /** Stops the first instance, runs `whileStopped`, and starts it again on the same port. Replaces `context`. */
  restart(whileStopped?: () => Promise<unknown>): Promise<void>;
}

interface TestServerOptions {
  environment?: Environment;
  logger?: Logger;
  /** Replaces the empty database; `close` drops it. */
  existingDatabase?: TemporaryDatabase;
}

const generateRandomText = () => randomBytes(9).toString('hex');
export const generatePassword = generateRandomText;
export const generateEmail = () => `${generateRandomText()}@example.test`;

export async function createTestMember(
  context: ServiceContext,
  operationId: string,
  overrides?: Partial<Invitation>,
): Promise<TestMember> {
  const member = await addMember(context, {
    operationId,
    email: generateEmail(),
    name: 'Sam Reyes',
    role: 'pilot',
    ...overrides,
  });
  const token = await createAuthLink(context, 'invitation', member.id);
  const password = generatePassword();
  return {
    ...(await redeemAuthLink(context, 'invitation', { token, password })),
    password,
  };
}

/** The real server on an ephemeral port, with its own database, media directory and SMTP capture. */
export async function startTestServer({
  environment,
  logger,
  existingDatabase,
}: TestServerOptions = {}): Promise<TestServer> {
  const database = existingDatabase ?? (await createTemporaryDatabase());
  const mail = await startMailCapture();
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'swathline-media-'));
  const instances: RunningServer[] = [];

  async function startInstance(port = '0'): Promise<RunningServer> {
    const config = parseConfig({
      DATABASE_URL: database.url,
      DATABASE_POOL_SIZE: '3',
      PUBLIC_URL: 'https://swathline.test',
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Swathline <office@example.test>',
      MEDIA_DIRECTORY: mediaDirectory,
      PORT: port,
      LOG_LEVEL: 'error',
      ...environment,
    });
    const instance = await startServer(config, logger);
    instances.push(instance);
    return instance;
  }

  async function close(): Promise<void> {
    await Promise.all(instances.map(instance => instance.close()));
    await mail.close();
    await database.drop();
    await rm(mediaDirectory, { recursive: true, force: true });
  }

  let firstInstance = await startInstance().catch(async error => {
    await close();
    throw error;
  });

  return {
    url: firstInstance.url,
    get context() {
      return firstInstance.context;
    },
    database,
    mail,
    createOperation: overrides =>
      createOperation(firstInstance.context, buildOperation(overrides)),
    createMember: (operationId, overrides) =>
      createTestMember(firstInstance.context, operationId, overrides),
    startInstance: () => startInstance(),
    async restart(whileStopped) {
      await firstInstance.close();
      await whileStopped?.();
      firstInstance = await startInstance(new URL(firstInstance.url).port);
    },
    close,
  };
}
