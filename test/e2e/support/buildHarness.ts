import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig } from 'vite';
import { createViteConfig } from '../../../dev/environment/createViteConfig';

/** Playwright's global setup. Workers inherit HARNESS_BUILD_DIRECTORY; the returned function is the teardown. */
export default async function buildHarness(): Promise<() => Promise<void>> {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), 'swathline-harness-'),
  );
  process.env.HARNESS_BUILD_DIRECTORY = outputDirectory;
  // Unminified, so that a stack trace in a failure names the function.
  await build(
    mergeConfig(createViteConfig('production'), {
      build: { outDir: outputDirectory, emptyOutDir: true, minify: false },
    }),
  );
  return () => rm(outputDirectory, { recursive: true });
}
