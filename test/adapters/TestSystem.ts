import { noop } from 'es-toolkit';
import type {
  Clock,
  CoreDeviceAdapters,
  DeviceInfo,
  PermissionName,
  PermissionStatus,
} from '../../src/device';
import { createEmitter } from '../../src/device/createEmitter';
import type { AppProcess } from './AppProcess';

/** The operating system's state: foreground, clock and permissions. */
export class TestSystem {
  isForeground = true;
  /** How wrong the device's clock is. Timers are not affected. */
  clockErrorMs = 0;
  readonly deviceInfo: DeviceInfo = {
    platform: 'ios',
    osVersion: '18.0',
    appVersion: '1.0.0',
    locale: 'en-US',
  };
  readonly permissions: Record<PermissionName, PermissionStatus> = {
    location: 'granted',
    camera: 'granted',
    notifications: 'granted',
  };
  /** The user's answers to the prompt for a denied permission. Without one, it stays denied. */
  readonly promptAnswers: Partial<Record<PermissionName, PermissionStatus>> =
    {};
  settingsOpenCount = 0;
  readonly loggedErrors: { message: string; cause: unknown }[] = [];
  private readonly foregroundChanges = createEmitter<boolean>();

  constructor(private readonly clock: Clock) {}

  getDeviceTimeMs(): number {
    return this.clock.getTimeMs() + this.clockErrorMs;
  }

  /** In the background, timers that come due wait for the foreground. */
  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.foregroundChanges.emit(isForeground);
    }
  }

  createAdapters(
    appProcess: AppProcess,
  ): Pick<
    CoreDeviceAdapters,
    'appLifecycle' | 'clock' | 'deviceInfo' | 'errorLog' | 'permissionManager'
  > {
    return {
      deviceInfo: this.deviceInfo,
      appLifecycle: {
        isForeground: () => this.isForeground,
        subscribe: listener =>
          appProcess.addCleanup(this.foregroundChanges.subscribe(listener)),
      },
      clock: {
        getTimeMs: () => this.getDeviceTimeMs(),
        startTimer: (callback, delayMs) =>
          this.startTimer(appProcess, callback, delayMs),
      },
      errorLog: {
        logError: (message, cause) => {
          if (appProcess.isAlive) {
            this.loggedErrors.push({ message, cause });
          }
        },
      },
      permissionManager: {
        checkPermission: async name =>
          this.permissions[name] === 'blocked' &&
          this.deviceInfo.platform === 'android'
            ? 'denied'
            : this.permissions[name],
        requestPermission: async name => {
          if (this.permissions[name] === 'denied') {
            this.permissions[name] = this.promptAnswers[name] ?? 'denied';
          }
          return this.permissions[name];
        },
        openSettings: async () => {
          this.settingsOpenCount += 1;
        },
      },
    };
  }

  private startTimer(
    appProcess: AppProcess,
    callback: () => void,
    delayMs: number,
  ) {
    let isActive = true;
    let cancelWait = noop;
    const fire = () => {
      cancelWait();
      if (isActive && this.isForeground) {
        cancelTimer();
        callback();
      } else if (isActive) {
        cancelWait = this.foregroundChanges.subscribe(fire);
      }
    };
    cancelWait = this.clock.startTimer(fire, delayMs);
    const cancelTimer = appProcess.addCleanup(() => {
      isActive = false;
      cancelWait();
    });
    return cancelTimer;
  }
}
