import { useIsFocused } from '@react-navigation/native';
import { getTileRange, type TileLayerName } from '@swathline/domain';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';
import { useMemberServices } from '../../context/SessionContext';
import type { MapTileLayer, MapViewport } from '../../device';
import type { ViewportProblem } from '../../services/tiles/loadViewportTiles';
import { getLayerInfo } from '../../services/tiles/tileState';
import { getTilePath } from '../../services/tiles/TileStorage';

const RETRY_DELAY_MS = 10_000;
const RETRYABLE_PROBLEMS: readonly (ViewportProblem | null)[] = [
  'notDownloaded',
  'storageFull',
  'outdated',
];

/** Keeps the tiles in `viewport` on the device, and reports what the view lacks. */
export function useTileLayer(
  layerName: TileLayerName,
  viewport: MapViewport | null,
) {
  const { mapTiles, syncCoordinator, adapters } = useMemberServices();
  const info = useStore(mapTiles.store, state =>
    getLayerInfo(state, layerName),
  );
  const bundledCatalog = useStore(
    mapTiles.store,
    state => state.bundledCatalog,
  );
  const serverCatalog = useStore(mapTiles.store, state => state.serverCatalog);
  const isOnline = useStore(
    syncCoordinator.statusStore,
    status => status.isOnline,
  );
  const isFocused = useIsFocused();
  const [revision, setRevision] = useState(0);
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{
    loadKey: string;
    problem: ViewportProblem | null;
  }>();

  // An outcome from before the catalog arrived says nothing about the load that follows it.
  const loadKey = `${layerName} ${info?.edition}`;

  const startLoad = useEffectEvent(() => {
    if (!viewport || !isFocused) {
      return;
    }
    let isCancelled = false;
    let cancelRetry = noop;
    const load = mapTiles.loadViewport({
      layerName,
      viewport,
      onRevision: setRevision,
    });
    void load.result.then(problem => {
      if (isCancelled) {
        return;
      }
      setOutcome({ loadKey, problem });
      if (isOnline && RETRYABLE_PROBLEMS.includes(problem)) {
        cancelRetry = adapters.clock.startTimer(
          () => setRetryCount(count => count + 1),
          RETRY_DELAY_MS,
        );
      }
    });
    return () => {
      isCancelled = true;
      cancelRetry();
      load.cancel();
    };
  });

  // A followed position moves the viewport every second, but rarely changes its tiles.
  const tileRangeKey = JSON.stringify(
    viewport && getTileRange(viewport.bounds, Math.round(viewport.zoom)),
  );
  useEffect(
    () => startLoad(),
    [
      tileRangeKey,
      layerName,
      serverCatalog,
      bundledCatalog,
      isOnline,
      isFocused,
      retryCount,
    ],
  );

  const tileLayer: MapTileLayer | null = info && {
    directoryPath: getTilePath(layerName),
    maxNativeZoom: info.maxZoom,
    revision,
  };
  return {
    tileLayer,
    info,
    problem: outcome?.loadKey === loadKey ? outcome.problem : null,
  };
}
