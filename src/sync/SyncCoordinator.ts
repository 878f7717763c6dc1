import type { PushMessage } from '@swathline/domain';
import { isEqual } from 'es-toolkit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PushMessageSource, Unsubscribe } from '../device';
import { createEmitter } from '../device/createEmitter';
import { CHECKPOINT_TOPIC } from '../repositories/checkpointRepository';
import { OUTBOX_TOPIC } from '../repositories/outboxEntry';
import { ChangeReceiver } from './ChangeReceiver';
import { CoalescingTask } from './CoalescingTask';
import { DOWNLOAD_RESTART_TOPIC } from './fullDownload';
import { OutboxSender } from './OutboxSender';
import {
  readStoredSyncStatus,
  type ServerClock,
  type StoredSyncStatus,
  type SyncStatus,
} from './syncStatus';
import type { SyncDependencies } from './types';

/** Everything that lives for as long as one session token. */
interface Connection {
  controller: AbortController;
  sender: OutboxSender;
  receiver: ChangeReceiver;
}

/** Keeps one member's database in sync with the server, for as long as it has a session token. */
export class SyncCoordinator {
  readonly statusStore: StoreApi<SyncStatus>;
  readonly serverClock: ServerClock;
  readonly socketMessages: PushMessageSource;
  private readonly messageEmitter = createEmitter<PushMessage>();
  private readonly statusTask: CoalescingTask;
  private subscriptions: Unsubscribe[] = [];
  private connection: Connection | null = null;
  private disconnection: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly dependencies: SyncDependencies,
    private storedStatus: StoredSyncStatus,
  ) {
    const { adapters, database } = dependencies;
    this.statusStore = createStore(() => this.computeStatus());
    this.serverClock = {
      getTimeMs: () =>
        adapters.clock.getTimeMs() + this.storedStatus.serverOffsetMs,
    };
    this.socketMessages = { onMessage: this.messageEmitter.subscribe };
    this.statusTask = new CoalescingTask(
      async () => {
        this.storedStatus = await readStoredSyncStatus(database);
        this.publishStatus();
      },
      {
        onError: error =>
          adapters.errorLog.logError('reading the sync status failed', error),
      },
    );
  }

  start(): void {
    const { adapters, database } = this.dependencies;
    const resumeSync = (shouldResume: boolean) => {
      this.publishStatus();
      if (shouldResume && adapters.connectivityMonitor.isOnline()) {
        this.connection?.receiver.connectSocket();
        void this.syncNow();
      }
    };
    this.subscriptions = [
      adapters.connectivityMonitor.subscribe(resumeSync),
      adapters.appLifecycle.subscribe(resumeSync),
      database.subscribe(topics => {
        if (topics.has(OUTBOX_TOPIC) || topics.has(CHECKPOINT_TOPIC)) {
          void this.statusTask.requestRun();
        }
        if (topics.has(OUTBOX_TOPIC)) {
          this.connection?.sender.sendDueEntries();
        }
        if (topics.has(DOWNLOAD_RESTART_TOPIC)) {
          void this.pullNow();
        }
      }),
    ];
  }

  async stop(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.disconnect();
    await this.statusTask.waitUntilIdle();
  }

  connect(sessionToken: string): void {
    void this.disconnect();
    const controller = new AbortController();
    const context = { ...this.dependencies, signal: controller.signal };
    const onActivityChange = () => this.publishStatus();
    const sender = new OutboxSender(context, onActivityChange);
    const receiver = new ChangeReceiver(context, sessionToken, {
      onActivityChange,
      onPushMessage: this.messageEmitter.emit,
      waitForPush: () => sender.waitForRows(),
    });
    this.connection = { controller, sender, receiver };
    receiver.connectSocket();
    if (context.adapters.connectivityMonitor.isOnline()) {
      void this.syncNow();
    }
  }

  /** Aborts every request at once, and resolves when none can write to the database any more. */
  async disconnect(): Promise<void> {
    if (this.connection) {
      const { controller, sender, receiver } = this.connection;
      this.connection = null;
      controller.abort();
      sender.stop();
      receiver.stop();
      this.disconnection = Promise.all([
        this.disconnection,
        sender.waitUntilIdle(),
        receiver.waitUntilIdle(),
      ]);
      this.publishStatus();
    }
    await this.disconnection;
  }

  /** Pull to refresh: retries everything, failed items included. Resolves after the rows and the pull, without waiting for files. Never rejects. */
  async syncNow(): Promise<void> {
    await Promise.all([
      this.connection?.sender.sendAllEntries(),
      this.pullNow(),
    ]);
  }

  /** Never rejects; `hasPullFailed` reports the outcome. */
  async pullNow(): Promise<void> {
    await this.connection?.receiver.requestPull();
  }

  /** Resolves when no request is running, files and history included, and the status is current. */
  async waitUntilIdle(): Promise<void> {
    while (
      this.connection?.sender.isBusy ||
      this.connection?.receiver.isBusy ||
      this.statusTask.isRunning
    ) {
      await this.connection?.sender.waitUntilIdle();
      await this.connection?.receiver.waitUntilIdle();
      await this.statusTask.waitUntilIdle();
    }
  }

  private computeStatus(): SyncStatus {
    const { sender, receiver } = this.connection ?? {};
    const { pendingCount, isDownloadComplete } = this.storedStatus;
    const isSending = pendingCount > 0 && sender?.isBusy === true;
    return {
      ...this.storedStatus,
      isOnline: this.dependencies.adapters.connectivityMonitor.isOnline(),
      hasPullFailed: receiver?.hasPullFailed ?? false,
      isSocketConnected: receiver?.isSocketConnected ?? false,
      isSyncing:
        isSending || (!isDownloadComplete && receiver?.isBusy === true),
      areUploadsIdle: !isSending,
    };
  }

  private publishStatus(): void {
    const status = this.computeStatus();
    if (!isEqual(status, this.statusStore.getState())) {
      this.statusStore.setState(status);
    }
  }
}
