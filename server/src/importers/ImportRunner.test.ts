import { expect, test } from 'vitest';
import { createTemporaryFileWriter } from '../../../test/support/createTemporaryFileWriter';
import { ImportRunner } from './ImportRunner';

const path = createTemporaryFileWriter()(
  'fields.kml',
  `<kml>${'<a/>'.repeat(2_000_000)}</kml>`,
);

test.each([
  { timeoutMs: 1, heapMb: 1536 },
  { timeoutMs: 60_000, heapMb: 64 },
])(
  'refuses a file that exceeds timeoutMs=$timeoutMs or heapMb=$heapMb',
  async limits => {
    await expect(
      new ImportRunner(limits).runTask('parseBoundaries', { path }),
    ).rejects.toThrow('too large or complex');
  },
);
