import type { PushMessage } from '@swathline/domain';
import { noop } from 'es-toolkit';
import { isApiError } from '../api/errors';
import { getCheckpoint } from '../repositories/checkpointRepository';
import { listRequeuedRowIds } from '../repositories/outboxRepository';
import { CoalescingTask } from './CoalescingTask';
import { pullChanges, pullHistory } from './pullChanges';
import type { SyncContext } from './types';

const POLL_INTERVAL_MS = 10_000;
// Bounds the delay when an event is lost although the socket is up.
const CONNECTED_POLL_INTERVAL_MS = 120_000;
// socket.io does not reconnect after a refused handshake or a disconnect by the server.
const SOCKET_RESTART_INTERVAL_MS = 60_000;

interface ReceiverHandlers {
  onActivityChange(): void;
  onPushMessage(message: PushMessage): void;
  waitForPush(): Promise<void>;
}

/** Decides when to pull: on socket events, by polling while the socket is down, and history in between. */
export class ChangeReceiver {
  isSocketConnected = false;
  hasPullFailed = false;
  private readonly liveTask: CoalescingTask;
  private readonly historyTask: CoalescingTask;
  private socketOpenedAtMs = 0;
  private cancelPoll = noop;
  private closeSocket = noop;

  constructor(
    private readonly context: SyncContext,
    private readonly sessionToken: string,
    private readonly handlers: ReceiverHandlers,
  ) {
    const taskHandlers = {
      onError: (error: unknown) => {
        if (!isApiError(error)) {
          context.adapters.errorLog.logError(
            'pull failed on the device',
            error,
          );
        }
        this.hasPullFailed = true;
        this.schedulePoll(POLL_INTERVAL_MS);
      },
      onRunningChange: handlers.onActivityChange,
    };
    this.liveTask = new CoalescingTask(() => this.pullLive(), taskHandlers);
    this.historyTask = new CoalescingTask(
      () => this.pullHistory(),
      taskHandlers,
    );
  }

  get isBusy(): boolean {
    return this.liveTask.isRunning || this.historyTask.isRunning;
  }

  requestPull(): Promise<void> {
    return this.liveTask.requestRun();
  }

  /** Replaces any socket: after a network change or a suspension, a dead one looks connected until its ping times out. */
  connectSocket(): void {
    this.closeSocket();
    this.isSocketConnected = false;
    this.socketOpenedAtMs = this.context.adapters.clock.getTimeMs();
    this.closeSocket = this.context.adapters.networkTransport.connectSocket(
      this.sessionToken,
      {
        changed: () => void this.requestPull(),
        pushMessage: this.handlers.onPushMessage,
        // After a connect the pull covers missed events; after a disconnect it detects a removal.
        connectionChanged: isConnected => {
          this.isSocketConnected = isConnected;
          void this.requestPull();
        },
      },
    );
  }

  async waitUntilIdle(): Promise<void> {
    while (this.isBusy) {
      await this.liveTask.waitUntilIdle();
      await this.historyTask.waitUntilIdle();
    }
  }

  /** Call after aborting the context's signal. */
  stop(): void {
    this.cancelPoll();
    this.closeSocket();
  }

  private async pullLive(): Promise<void> {
    this.cancelPoll();
    await pullChanges(this.context);
    this.hasPullFailed = false;
    this.schedulePoll(
      this.isSocketConnected ? CONNECTED_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
    );
    if (!(await getCheckpoint(this.context.database)).isDownloadComplete) {
      void this.historyTask.requestRun();
    }
  }

  private async pullHistory(): Promise<void> {
    const { database } = this.context;
    const hasRequeuedMutations = async () =>
      (await listRequeuedRowIds(database)).length > 0;
    await pullHistory(this.context, () => this.liveTask.waitUntilIdle());
    if (await hasRequeuedMutations()) {
      await this.handlers.waitForPush();
    }
    if (
      !(await getCheckpoint(database)).isDownloadComplete &&
      !(await hasRequeuedMutations())
    ) {
      // This pull completes the download.
      void this.requestPull();
    }
  }

  private schedulePoll(delayMs: number): void {
    const { adapters, signal } = this.context;
    this.cancelPoll();
    if (signal.aborted) {
      return;
    }
    this.cancelPoll = adapters.clock.startTimer(() => {
      if (!adapters.connectivityMonitor.isOnline()) {
        return;
      }
      void this.requestPull();
      // The absolute value allows for a device clock that was set back.
      const socketAgeMs = Math.abs(
        adapters.clock.getTimeMs() - this.socketOpenedAtMs,
      );
      if (
        !this.isSocketConnected &&
        socketAgeMs >= SOCKET_RESTART_INTERVAL_MS
      ) {
        this.connectSocket();
      }
    }, delayMs);
  }
}
