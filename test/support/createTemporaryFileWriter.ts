import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll } from 'vitest';

/** Call it at the top level of a test file. The writer returns the path of a file that lasts until the tests end. */
export function createTemporaryFileWriter() {
  const directory = mkdtempSync(join(tmpdir(), 'swathline-files-'));
  afterAll(() => rmSync(directory, { recursive: true }));
  return (fileName: string, content: Uint8Array | string): string => {
    const path = join(directory, fileName);
    writeFileSync(path, content);
    return path;
  };
}
