import type { LonLat } from '@swathline/domain';
import type { Map as LeafletMap } from 'leaflet';
import type { MapScene, MapViewport, Unsubscribe } from '../../../src/device';
import { getViewport, toLatLng } from './coordinates';

export interface MapSnapshot {
  scene: MapScene<unknown>;
  viewport: MapViewport;
}

/** The mounted maps. Shapes are drawn on a canvas, so the harness and the tests read them here. */
export class MapRegistry {
  private readonly scenes = new Map<LeafletMap, MapScene<unknown>>();

  registerScene(map: LeafletMap, scene: MapScene<unknown>): Unsubscribe {
    this.scenes.set(map, scene);
    return () => void this.scenes.delete(map);
  }

  /** null when no map is on screen. */
  getSnapshot(): MapSnapshot | null {
    const entry = this.findVisibleEntry();
    return entry ? { scene: entry[1], viewport: getViewport(entry[0]) } : null;
  }

  /** The page coordinates of `point` on the map on screen. */
  projectPoint(point: LonLat): { x: number; y: number } {
    const [map] = this.findVisibleEntry() ?? [];
    if (!map) {
      throw new Error('projectPoint called with no map on screen');
    }
    const { left, top } = map.getContainer().getBoundingClientRect();
    const { x, y } = map.latLngToContainerPoint(toLatLng(point));
    return { x: left + x, y: top + y };
  }

  private findVisibleEntry() {
    return [...this.scenes].find(([map]) => {
      const container = map.getContainer();
      return (
        container.checkVisibility() &&
        !container.closest('[aria-hidden="true"]')
      );
    });
  }
}
