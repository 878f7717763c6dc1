import { useEffect, useState } from 'react';
import type { MapTileLayer } from '../../map';
import type { MapDependencies } from './types';

const BACK_BUFFER_DELAY_MS = 400;

// A directory that never exists. Without an overlay, iOS shows Apple's base map.
const EMPTY_LAYER: MapTileLayer = {
  directoryPath: 'empty-tile-layer',
  maxNativeZoom: 1,
  revision: 0,
};

interface TileOverlaysProps {
  dependencies: MapDependencies;
  tileLayer: MapTileLayer | null;
}

/**
 * Double-buffered: an overlay is blank while it reloads, so the two reload at different times.
 * Both stay mounted, because iOS draws a newly mounted overlay above the existing shapes.
 */
export function TileOverlays({
  dependencies: { maps, resolvePath },
  tileLayer,
}: TileOverlaysProps) {
  const { directoryPath, maxNativeZoom, revision } = tileLayer ?? EMPTY_LAYER;
  const [delayedRevision, setDelayedRevision] = useState(revision);
  useEffect(() => {
    const timer = setTimeout(
      () => setDelayedRevision(revision),
      BACK_BUFFER_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [revision]);

  return [delayedRevision, revision].map((bufferRevision, bufferIndex) => (
    <maps.UrlTile
      key={bufferIndex}
      offlineMode
      shouldReplaceMapContent
      // offlineMode never requests urlTemplate, but a change of it reloads the tiles.
      urlTemplate={`file:///${bufferRevision}/{z}/{x}/{y}`}
      tileCachePath={resolvePath(directoryPath)}
      maximumNativeZ={maxNativeZoom}
      zIndex={bufferIndex - 2}
    />
  ));
}
