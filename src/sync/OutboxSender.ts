import { noop } from 'es-toolkit';
import { getCheckpoint } from '../repositories/checkpointRepository';
import type { FileEntry } from '../repositories/outboxEntry';
import {
  findNextAttemptTime,
  listUploadableEntries,
} from '../repositories/outboxRepository';
import { CoalescingTask } from './CoalescingTask';
import { MAX_TRACK_UPLOADS, pushOutbox } from './pushOutbox';
import { isAttemptDue } from './retryPolicy';
import type { SyncContext } from './types';
import { uploadAttachment } from './uploadAttachment';

const MAX_PHOTO_UPLOADS = 2;
const STORAGE_FAILURE_DELAY_MS = 30_000;

/** Decides when outbox entries are sent: rows first, then tracks, then photos, each when it is due. */
export class OutboxSender {
  private readonly pushTask: CoalescingTask;
  private readonly scheduleTask: CoalescingTask;
  private readonly uploads = new Map<
    string,
    { entry: FileEntry; completion: Promise<void> }
  >();
  private readonly forcedFileIds = new Set<string>();
  private shouldForceRows = false;
  private shouldForceFiles = false;
  /** Set when an outcome could not be stored; the entry is then still due, and would be sent in a loop. */
  private isSuspended = false;
  private lastPushTimeMs = 0;
  private cancelTimer = noop;

  constructor(
    private readonly context: SyncContext,
    private readonly onActivityChange: () => void,
  ) {
    const handlers = {
      onError: (error: unknown) => this.suspendAfterError(error),
      onRunningChange: onActivityChange,
    };
    this.pushTask = new CoalescingTask(() => this.pushRows(), handlers);
    this.scheduleTask = new CoalescingTask(() => this.scheduleWork(), handlers);
  }

  get isBusy(): boolean {
    return (
      this.pushTask.isRunning ||
      this.scheduleTask.isRunning ||
      this.uploads.size > 0
    );
  }

  sendDueEntries(): void {
    if (
      !this.isSuspended &&
      this.context.adapters.connectivityMonitor.isOnline()
    ) {
      void this.pushTask.requestRun();
    }
  }

  /** Sends pending and failed entries whether or not they are due. Resolves after the rows. */
  sendAllEntries(): Promise<void> {
    this.isSuspended = false;
    this.shouldForceRows = true;
    return this.pushTask.requestRun();
  }

  waitForRows(): Promise<void> {
    return this.pushTask.waitUntilIdle();
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isBusy) {
      await Promise.all([
        this.pushTask.waitUntilIdle(),
        this.scheduleTask.waitUntilIdle(),
        ...[...this.uploads.values()].map(upload => upload.completion),
      ]);
    }
  }

  /** Call after aborting the context's signal. */
  stop(): void {
    this.cancelTimer();
  }

  private async pushRows(): Promise<void> {
    const isForced = this.shouldForceRows;
    this.shouldForceRows = false;
    this.lastPushTimeMs = this.context.adapters.clock.getTimeMs();
    await pushOutbox(
      this.context,
      isForced,
      () => void this.scheduleTask.requestRun(),
    );
    this.shouldForceFiles ||= isForced;
    void this.scheduleTask.requestRun();
  }

  private async scheduleWork(): Promise<void> {
    const { adapters, database, signal } = this.context;
    const nextAttemptAt = await findNextAttemptTime(
      database,
      this.lastPushTimeMs,
    );
    const checkpoint = await getCheckpoint(database);
    const entries = await listUploadableEntries(database);
    if (signal.aborted || this.isSuspended) {
      return;
    }
    this.cancelTimer();
    if (nextAttemptAt !== null) {
      this.startTimer(nextAttemptAt - adapters.clock.getTimeMs());
    }
    for (const entry of this.selectUploads(entries)) {
      this.forcedFileIds.delete(entry.id);
      const completion = uploadAttachment(this.context, checkpoint, entry)
        .catch(error => this.suspendAfterError(error))
        .then(() => {
          this.uploads.delete(entry.id);
          void this.scheduleTask.requestRun();
        });
      this.uploads.set(entry.id, { entry, completion });
    }
  }

  private selectUploads(entries: FileEntry[]): FileEntry[] {
    const { clock, connectivityMonitor } = this.context.adapters;
    if (this.shouldForceFiles) {
      this.shouldForceFiles = false;
      entries.forEach(entry => this.forcedFileIds.add(entry.id));
    }
    const waiting = entries.filter(
      entry =>
        !this.uploads.has(entry.id) &&
        (this.forcedFileIds.has(entry.id) ||
          (connectivityMonitor.isOnline() &&
            isAttemptDue(entry, clock.getTimeMs()))),
    );
    const running = [...this.uploads.values()].map(upload => upload.entry);
    const isTrack = (entry: FileEntry) => entry.entity === 'track';
    return [...waiting, ...running].some(isTrack)
      ? waiting
          .filter(isTrack)
          .slice(0, MAX_TRACK_UPLOADS - running.filter(isTrack).length)
      : waiting.slice(0, MAX_PHOTO_UPLOADS - running.length);
  }

  private suspendAfterError(error: unknown): void {
    this.context.adapters.errorLog.logError('outbox storage failed', error);
    this.isSuspended = true;
    this.startTimer(STORAGE_FAILURE_DELAY_MS);
  }

  private startTimer(delayMs: number): void {
    this.cancelTimer();
    if (!this.context.signal.aborted) {
      this.cancelTimer = this.context.adapters.clock.startTimer(
        () => {
          this.isSuspended = false;
          this.sendDueEntries();
        },
        Math.max(0, delayMs),
      );
    }
  }
}
