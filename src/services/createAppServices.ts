import { PARTIAL_DOWNLOAD_DIRECTORY } from '../api/downloadVerifiedFile';
import { createHttpClient } from '../api/httpClient';
import type { HttpClient } from '../api/types';
import type { CoreDeviceAdapters } from '../device';
import { SessionManager } from './session/SessionManager';

export interface AppServices {
  adapters: CoreDeviceAdapters;
  /** Sends no session token. */
  publicApi: HttpClient;
  sessionManager: SessionManager;
}

/** The app without its screens. Call it once per process; it begins restoring the stored session at once. */
export function createAppServices(adapters: CoreDeviceAdapters): AppServices {
  const sessionManager = new SessionManager(adapters);
  void sessionManager.start(
    adapters.fileStorage
      .removePath(PARTIAL_DOWNLOAD_DIRECTORY)
      .catch(error =>
        adapters.errorLog.logError('removing partial downloads failed', error),
      ),
  );
  return { adapters, publicApi: createHttpClient(adapters), sessionManager };
}
