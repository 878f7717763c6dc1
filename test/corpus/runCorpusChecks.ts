import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { z } from 'zod';
import { ImportRunner } from '../../server/src/importers/ImportRunner';
import { checkBoundaryFile } from './checkBoundaryFile';
import { checkGeodesyFile } from './checkGeodesyFile';
import { checkLogFile } from './checkLogFile';
import { checkObstacleFile } from './checkObstacleFile';
import { checkTileFile } from './checkTileFile';
import type { CorpusCheck } from './types';

/** Keyed by the corpus subdirectory that holds files of that kind. */
const CHECKS_BY_KIND: Record<string, CorpusCheck> = {
  boundaries: checkBoundaryFile,
  geodesy: checkGeodesyFile,
  obstacles: checkObstacleFile,
  tiles: checkTileFile,
  tracks: checkLogFile,
};

/** Holds its own reference values, so the manifest does not list it. */
const GEODESY_ENTRY = { file: 'geodesy/vectors.json' };

const manifestSchema = z.array(z.looseObject({ file: z.string() }));

async function runCorpusChecks(
  directory: string,
  pathFilter = '',
): Promise<boolean> {
  const manifest = manifestSchema.parse(
    JSON.parse(await readFile(resolve(directory, 'manifest.json'), 'utf8')),
  );
  const importRunner = new ImportRunner();
  const counts = { passed: 0, failed: 0 };
  for (const entry of [...manifest, GEODESY_ENTRY].filter(({ file }) =>
    file.includes(pathFilter),
  )) {
    const reportResult = (result: keyof typeof counts, detail: unknown) => {
      counts[result]++;
      console.log(`${result.padEnd(7)} ${entry.file}:`, detail);
    };
    const checkFile = CHECKS_BY_KIND[dirname(entry.file)];
    if (checkFile) {
      await checkFile({
        path: resolve(directory, entry.file),
        entry,
        importRunner,
      }).then(
        summary => reportResult('passed', summary),
        error => reportResult('failed', error),
      );
    } else {
      reportResult('failed', 'no check for this kind');
    }
  }
  console.log(`${counts.passed} passed, ${counts.failed} failed`);
  return counts.failed === 0 && counts.passed > 0;
}

const [corpusDirectory, corpusPathFilter] = process.argv.slice(2);
if (corpusDirectory) {
  void runCorpusChecks(corpusDirectory, corpusPathFilter).then(hasPassed => {
    process.exitCode = hasPassed ? 0 : 1;
  });
} else {
  console.error('usage: npm run test:corpus -- DIRECTORY [PATH_FILTER]');
  process.exitCode = 2;
}
