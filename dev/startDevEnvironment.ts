import closeWithGrace from 'close-with-grace';
import path from 'node:path';
import { createServer, mergeConfig } from 'vite';
import { parseConfig } from '../server/src/config';
import { startServer } from '../server/src/startServer';
import { startMailCapture } from '../test/support/startMailCapture';
import { seedDemoOperation } from './demo/seedDemoOperation';
import { createHarnessApiPlugin } from './environment/createHarnessApiPlugin';
import { createProxyOptions } from './environment/createProxyOptions';
import {
  CACHE_DIRECTORY,
  createViteConfig,
} from './environment/createViteConfig';
import {
  ensureDevDatabase,
  extractDatabaseName,
} from './environment/ensureDevDatabase';
import { getTileVariables } from './tiles/getTileVariables';

const HOST = '127.0.0.1';
const DEFAULT_API_PORT = 4000;
const DEMO_PASSWORD = 'swathline-demo';

async function startDevEnvironment(): Promise<void> {
  const apiPort = Number(process.env.PORT || DEFAULT_API_PORT);
  const harnessPort = apiPort + 1;
  const harnessUrl = `http://${HOST}:${harnessPort}`;

  const database = await ensureDevDatabase(extractDatabaseName());
  const mail = await startMailCapture({ port: apiPort + 2 });
  const server = await startServer(
    parseConfig({
      ...getTileVariables(harnessUrl),
      DATABASE_POOL_SIZE: '3',
      LOG_LEVEL: 'warn',
      MEDIA_DIRECTORY: path.join(CACHE_DIRECTORY, 'media', database.name),
      ...process.env,
      DATABASE_URL: database.url,
      HOST,
      PORT: String(apiPort),
      PUBLIC_URL: `http://${HOST}:${apiPort}`,
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'Swathline <office@prairie-air.example>',
    }),
  );

  console.log('Seeding the demo operation and bundling the app…');
  const environmentPromise = seedDemoOperation(server, DEMO_PASSWORD);
  const harnessConfig = mergeConfig(createViteConfig('development'), {
    plugins: [
      createHarnessApiPlugin({
        inbox: mail.messages,
        getEnvironment: () => environmentPromise,
      }),
    ],
    // Unbundled, each frame requests about a thousand modules on every load.
    experimental: { bundledDev: true },
    build: { rolldownOptions: { experimental: { devMode: { lazy: false } } } },
    server: {
      host: HOST,
      port: harnessPort,
      strictPort: true,
      proxy: createProxyOptions(server.url),
      watch: { exclude: /node_modules/ },
    },
  });
  const [{ logins }, harness] = await Promise.all([
    environmentPromise,
    createServer(harnessConfig).then(viteServer => viteServer.listen()),
  ]);
  await database.markSeeded();

  closeWithGrace(async ({ err: error }) => {
    if (error) {
      console.error(error);
    }
    await harness.close();
    await server.close();
    await mail.close();
  });

  console.log(
    [
      `\nSwathline is running at ${harnessUrl}`,
      `API ${server.url}, database ${database.name}`,
      `\nTest logins, all with the password ${DEMO_PASSWORD}:`,
      ...logins.map(
        ({ email, name, role }) => `  ${email.padEnd(32)}${name}, ${role}`,
      ),
    ].join('\n'),
  );
}

startDevEnvironment().catch((error: Error) => {
  const isPortInUse = error.message.includes('already in use');
  console.error(
    isPortInUse
      ? `${error.message}: set PORT to the first of three free ports.`
      : error.message,
  );
  process.exit(1);
});
