import type { Clock } from '../../../src/device';
import type { SeededRandom } from './SeededRandom';

/** While `work` runs, Date.now reads `clock` and new UUIDs come from `random`, in the app and in the server. */
export async function runDeterministically<Result>(
  clock: Clock,
  random: SeededRandom,
  work: () => Promise<Result>,
): Promise<Result> {
  const { now } = Date;
  const { randomUUID } = crypto;
  Date.now = clock.getTimeMs;
  Object.assign(crypto, { randomUUID: () => random.drawUuid() });
  try {
    return await work();
  } finally {
    Date.now = now;
    crypto.randomUUID = randomUUID;
  }
}
