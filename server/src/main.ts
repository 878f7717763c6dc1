import closeWithGrace from 'close-with-grace';
import { parseConfig } from './config';
import { createLogger } from './createLogger';
import { describeError } from './describeError';
import { startServer } from './startServer';

const SHUTDOWN_TIMEOUT_MS = 30_000;

async function runServer(): Promise<void> {
  const config = parseConfig(process.env);
  const logger = createLogger(config.logLevel);
  const server = await startServer(config, logger);
  closeWithGrace(
    { delay: SHUTDOWN_TIMEOUT_MS, logger },
    async ({ err, signal }) => {
      logger[err ? 'error' : 'info']({ err, signal }, 'server stopping');
      await server.close();
    },
  );
}

runServer().catch(error => {
  console.error(describeError(error));
  process.exitCode = 1;
});
