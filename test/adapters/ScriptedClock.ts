import type { Clock, Unsubscribe } from '../../src/device';
import { TEST_TIME_MS } from '../builders/defaults';

/** Time that moves only when a test moves it. Devices and the in-memory server can share one. */
export class ScriptedClock implements Clock {
  private readonly timers = new Set<{ dueTimeMs: number; callback(): void }>();

  constructor(private timeMs = TEST_TIME_MS) {}

  getTimeMs = (): number => this.timeMs;

  startTimer = (callback: () => void, delayMs: number): Unsubscribe => {
    const timer = { dueTimeMs: this.timeMs + delayMs, callback };
    this.timers.add(timer);
    return () => void this.timers.delete(timer);
  };

  /** Jumps forward, then runs each overdue timer once, earliest first. */
  advanceTime(durationMs: number): void {
    this.timeMs += durationMs;
    const dueTimers = [...this.timers]
      .filter(timer => timer.dueTimeMs <= this.timeMs)
      .sort((first, second) => first.dueTimeMs - second.dueTimeMs);
    for (const timer of dueTimers) {
      if (this.timers.delete(timer)) {
        timer.callback();
      }
    }
  }
}
