import { createStore } from 'zustand/vanilla';
import type {
  CoreDeviceAdapters,
  PermissionName,
  PermissionStatus,
  Unsubscribe,
} from '../../device';

export const PERMISSION_NAMES: readonly PermissionName[] = [
  'location',
  'camera',
  'notifications',
];

/** A status is null until its first check. */
export type PermissionStatuses = Record<
  PermissionName,
  PermissionStatus | null
>;

type Dependencies = Pick<
  CoreDeviceAdapters,
  'permissionManager' | 'appLifecycle' | 'errorLog'
>;

/** Publishes the latest known status of each permission. */
export class PermissionMonitor {
  readonly store = createStore<PermissionStatuses>(() => ({
    location: null,
    camera: null,
    notifications: null,
  }));

  constructor(private readonly dependencies: Dependencies) {}

  /** Checks every permission now and on each return to the foreground, since the settings app can change them. */
  start(): Unsubscribe {
    this.checkAllPermissions();
    return this.dependencies.appLifecycle.subscribe(isForeground => {
      if (isForeground) {
        this.checkAllPermissions();
      }
    });
  }

  async checkPermission(name: PermissionName): Promise<PermissionStatus> {
    const { permissionManager } = this.dependencies;
    return this.setStatus(name, await permissionManager.checkPermission(name));
  }

  async requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const { permissionManager } = this.dependencies;
    return this.setStatus(
      name,
      await permissionManager.requestPermission(name),
    );
  }

  private checkAllPermissions(): void {
    for (const name of PERMISSION_NAMES) {
      this.checkPermission(name).catch(error =>
        this.dependencies.errorLog.logError(
          `permission check failed: name=${name}`,
          error,
        ),
      );
    }
  }

  private setStatus(
    name: PermissionName,
    status: PermissionStatus,
  ): PermissionStatus {
    if (this.store.getState()[name] !== status) {
      this.store.setState({ [name]: status });
    }
    return status;
  }
}
