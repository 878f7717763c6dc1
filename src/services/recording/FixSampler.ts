import type { LocationFix } from '../../device';

export const MAX_FIX_ACCURACY_M = 30;

const SAMPLE_INTERVAL_MS = 1000;
const MIN_SAMPLE_SPACING_MS = 200;
/** A fix this far behind the schedule means that the clock was set back. */
const CLOCK_RESET_THRESHOLD_MS = 5000;

/**
 * Accepts accurate fixes at 1 Hz on average. The schedule advances by whole intervals, not from the
 * last timestamp, so a fix that arrives 990 ms after the previous one is not dropped.
 */
export class FixSampler {
  private nextSampleAt = -Infinity;

  acceptFix({ accuracyM, timestampMs }: LocationFix): boolean {
    if (accuracyM === null || accuracyM > MAX_FIX_ACCURACY_M) {
      return false;
    }
    if (timestampMs < this.nextSampleAt - CLOCK_RESET_THRESHOLD_MS) {
      this.nextSampleAt = -Infinity;
    }
    if (timestampMs < this.nextSampleAt) {
      return false;
    }
    this.nextSampleAt = Math.max(
      this.nextSampleAt + SAMPLE_INTERVAL_MS,
      timestampMs + MIN_SAMPLE_SPACING_MS,
    );
    return true;
  }
}
