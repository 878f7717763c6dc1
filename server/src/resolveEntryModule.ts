import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import { MODULE_DIRECTORY } from './moduleDirectory.cjs';

/** The file and Node options that start an entry point of build.js. `sourcePath` is relative to server/src. */
export function resolveEntryModule(sourcePath: string) {
  const builtPath = join(MODULE_DIRECTORY, `${basename(sourcePath, '.ts')}.js`);
  return existsSync(builtPath)
    ? { filename: builtPath, execArgv: [] }
    : {
        filename: join(MODULE_DIRECTORY, sourcePath),
        execArgv: ['--import', 'tsx'],
      };
}
