import { Canvas, Map as LeafletMap } from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useState } from 'react';
import type { MapRenderer, MapRendererProps } from '../../../src/device';
import type { BrowserFileStorage } from '../createFileStorage';
import { LeafletScene } from './LeafletScene';
import type { MapRegistry } from './MapRegistry';

function createMap(parent: HTMLElement): LeafletMap {
  const container = parent.appendChild(document.createElement('div'));
  container.className = 'device-map';
  container.dataset.testid = 'device-map';
  return new LeafletMap(container, {
    renderer: new Canvas({ padding: 0.5 }),
    attributionControl: false,
    zoomControl: false,
    doubleClickZoom: false,
    keyboard: false,
    fadeAnimation: false,
    zoomAnimation: false,
    zoomSnap: 0,
    maxZoom: 20,
  });
}

export function createMapRenderer(
  fileStorage: BrowserFileStorage,
  mapRegistry: MapRegistry,
): MapRenderer {
  return function LeafletMapRenderer<Content>(
    props: MapRendererProps<Content>,
  ) {
    const [instance, setInstance] = useState<{
      key: string;
      map: LeafletMap;
    }>();
    const attachMap = useCallback((parent: HTMLDivElement) => {
      const map = createMap(parent);
      setInstance({ key: crypto.randomUUID(), map });
      // Leaflet's canvas renderer throws if a redraw that it has already scheduled runs after remove().
      return () => void requestAnimationFrame(() => map.remove());
    }, []);
    return (
      <>
        <div ref={attachMap} />
        {instance && (
          <LeafletScene
            key={instance.key}
            {...props}
            map={instance.map}
            fileStorage={fileStorage}
            mapRegistry={mapRegistry}
          />
        )}
      </>
    );
  };
}
