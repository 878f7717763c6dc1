import { createStore, type StoreApi } from 'zustand/vanilla';
import { createHttpClient, type SessionRefusalCode } from '../api/httpClient';
import type { HttpClient } from '../api/types';
import { openLocalDatabase } from '../database/openLocalDatabase';
import type { LocalDatabase } from '../database/types';
import type { CoreDeviceAdapters, PushMessageSource } from '../device';
import {
  createCommitMutation,
  type CommitMutation,
} from '../sync/commitMutation';
import { deleteDownloadedRows } from '../sync/fullDownload';
import { SyncCoordinator } from '../sync/SyncCoordinator';
import { readStoredSyncStatus, type ServerClock } from '../sync/syncStatus';
import { createTimerScheduler } from './createTimerScheduler';
import type { MemberService } from './memberLifecycle';
import { getDatabaseFileName, getDownloadDirectory } from './memberPaths';
import type { PermissionMonitor } from './permissions/PermissionMonitor';
import type { PreferenceService } from './preferences/PreferenceService';

/** Shared by every member of the device. */
export interface DeviceServices {
  permissionMonitor: PermissionMonitor;
  preferences: PreferenceService;
}

export interface MemberAccount {
  memberId: string;
  operationId: string;
  email: string;
}

/** Storage, network and sync for one member: what every feature service is built on. */
export interface MemberCore extends MemberAccount, DeviceServices {
  adapters: CoreDeviceAdapters;
  database: LocalDatabase;
  api: HttpClient;
  commitMutation: CommitMutation;
  syncCoordinator: SyncCoordinator;
  serverClock: ServerClock;
  pushMessages: PushMessageSource;
  /** `token` is null while the member has no valid session. Only the session manager sets it. */
  tokenStore: StoreApi<{ token: string | null }>;
  /** Runs the overdue timers of `adapters.clock`: request deadlines, retries and polls. Call it for each location fix. */
  runDueTimers(): void;
}

export interface MemberOptions {
  adapters: CoreDeviceAdapters;
  deviceServices: DeviceServices;
  account: MemberAccount;
  onSessionRefused(code: SessionRefusalCode, token: string): void;
}

export async function createMemberCore({
  account,
  onSessionRefused,
  ...options
}: MemberOptions): Promise<{ core: MemberCore; coreService: MemberService }> {
  const { memberId } = account;
  const clock = createTimerScheduler(options.adapters.clock);
  const adapters = { ...options.adapters, clock };
  const { errorLog, fileStorage } = adapters;
  const tokenStore = createStore<{ token: string | null }>(() => ({
    token: null,
  }));
  const api = createHttpClient(adapters, {
    getToken: () => tokenStore.getState().token,
    onRefused: onSessionRefused,
  });
  const database = await openLocalDatabase(
    options.adapters,
    getDatabaseFileName(memberId),
  );
  const syncCoordinator = new SyncCoordinator(
    { adapters, api, database, memberId },
    await readStoredSyncStatus(database),
  );
  const { serverClock } = syncCoordinator;
  const pushService = adapters.createPushService(
    syncCoordinator.socketMessages,
  );

  tokenStore.subscribe(({ token }) => {
    if (token === null) {
      void syncCoordinator.disconnect();
    } else {
      syncCoordinator.connect(token);
      pushService
        .register(token)
        .catch(error => errorLog.logError('push registration failed', error));
    }
  });

  return {
    core: {
      ...account,
      ...options.deviceServices,
      adapters,
      database,
      api,
      commitMutation: createCommitMutation({
        database,
        fileStorage,
        memberId,
        serverClock,
      }),
      syncCoordinator,
      serverClock,
      pushMessages: pushService,
      tokenStore,
      runDueTimers: clock.runDueTimers,
    },
    coreService: {
      start: () => syncCoordinator.start(),
      async stop(reason) {
        try {
          await syncCoordinator.stop();
          if (reason === 'memberRemoved') {
            await fileStorage.removePath(getDownloadDirectory(memberId));
            await database.runTransaction(transaction =>
              deleteDownloadedRows(transaction, memberId),
            );
          }
        } finally {
          await database.close();
        }
      },
    },
  };
}
