import type { RouteBounds } from '@swathline/domain';
import { isEqual, noop } from 'es-toolkit';
import type { Unsubscribe } from '../../device';
import { findOpenRouteBounds } from '../../repositories/mapRepository';
import { CoalescingTask } from '../../sync/CoalescingTask';
import { downloadPinnedTiles } from './downloadPinnedTiles';
import type { DownloadBlocker, TileContext } from './tileState';
import { publishTileProgress, updateTilePins } from './tilePins';

export const TILE_RETRY_DELAY_MS = 30_000;
const ROUTE_TOPICS = ['job', 'field', 'member'];

/** Keeps the tiles of open jobs and of offline areas on the device. Its queue is the tile index, so it resumes after a kill. */
export class OfflineTileScheduler {
  private readonly routeTask: CoalescingTask;
  private readonly pinTask: CoalescingTask;
  private readonly downloadTask: CoalescingTask;
  private routes: RouteBounds[] | null = null;

  private controller = new AbortController();
  private subscriptions: Unsubscribe[] | null = null;
  private cancelRetry: Unsubscribe = noop;

  constructor(private readonly context: TileContext) {
    const onError = (error: unknown) => {
      context.core.adapters.errorLog.logError(
        'offline tile update failed',
        error,
      );
      this.scheduleRetry(async () => {
        await this.routeTask.requestRun();
        await this.refreshPins();
      });
    };
    this.routeTask = new CoalescingTask(() => this.readRoutes(), { onError });
    this.pinTask = new CoalescingTask(() => this.updatePins(), { onError });
    this.downloadTask = new CoalescingTask(() => this.runDownloads(), {
      onError,
    });
  }

  start(): void {
    const { core, store } = this.context;
    let waitReason = this.getWaitReason();
    const restartIfWaitChanged = () => {
      if (waitReason !== this.getWaitReason()) {
        waitReason = this.getWaitReason();
        this.restartDownloads();
      }
    };
    this.subscriptions = [
      core.syncCoordinator.statusStore.subscribe(restartIfWaitChanged),
      core.tokenStore.subscribe(restartIfWaitChanged),
      core.database.subscribe(topics => {
        if (ROUTE_TOPICS.some(topic => topics.has(topic))) {
          void this.routeTask.requestRun();
        }
      }),
      store.subscribe((state, previousState) => {
        if (state.serverCatalog !== previousState.serverCatalog) {
          void this.refreshPins();
        }
      }),
    ];
    void this.routeTask.requestRun();
  }

  async stop(): Promise<void> {
    this.subscriptions?.forEach(unsubscribe => unsubscribe());
    this.subscriptions = null;
    this.controller.abort();
    await this.waitUntilIdle();
    this.cancelRetry();
  }

  /** Call after any change to the routes, the areas or the catalog. Resolves once the store shows it. */
  refreshPins(): Promise<void> {
    this.controller.abort();
    return this.pinTask.requestRun();
  }

  restartDownloads(): void {
    if (this.subscriptions) {
      this.controller.abort();
      void this.downloadTask.requestRun();
    }
  }

  async waitUntilIdle(): Promise<void> {
    await this.routeTask.waitUntilIdle();
    await this.pinTask.waitUntilIdle();
    await this.downloadTask.waitUntilIdle();
  }

  private getWaitReason(): DownloadBlocker | null {
    if (!this.context.canReachServer()) {
      return 'offline';
    }
    const { areUploadsIdle } =
      this.context.core.syncCoordinator.statusStore.getState();
    return areUploadsIdle ? null : 'uploading';
  }

  private async readRoutes(): Promise<void> {
    const { database, memberId } = this.context.core;
    const routes = await findOpenRouteBounds(database, memberId);
    if (!isEqual(routes, this.routes)) {
      this.routes = routes;
      await this.refreshPins();
    }
  }

  private async updatePins(): Promise<void> {
    const { context, routes } = this;
    if (this.subscriptions && routes) {
      await updateTilePins(context, routes);
      await publishTileProgress(context, routes);
      this.restartDownloads();
      await context.storage.evictTiles();
    }
  }

  private async runDownloads(): Promise<void> {
    const { context, routes } = this;
    if (!this.subscriptions || !routes) {
      return;
    }
    this.controller = new AbortController();
    const { signal } = this.controller;
    const waitReason = this.getWaitReason();
    context.store.setState({ blocker: waitReason });
    const failure = waitReason
      ? null
      : await downloadPinnedTiles(context, signal);
    if (signal.aborted) {
      return;
    }
    await publishTileProgress(context, routes);
    if (failure) {
      context.store.setState({ blocker: failure });
      this.scheduleRetry(() => this.restartDownloads());
    }
  }

  private scheduleRetry(retry: () => void): void {
    this.cancelRetry();
    this.cancelRetry = this.context.core.adapters.clock.startTimer(
      retry,
      TILE_RETRY_DELAY_MS,
    );
  }
}
