import type { HttpClient } from '../api/types';
import type { LocalDatabase } from '../database/types';
import type { CoreDeviceAdapters } from '../device';

export interface SyncDependencies {
  adapters: Pick<
    CoreDeviceAdapters,
    | 'appLifecycle'
    | 'clock'
    | 'connectivityMonitor'
    | 'errorLog'
    | 'fileStorage'
    | 'networkTransport'
  >;
  api: HttpClient;
  database: LocalDatabase;
  memberId: string;
}

export interface SyncContext extends SyncDependencies {
  /** Aborted when the session ends. */
  signal: AbortSignal;
}
