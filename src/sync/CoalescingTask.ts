/** Runs `work` one at a time. Any number of requests made during a run cause one more run. */
export class CoalescingTask {
  private currentRun: Promise<void> | null = null;
  private nextRun: Promise<void> | null = null;

  constructor(
    private readonly work: () => Promise<void>,
    private readonly handlers: {
      onError(error: unknown): void;
      onRunningChange?(): void;
    },
  ) {}

  get isRunning(): boolean {
    return this.currentRun !== null || this.nextRun !== null;
  }

  /** Resolves after a run that began no earlier than this call. Never rejects. */
  requestRun(): Promise<void> {
    if (this.currentRun) {
      this.nextRun ??= this.currentRun.then(() => this.startRun());
    }
    return this.nextRun ?? this.startRun();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isRunning) {
      await (this.nextRun ?? this.currentRun);
    }
  }

  private startRun(): Promise<void> {
    const run = Promise.resolve()
      .then(this.work)
      .catch(this.handlers.onError)
      .then(() => {
        this.currentRun = null;
        this.handlers.onRunningChange?.();
      });
    this.nextRun = null;
    this.currentRun = run;
    this.handlers.onRunningChange?.();
    return run;
  }
}
