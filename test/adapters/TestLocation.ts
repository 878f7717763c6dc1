import type {
  BackgroundNotice,
  CoreDeviceAdapters,
  LocationErrorCode,
  LocationFix,
} from '../../src/device';
import { TEST_CENTER } from '../builders/defaults';
import type { AppProcess } from './AppProcess';
import type { TestSystem } from './TestSystem';

/** A scripted GPS receiver and background task. A call that would crash a phone throws. */
export class TestLocation {
  /** null while no background task runs. */
  backgroundNotice: BackgroundNotice | null = null;
  private watcher: {
    onFix(fix: LocationFix): void;
    onError(code: LocationErrorCode): void;
  } | null = null;

  constructor(private readonly system: TestSystem) {}

  get isWatching(): boolean {
    return this.watcher !== null;
  }

  /** In the background, a fix arrives only while the background task runs. */
  emitFix(overrides: Partial<LocationFix> = {}): void {
    if (
      this.hasPermission() &&
      (this.system.isForeground || this.backgroundNotice)
    ) {
      this.watcher?.onFix({
        timestampMs: this.system.getDeviceTimeMs(),
        lon: TEST_CENTER[0],
        lat: TEST_CENTER[1],
        accuracyM: 5,
        altitudeM: 600,
        speedMps: 0,
        headingDeg: null,
        ...overrides,
      });
    }
  }

  emitError(code: LocationErrorCode): void {
    this.watcher?.onError(code);
  }

  createAdapters(
    appProcess: AppProcess,
  ): Pick<CoreDeviceAdapters, 'locationSource' | 'backgroundRunner'> {
    appProcess.addCleanup(() => (this.backgroundNotice = null));
    return {
      locationSource: {
        watchPosition: (onFix, onError) => {
          appProcess.assertAlive();
          if (this.watcher || !this.hasPermission()) {
            throw new Error(
              'watchPosition needs location permission and no active watch',
            );
          }
          this.watcher = { onFix, onError };
          return appProcess.addCleanup(() => (this.watcher = null));
        },
      },
      backgroundRunner: {
        start: async notice => {
          appProcess.assertAlive();
          if (
            this.backgroundNotice ||
            !this.system.isForeground ||
            !this.hasPermission()
          ) {
            throw new Error(
              'backgroundRunner.start needs the foreground, location permission and no running task',
            );
          }
          this.backgroundNotice = notice;
        },
        updateNotice: async notice => {
          appProcess.assertAlive();
          if (!this.backgroundNotice) {
            throw new Error(
              'backgroundRunner.updateNotice needs a running task',
            );
          }
          this.backgroundNotice = notice;
        },
        stop: async () => {
          appProcess.assertAlive();
          this.backgroundNotice = null;
        },
      },
    };
  }

  private hasPermission(): boolean {
    return ['granted', 'approximate'].includes(
      this.system.permissions.location,
    );
  }
}
