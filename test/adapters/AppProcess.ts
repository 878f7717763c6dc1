import type { Unsubscribe } from '../../src/device';

export class ProcessKilledError extends Error {
  constructor() {
    super('app process was killed');
  }
}

/** One run of the app. Once it is killed, its adapters have no effect and reject every call. */
export class AppProcess {
  isAlive = true;
  private readonly cleanups = new Set<() => void>();

  assertAlive(): void {
    if (!this.isAlive) {
      throw new ProcessKilledError();
    }
  }

  /** `cleanup` runs once: at the kill, or earlier through the returned function. */
  addCleanup(cleanup: () => void): Unsubscribe {
    const runCleanup = () => {
      if (this.cleanups.delete(runCleanup)) {
        cleanup();
      }
    };
    this.cleanups.add(runCleanup);
    if (!this.isAlive) {
      runCleanup();
    }
    return runCleanup;
  }

  kill(): void {
    this.isAlive = false;
    this.cleanups.forEach(runCleanup => runCleanup());
  }
}
