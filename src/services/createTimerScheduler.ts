import type { Clock } from '../device';

export interface TimerScheduler extends Clock {
  /** Runs the timers that are overdue. Call it for each location fix, because platform timers can stop in the background. */
  runDueTimers(): void;
}

export function createTimerScheduler(clock: Clock): TimerScheduler {
  const timers = new Set<{ dueTimeMs: number; fire(): void }>();
  return {
    getTimeMs: () => clock.getTimeMs(),
    startTimer(callback, delayMs) {
      const timer = {
        dueTimeMs: clock.getTimeMs() + delayMs,
        fire() {
          if (timers.has(timer)) {
            cancelTimer();
            callback();
          }
        },
      };
      const cancelPlatformTimer = clock.startTimer(timer.fire, delayMs);
      function cancelTimer() {
        timers.delete(timer);
        cancelPlatformTimer();
      }
      timers.add(timer);
      return cancelTimer;
    },
    runDueTimers() {
      const nowMs = clock.getTimeMs();
      [...timers]
        .filter(timer => timer.dueTimeMs <= nowMs)
        .forEach(timer => timer.fire());
    },
  };
}
