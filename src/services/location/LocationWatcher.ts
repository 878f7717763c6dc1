import { compact } from 'es-toolkit';
import { createStore } from 'zustand/vanilla';
import type {
  BackgroundNotice,
  CoreDeviceAdapters,
  LocationErrorCode,
  LocationFix,
  Unsubscribe,
} from '../../device';
import type { PermissionMonitor } from '../permissions/PermissionMonitor';
import { INITIAL_LOCATION_STATE, type LocationState } from './locationState';
import { SharedBackgroundTask } from './SharedBackgroundTask';

const FIX_TIMEOUT_MS = 10_000;

export interface LocationDependencies extends Pick<
  CoreDeviceAdapters,
  'appLifecycle' | 'backgroundRunner' | 'clock' | 'errorLog' | 'locationSource'
> {
  permissionMonitor: PermissionMonitor;
  /** Runs for every fix, because timers can stop in the background and fixes do not. */
  onTick(): void;
}

export interface LocationSubscriber {
  onFix?(fix: LocationFix): void;
  /** When set, fixes continue in the background under this notice. Otherwise they arrive only in the foreground. */
  backgroundNotice?: BackgroundNotice;
}

/** Owns the app's only position watcher and its background task; both run only while a subscriber needs them. */
export class LocationWatcher {
  readonly store = createStore<LocationState>(() => INITIAL_LOCATION_STATE);
  private readonly subscribers = new Set<LocationSubscriber>();
  private readonly backgroundTask: SharedBackgroundTask;
  private subscriptions: Unsubscribe[] | null = null;
  private clearWatch: Unsubscribe | null = null;
  private cancelFixTimeout: Unsubscribe | null = null;

  constructor(private readonly dependencies: LocationDependencies) {
    this.backgroundTask = new SharedBackgroundTask(dependencies, isRunning =>
      this.store.setState({ isBackgroundTaskRunning: isRunning }),
    );
  }

  async start(): Promise<void> {
    const { appLifecycle, permissionMonitor } = this.dependencies;
    this.subscriptions ??= [
      appLifecycle.subscribe(
        isForeground => void this.handleLifecycleChange(isForeground),
      ),
      permissionMonitor.store.subscribe(() => void this.applyPermission()),
    ];
    await this.refreshPermission();
  }

  /** Turns location off whatever subscribers remain. */
  async stop(): Promise<void> {
    this.subscriptions?.forEach(unsubscribe => unsubscribe());
    this.subscriptions = null;
    await this.reconcile();
  }

  /** Never prompts. To change a `backgroundNotice` without a gap, subscribe with the new one before unsubscribing. */
  subscribe(subscriber: LocationSubscriber = {}): Unsubscribe {
    const entry = { ...subscriber };
    this.subscribers.add(entry);
    void this.reconcile();
    return () => {
      this.subscribers.delete(entry);
      void this.reconcile();
    };
  }

  /** Reads the permission, and resolves once the watcher and the background task reflect it. */
  async refreshPermission(): Promise<void> {
    const { errorLog, permissionMonitor } = this.dependencies;
    await permissionMonitor
      .checkPermission('location')
      .catch(error =>
        errorLog.logError('location permission check failed', error),
      );
    await this.applyPermission();
  }

  private applyPermission(): Promise<void> {
    const permission =
      this.dependencies.permissionMonitor.store.getState().location;
    if (permission !== this.store.getState().permission) {
      this.stopWatcher();
      this.store.setState({ permission, errorCode: null, latestFix: null });
    }
    return this.reconcile();
  }

  private async handleLifecycleChange(isForeground: boolean): Promise<void> {
    if (!isForeground) {
      return this.reconcile();
    }
    // A watcher keeps the provider that it started with, which the user may have changed in the settings app.
    if (!this.store.getState().isFixCurrent) {
      this.stopWatcher();
    }
    await this.refreshPermission();
  }

  private listActiveSubscribers(): LocationSubscriber[] {
    const isStarted = this.subscriptions !== null;
    if (!isStarted || this.store.getState().permission !== 'granted') {
      return [];
    }
    const isForeground = this.dependencies.appLifecycle.isForeground();
    return [...this.subscribers].filter(
      subscriber => isForeground || subscriber.backgroundNotice,
    );
  }

  private reconcile(): Promise<void> {
    const subscribers = this.listActiveSubscribers();
    if (subscribers.length === 0) {
      this.stopWatcher();
    } else if (!this.clearWatch) {
      this.restartFixTimeout();
      this.clearWatch = this.dependencies.locationSource.watchPosition(
        fix => this.handleFix(fix),
        errorCode => this.handleError(errorCode),
      );
    }
    return this.backgroundTask.setNotices(
      compact(subscribers.map(subscriber => subscriber.backgroundNotice)),
    );
  }

  private stopWatcher(): void {
    if (this.clearWatch) {
      this.clearWatch();
      this.clearWatch = null;
      this.cancelFixTimeout?.();
      this.store.setState({ isFixCurrent: false });
    }
  }

  private restartFixTimeout(): void {
    this.cancelFixTimeout?.();
    this.cancelFixTimeout = this.dependencies.clock.startTimer(
      () => this.handleFixTimeout(),
      FIX_TIMEOUT_MS,
    );
  }

  // No event reports that location services are on again, so a failed watcher is restarted.
  // Never in the background: iOS suspends the app as soon as its watcher stops.
  private handleFixTimeout(): void {
    this.store.setState({ isFixCurrent: false });
    const hasFailed = this.store.getState().errorCode !== null;
    if (hasFailed && this.dependencies.appLifecycle.isForeground()) {
      this.stopWatcher();
      void this.reconcile();
    } else {
      this.restartFixTimeout();
    }
  }

  private handleFix(fix: LocationFix): void {
    this.restartFixTimeout();
    this.store.setState({
      latestFix: fix,
      isFixCurrent: true,
      errorCode: null,
    });
    for (const subscriber of this.listActiveSubscribers()) {
      try {
        subscriber.onFix?.(fix);
      } catch (error) {
        this.dependencies.errorLog.logError(
          'location subscriber failed',
          error,
        );
      }
    }
    this.dependencies.onTick();
  }

  private handleError(errorCode: LocationErrorCode): void {
    this.store.setState({ errorCode, isFixCurrent: false });
    if (errorCode !== 'unavailable') {
      this.store.setState({ latestFix: null });
      void this.refreshPermission();
    }
  }
}
