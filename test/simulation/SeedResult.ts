import type { EventCounts } from './EventLog';

export interface SeedResult {
  seed: number;
  /** null when every check passed. */
  failure: string | null;
  counts: EventCounts;
  trace: string[];
}

export function describeFailure({ seed, failure }: SeedResult): string {
  return `seed ${seed} failed: ${failure}\n  replay: npm run test:simulation -- --first-seed ${seed} --seed-count 1 --trace`;
}
