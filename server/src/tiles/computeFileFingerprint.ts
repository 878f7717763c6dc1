import { createHash } from 'node:crypto';
import { open } from 'node:fs/promises';

const SAMPLE_COUNT = 64;
const SAMPLE_BYTES = 65_536;

/** Hashes the length and evenly spaced samples, because a tile file can hold many gigabytes. A copy has the same value. */
export async function computeFileFingerprint(path: string): Promise<string> {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const hash = createHash('sha256').update(String(size));
    const strideBytes = Math.max(SAMPLE_BYTES, Math.floor(size / SAMPLE_COUNT));
    const buffer = Buffer.alloc(SAMPLE_BYTES);
    for (let position = 0; position < size; position += strideBytes) {
      const { bytesRead } = await file.read({ buffer, position });
      hash.update(buffer.subarray(0, bytesRead));
    }
    return hash.digest('hex');
  } finally {
    await file.close();
  }
}
