import { tileCatalogSchema, type OfflineAreaInput } from '@swathline/domain';
import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand/vanilla';
import { createTileIndexDatabase } from '../../database/createTileIndexDatabase';
import {
  deleteOfflineAreaRow,
  insertOfflineArea,
  updateOfflineAreaPause,
} from '../../repositories/offlineAreaRepository';
import {
  findTileStateValue,
  sumUnpinnedTileBytes,
} from '../../repositories/tileRepository';
import type { MemberCore } from '../createMemberCore';
import type { MemberService } from '../memberLifecycle';
import { installTileBundle } from './installTileBundle';
import {
  loadViewportTiles,
  type ViewportProblem,
  type ViewportRequest,
} from './loadViewportTiles';
import { OfflineTileScheduler } from './OfflineTileScheduler';
import { TileCatalogUpdater } from './TileCatalogUpdater';
import { INITIAL_TILE_STATE, type TileContext } from './tileState';
import { TileStorage } from './TileStorage';

/** Puts the tiles that the map needs into device storage, the only place that the map reads. */
export class MapTiles implements MemberService {
  readonly store = createStore(() => INITIAL_TILE_STATE);
  private readonly context: TileContext;
  private readonly catalogUpdater: TileCatalogUpdater;
  private readonly scheduler: OfflineTileScheduler;
  private readonly stopController = new AbortController();
  private readonly viewportLoads = new Map<Promise<unknown>, AbortController>();
  private initialization = Promise.resolve();
  private bundleInstallation = Promise.resolve();

  constructor(core: MemberCore, viewedTileCapBytes?: number) {
    const { adapters, tokenStore } = core;
    const index = createTileIndexDatabase(adapters);
    this.context = {
      core,
      index,
      storage: new TileStorage(adapters, index, viewedTileCapBytes),
      store: this.store,
      canReachServer: () =>
        adapters.connectivityMonitor.isOnline() &&
        tokenStore.getState().token !== null,
      onCatalogOutdated: () => void this.catalogUpdater.task.requestRun(),
    };
    this.catalogUpdater = new TileCatalogUpdater(
      this.context,
      this.stopController.signal,
    );
    this.scheduler = new OfflineTileScheduler(this.context);
  }

  start(): void {
    const { errorLog } = this.context.core.adapters;
    this.initialization = this.restoreState()
      .catch(error => errorLog.logError('opening tile storage failed', error))
      .then(() => {
        this.scheduler.start();
        this.catalogUpdater.start();
      });
    this.bundleInstallation = this.initialization
      .then(() => installTileBundle(this.context, this.stopController.signal))
      .catch(error =>
        errorLog.logError('installing bundled tiles failed', error),
      );
  }

  async stop(): Promise<void> {
    this.stopController.abort();
    this.viewportLoads.forEach(controller => controller.abort());
    await Promise.allSettled([
      this.bundleInstallation,
      ...this.viewportLoads.keys(),
    ]);
    await Promise.all([this.catalogUpdater.stop(), this.scheduler.stop()]);
    await this.context.index.close();
  }

  /** Resolves when no catalog request, bundle installation or offline download is running. */
  async waitUntilIdle(): Promise<void> {
    await this.bundleInstallation;
    do {
      await this.catalogUpdater.task.waitUntilIdle();
      await this.scheduler.waitUntilIdle();
    } while (this.catalogUpdater.task.isRunning);
  }

  /** `result` is meaningless after `cancel`, and never rejects. */
  loadViewport(request: Omit<ViewportRequest, 'signal'>): {
    result: Promise<ViewportProblem | null>;
    cancel(): void;
  } {
    const controller = new AbortController();
    const result = this.initialization
      .then(() =>
        this.stopController.signal.aborted
          ? null
          : loadViewportTiles(this.context, {
              ...request,
              signal: controller.signal,
            }),
      )
      .catch((error): ViewportProblem => {
        this.context.core.adapters.errorLog.logError(
          'loading viewport tiles failed',
          error,
        );
        return 'notDownloaded';
      })
      .finally(() => this.viewportLoads.delete(result));
    this.viewportLoads.set(result, controller);
    return { result, cancel: () => controller.abort() };
  }

  async retryDownloads(): Promise<void> {
    await this.catalogUpdater.task.requestRun();
    this.scheduler.restartDownloads();
  }

  async addArea(input: OfflineAreaInput): Promise<void> {
    await insertOfflineArea(this.context.index, createUuid(), input);
    await this.scheduler.refreshPins();
  }

  async setAreaPaused(areaId: string, isPaused: boolean): Promise<void> {
    await updateOfflineAreaPause(this.context.index, areaId, isPaused);
    await this.scheduler.refreshPins();
  }

  /** Removes the area's tiles, except those that a job, another area or the bundle needs. */
  async deleteArea(areaId: string): Promise<void> {
    const { index, storage } = this.context;
    const tileKeys = await index.runTransaction(transaction =>
      deleteOfflineAreaRow(transaction, areaId),
    );
    await this.scheduler.refreshPins();
    await storage.removeUnpinnedTiles(tileKeys);
    this.scheduler.restartDownloads();
  }

  async clearViewedTiles(): Promise<void> {
    await this.context.storage.evictTiles(0);
    this.scheduler.restartDownloads();
  }

  async getStorageUsage() {
    return {
      viewedByteCount: await sumUnpinnedTileBytes(this.context.index),
      availableByteCount: await this.context.storage.getAvailableByteCount(),
    };
  }

  private async restoreState(): Promise<void> {
    const { index, storage } = this.context;
    const readCatalog = async (name: 'serverCatalog' | 'bundledCatalog') =>
      tileCatalogSchema
        .nullable()
        .parse(JSON.parse((await findTileStateValue(index, name)) ?? 'null'));
    this.store.setState({
      serverCatalog: await readCatalog('serverCatalog'),
      bundledCatalog: await readCatalog('bundledCatalog'),
    });
    await storage.prepareDirectory();
  }
}
