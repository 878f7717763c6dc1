import { PARTIAL_DOWNLOAD_DIRECTORY } from '../api/downloadVerifiedFile';
import { createHttpClient } from '../api/httpClient';
import type { HttpClient } from '../api/types';
import type { CoreDeviceAdapters } from '../device';
import { PermissionMonitor } from './permissions/PermissionMonitor';
import { PreferenceService } from './preferences/PreferenceService';
import { SessionManager } from './session/SessionManager';

export interface AppServices {
  adapters: CoreDeviceAdapters;
  /** Sends no session token. */
  publicApi: HttpClient;
  sessionManager: SessionManager;
  permissionMonitor: PermissionMonitor;
  preferences: PreferenceService;
}

/** The app without its screens. Call it once per process; it begins restoring the stored session at once. */
export function createAppServices(adapters: CoreDeviceAdapters): AppServices {
  const permissionMonitor = new PermissionMonitor(adapters);
  const preferences = new PreferenceService(adapters);
  const sessionManager = new SessionManager(adapters, {
    permissionMonitor,
    preferences,
  });

  async function prepareStorage() {
    await preferences.loadPreferences();
    await adapters.fileStorage
      .removePath(PARTIAL_DOWNLOAD_DIRECTORY)
      .catch(error =>
        adapters.errorLog.logError('removing partial downloads failed', error),
      );
  }

  void sessionManager.start(prepareStorage());
  return {
    adapters,
    publicApi: createHttpClient(adapters),
    sessionManager,
    permissionMonitor,
    preferences,
  };
}
