import type { Map as LeafletMap } from 'leaflet';
import { useEffect, useRef } from 'react';
import type { MapTileLayer } from '../../../src/device';
import type { BrowserFileStorage } from '../createFileStorage';
import { DeviceTileLayer } from './DeviceTileLayer';

export function useTileLayer(
  map: LeafletMap,
  fileStorage: BrowserFileStorage,
  tileLayer: MapTileLayer | null,
): void {
  const { directoryPath, maxNativeZoom, revision } = tileLayer ?? {};
  const layerRef = useRef<DeviceTileLayer>(null);

  useEffect(() => layerRef.current?.repaintTiles(), [revision]);

  useEffect(() => {
    if (directoryPath === undefined || maxNativeZoom === undefined) {
      return;
    }
    const layer = new DeviceTileLayer(fileStorage, {
      directoryPath,
      maxNativeZoom,
    });
    layerRef.current = layer.addTo(map);
    return () => void layer.remove();
  }, [map, fileStorage, directoryPath, maxNativeZoom]);
}
