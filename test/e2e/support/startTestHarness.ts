import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { mergeConfig, preview } from 'vite';
import { seedDemoOperation } from '../../../dev/demo/seedDemoOperation';
import { createHarnessApiPlugin } from '../../../dev/environment/createHarnessApiPlugin';
import { createProxyOptions } from '../../../dev/environment/createProxyOptions';
import { createViteConfig } from '../../../dev/environment/createViteConfig';
import type { HarnessEnvironment } from '../../../dev/environment/harnessApi';
import { getTileVariables } from '../../../dev/tiles/getTileVariables';
import {
  generatePassword,
  startTestServer,
} from '../../support/startTestServer';

const HOST = '127.0.0.1';

/** One worker's server, database and built harness. */
export async function startTestHarness() {
  // The server and the harness each need the other's address, so the harness's port is reserved first.
  const reservation = createServer().listen(0, HOST);
  await once(reservation, 'listening');
  const { port } = reservation.address() as AddressInfo;
  const url = `http://${HOST}:${port}`;
  const server = await startTestServer({ environment: getTileVariables(url) });

  const environment: HarnessEnvironment = {
    storageId: randomUUID(),
    logins: [],
    samplePushMessage: {
      kind: 'jobSent',
      jobId: randomUUID(),
      title: 'New job',
      body: '',
    },
  };
  await once(reservation.close(), 'close');
  const harness = await preview(
    mergeConfig(createViteConfig('production'), {
      plugins: [
        createHarnessApiPlugin({
          inbox: server.mail.messages,
          getEnvironment: async () => environment,
        }),
      ],
      build: { outDir: process.env.HARNESS_BUILD_DIRECTORY },
      preview: {
        host: HOST,
        port,
        strictPort: true,
        proxy: createProxyOptions(server.url),
      },
    }),
  );

  return {
    url,
    server,
    environment,
    /** Enables `?member=` and the harness page's sign-in, with a random password. */
    async seedDemo(): Promise<void> {
      if (environment.logins.length === 0) {
        Object.assign(
          environment,
          await seedDemoOperation(server, generatePassword()),
        );
      }
    },
    async close(): Promise<void> {
      await harness.close();
      await server.close();
    },
  };
}

export type TestHarness = Awaited<ReturnType<typeof startTestHarness>>;
