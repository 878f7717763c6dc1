import { once } from 'es-toolkit';
import type { Logger } from 'pino';
import type { ServerConfig } from './config';
import {
  closeServiceContext,
  openServiceContext,
  type ServerContext,
} from './context';
import { createLogger } from './createLogger';
import { createApp } from './http/createApp';
import { startMailWorker } from './mail/startMailWorker';
import { prepareMediaDirectory } from './repositories/mediaFiles';
import { startMaintenance } from './services/startMaintenance';

export interface RunningServer {
  /** The listen address, with the actual port when `config.port` is 0. */
  url: string;
  context: ServerContext;
  /** Finishes the requests in progress, then releases every connection. Idempotent. */
  close(): Promise<void>;
}

export async function startServer(
  config: ServerConfig,
  logger: Logger = createLogger(config.logLevel),
): Promise<RunningServer> {
  await prepareMediaDirectory(config.mediaDirectory);
  const context = { ...(await openServiceContext(config, logger)), config };
  const shutdownSteps: (() => Promise<unknown>)[] = [
    () => closeServiceContext(context),
  ];
  const close = once(async () => {
    for (const runStep of shutdownSteps.toReversed()) {
      await runStep();
    }
  });
  try {
    const app = createApp(context);
    shutdownSteps.push(() => app.close());
    const url = await app.listen({ host: config.host, port: config.port });
    shutdownSteps.push(startMailWorker(context), startMaintenance(context));
    return { url, context, close };
  } catch (error) {
    await close();
    throw error;
  }
}
