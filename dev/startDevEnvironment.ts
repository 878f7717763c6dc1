import { NIL } from 'uuid';
import { createServer, mergeConfig } from 'vite';
import { createHarnessApiPlugin } from './environment/createHarnessApiPlugin';
import { createViteConfig } from './environment/createViteConfig';

async function startDevEnvironment(): Promise<void> {
  const port = Number(process.env.PORT ?? 4000) + 1;
  const samplePushMessage = {
    kind: 'jobSent',
    jobId: NIL,
    title: 'New job',
    body: 'West Pivot',
  } as const;
  const plugin = createHarnessApiPlugin({
    inbox: [],
    getEnvironment: async () => ({
      storageId: NIL,
      logins: [],
      samplePushMessage,
    }),
  });
  const server = await createServer(
    mergeConfig(createViteConfig('development'), {
      plugins: [plugin],
      server: { host: '127.0.0.1', port, strictPort: true },
    }),
  );
  await server.listen();
  console.log(`Swathline: http://127.0.0.1:${port}`);
}

void startDevEnvironment();
