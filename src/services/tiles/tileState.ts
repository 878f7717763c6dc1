import type {
  TileCatalog,
  TileLayerInfo,
  TileLayerName,
} from '@swathline/domain';
import type { StoreApi } from 'zustand/vanilla';
import type { TileIndexDatabase } from '../../database/createTileIndexDatabase';
import type { OfflineArea } from '../../repositories/offlineAreaRepository';
import type { TileProgress } from '../../repositories/tilePinRepository';
import type { MemberCore } from '../createMemberCore';
import type { TileStorage } from './TileStorage';

/** Why pinned tiles are not downloading. */
export type DownloadBlocker =
  'offline' | 'uploading' | 'storageFull' | 'requestFailed';

export interface JobLayerProgress extends TileProgress {
  layerName: TileLayerName;
  /** Fields that lie outside the layer's bounds. */
  uncoveredFieldCount: number;
}

export type AreaProgress = OfflineArea & TileProgress;

export interface TileState {
  /** null until this device has reached the server once. */
  serverCatalog: TileCatalog | null;
  bundledCatalog: TileCatalog | null;
  /** One item per layer that the server has; null when the member has no open job. */
  jobLayers: JobLayerProgress[] | null;
  /** null until they are read. */
  areas: AreaProgress[] | null;
  blocker: DownloadBlocker | null;
}

export const INITIAL_TILE_STATE: TileState = {
  serverCatalog: null,
  bundledCatalog: null,
  jobLayers: null,
  areas: null,
  blocker: null,
};

export function getLayerInfo(
  { serverCatalog, bundledCatalog }: TileState,
  layerName: TileLayerName,
): TileLayerInfo | null {
  return serverCatalog?.[layerName] ?? bundledCatalog?.[layerName] ?? null;
}

/** What the parts of MapTiles share. */
export interface TileContext {
  core: MemberCore;
  index: TileIndexDatabase;
  storage: TileStorage;
  store: StoreApi<TileState>;
  /** The device reports a network and the member has a session. */
  canReachServer(): boolean;
  onCatalogOutdated(): void;
}
