import { isEqual } from 'es-toolkit';
import type { BackgroundNotice } from '../../device';
import type { LocationDependencies } from './LocationWatcher';

function mergeNotices(
  notices: readonly BackgroundNotice[],
): BackgroundNotice | null {
  return notices.length === 0
    ? null
    : {
        title: notices.map(notice => notice.title).join(' · '),
        body: notices.map(notice => notice.body).join(' · '),
      };
}

/** Runs the platform's single background task for as long as there is a notice. Calls to the runner never overlap. */
export class SharedBackgroundTask {
  private requestedNotice: BackgroundNotice | null = null;
  private activeNotice: BackgroundNotice | null = null;
  private lastUpdate = Promise.resolve();

  constructor(
    private readonly dependencies: LocationDependencies,
    private readonly onRunningChange: (isRunning: boolean) => void,
  ) {}

  /** A start that is not allowed yet, or that failed, is tried again by the next call. */
  setNotices(notices: readonly BackgroundNotice[]): Promise<void> {
    this.requestedNotice = mergeNotices(notices);
    this.lastUpdate = this.lastUpdate
      .then(() => this.applyRequestedNotice())
      .catch(error =>
        this.dependencies.errorLog.logError(
          'background task update failed',
          error,
        ),
      );
    return this.lastUpdate;
  }

  private async applyRequestedNotice(): Promise<void> {
    const { backgroundRunner } = this.dependencies;
    const notice = this.requestedNotice;
    if (isEqual(notice, this.activeNotice)) {
      return;
    }
    if (!notice) {
      await backgroundRunner.stop();
    } else if (this.activeNotice) {
      await backgroundRunner.updateNotice(notice);
    } else if (await this.canStart()) {
      await backgroundRunner.start(notice);
    } else {
      return;
    }
    this.activeNotice = notice;
    this.onRunningChange(notice !== null);
  }

  // A start without permission crashes Android outside JavaScript, so a cached status is not enough.
  private async canStart(): Promise<boolean> {
    const { appLifecycle, permissionMonitor } = this.dependencies;
    const permission = await permissionMonitor.checkPermission('location');
    return permission === 'granted' && appLifecycle.isForeground();
  }
}
