import { readFile, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';

const serverDirectory = dirname(fileURLToPath(import.meta.url));
const outputDirectory = join(serverDirectory, 'dist');

async function readDependencyNames(workspace) {
  const manifestPath = join(serverDirectory, '..', workspace, 'package.json');
  return Object.keys(JSON.parse(await readFile(manifestPath)).dependencies);
}

// The domain workspace is TypeScript source, so it is bundled; registry packages load from node_modules.
const externalPackages = [
  ...(await readDependencyNames('server')),
  ...(await readDependencyNames('domain')),
].filter(name => name !== '@swathline/domain');

await rm(outputDirectory, { recursive: true, force: true });
await build({
  absWorkingDir: serverDirectory,
  entryPoints: {
    main: 'src/main.ts',
    reportWorker: 'src/reports/reportWorker.ts',
    importProcess: 'src/importers/importProcess.ts',
  },
  outdir: outputDirectory,
  bundle: true,
  external: externalPackages,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  define: { __dirname: 'import.meta.dirname' },
  // tsconfig.json extends a development dependency, which a production install lacks.
  tsconfigRaw: {},
  sourcemap: true,
  logLevel: 'info',
});
