import { createHash, randomBytes } from 'node:crypto';
import { hash } from '@node-rs/argon2';

export { verify as verifyPassword } from '@node-rs/argon2';

/** argon2id, the library's default algorithm, with OWASP's minimum cost. */
export function hashPassword(password: string): Promise<string> {
  return hash(password, { memoryCost: 19_456, timeCost: 2, parallelism: 1 });
}

/** 192 random bits, in hex because mail clients drop a trailing "-" or "_" from a link. */
export function generateToken(): string {
  return randomBytes(24).toString('hex');
}

export function computeSha256(content: string | Uint8Array): string {
  return createHash('sha256').update(content).digest('hex');
}
