import {
  computeDistanceM,
  getLonLat,
  MIN_MOVING_SPEED_MPS,
} from '@swathline/domain';
import type { LocationFix } from '../../device';

const PING_INTERVAL_MS = 30_000;
const RETRY_DELAY_MS = 5000;
const MIN_DISPLACEMENT_M = 15;
const MAX_ACCURACY_M = 200;

/** True when the distance exceeds what the error of the two fixes explains. */
function isDisplaced(from: LocationFix, to: LocationFix): boolean {
  const errorM = (from.accuracyM ?? 0) + (to.accuracyM ?? 0);
  const distanceM = computeDistanceM(getLonLat(from), getLonLat(to));
  return distanceM > Math.max(MIN_DISPLACEMENT_M, errorM);
}

/** Decides which fixes are sent: the first, one every 30 s while moving, and one at each stop. */
export class PingSchedule {
  private delivered: { fix: LocationFix; timeMs: number } | null = null;
  private failureTimeMs = -Infinity;
  private lastMovingTimeMs = -Infinity;

  /** Takes every fix, also while a request is running. Returns true when `fix` is due to be sent. */
  observeFix(fix: LocationFix, nowMs: number): boolean {
    if ((fix.accuracyM ?? 0) > MAX_ACCURACY_M) {
      return false;
    }
    const isMoving = (fix.speedMps ?? 0) >= MIN_MOVING_SPEED_MPS;
    if (isMoving) {
      this.lastMovingTimeMs = nowMs;
    }
    // Absolute differences keep a clock that is set back from suspending pings.
    if (Math.abs(nowMs - this.failureTimeMs) < RETRY_DELAY_MS) {
      return false;
    }
    if (!this.delivered) {
      return true;
    }
    const isIntervalOver =
      Math.abs(nowMs - this.delivered.timeMs) >= PING_INTERVAL_MS;
    if (isMoving) {
      return isIntervalOver;
    }
    const hasStopped = this.lastMovingTimeMs >= this.delivered.timeMs;
    return (
      (hasStopped || isIntervalOver) && isDisplaced(this.delivered.fix, fix)
    );
  }

  /** `timeMs` is the `nowMs` with which `fix` was observed. */
  recordDelivery(fix: LocationFix, timeMs: number): void {
    this.delivered = { fix, timeMs };
  }

  recordFailure(nowMs: number): void {
    this.failureTimeMs = nowMs;
  }
}
