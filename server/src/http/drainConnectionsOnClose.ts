import type { FastifyInstance } from 'fastify';

const IDLE_CHECK_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

/**
 * Node closes only the connections that are idle when `close` is called. This closes each of the
 * others once its response ends, and aborts slow transfers after DRAIN_TIMEOUT_MS; devices retry those.
 */
export function drainConnectionsOnClose(app: FastifyInstance): void {
  app.addHook('preClose', async () => {
    if (!app.server.listening) {
      return;
    }
    const deadline = Date.now() + DRAIN_TIMEOUT_MS;
    const timer = setInterval(() => {
      if (Date.now() < deadline) {
        app.server.closeIdleConnections();
      } else {
        app.server.closeAllConnections();
      }
    }, IDLE_CHECK_INTERVAL_MS);
    app.server.once('close', () => clearInterval(timer));
  });
}
