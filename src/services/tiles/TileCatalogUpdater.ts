import { millisecondsInHour } from 'date-fns/constants';
import { isEqual, noop } from 'es-toolkit';
import { isApiError } from '../../api/errors';
import { fetchTileCatalog } from '../../api/tileRoutes';
import type { Unsubscribe } from '../../device';
import { saveTileStateValue } from '../../repositories/tileRepository';
import { CoalescingTask } from '../../sync/CoalescingTask';
import { TILE_RETRY_DELAY_MS } from './OfflineTileScheduler';
import type { TileContext } from './tileState';

const REFRESH_INTERVAL_MS = millisecondsInHour;

/** Fetches the server's layers and editions at sign-in, on reconnecting, on foregrounding and hourly. */
export class TileCatalogUpdater {
  readonly task: CoalescingTask;
  private subscriptions: Unsubscribe[] = [];
  private cancelTimer: Unsubscribe = noop;

  constructor(
    private readonly context: TileContext,
    private readonly stopSignal: AbortSignal,
  ) {
    this.task = new CoalescingTask(() => this.updateCatalog(), {
      onError: error => {
        this.scheduleUpdate(TILE_RETRY_DELAY_MS);
        if (!isApiError(error)) {
          context.core.adapters.errorLog.logError(
            'tile catalog update failed',
            error,
          );
        }
      },
    });
  }

  start(): void {
    const { adapters, tokenStore } = this.context.core;
    const updateIf = (condition: boolean) =>
      condition && void this.task.requestRun();
    this.subscriptions = [
      adapters.connectivityMonitor.subscribe(updateIf),
      adapters.appLifecycle.subscribe(updateIf),
      tokenStore.subscribe(({ token }) => updateIf(token !== null)),
    ];
    void this.task.requestRun();
  }

  /** `stopSignal` must be aborted first. */
  async stop(): Promise<void> {
    this.subscriptions.forEach(unsubscribe => unsubscribe());
    await this.task.waitUntilIdle();
    this.cancelTimer();
  }

  private scheduleUpdate(delayMs: number): void {
    this.cancelTimer();
    this.cancelTimer = this.context.core.adapters.clock.startTimer(
      () => void this.task.requestRun(),
      delayMs,
    );
  }

  private async updateCatalog(): Promise<void> {
    const { core, index, store, canReachServer } = this.context;
    if (!canReachServer()) {
      return;
    }
    const serverCatalog = await fetchTileCatalog(core.api, this.stopSignal);
    if (!isEqual(serverCatalog, store.getState().serverCatalog)) {
      await saveTileStateValue(
        index,
        'serverCatalog',
        JSON.stringify(serverCatalog),
      );
      store.setState({ serverCatalog });
    }
    this.scheduleUpdate(REFRESH_INTERVAL_MS);
  }
}
