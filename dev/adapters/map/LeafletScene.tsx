import type { LeafletMouseEvent, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';
import type { MapRendererProps } from '../../../src/device';
import type { BrowserFileStorage } from '../createFileStorage';
import { getViewport, toLatLng, toLonLat } from './coordinates';
import { LeafletMarker } from './LeafletMarker';
import type { MapRegistry } from './MapRegistry';
import { useShapeLayers } from './useShapeLayers';
import { useTileLayer } from './useTileLayer';

interface LeafletSceneProps<Content> extends MapRendererProps<Content> {
  map: LeafletMap;
  fileStorage: BrowserFileStorage;
  mapRegistry: MapRegistry;
}

export function LeafletScene<Content>({
  map,
  fileStorage,
  mapRegistry,
  scene,
  camera,
  ...props
}: LeafletSceneProps<Content>) {
  const reportViewport = useEffectEvent(() =>
    props.onViewportChange(getViewport(map)),
  );
  const reportUserPan = useEffectEvent(() => props.onUserPan?.());
  const reportPress = useEffectEvent((event: LeafletMouseEvent) =>
    props.onPress?.(toLonLat(event.latlng)),
  );

  useEffect(() => {
    const container = map.getContainer();
    // A screen beneath the top of the stack has no size.
    const isLaidOut = () =>
      container.clientWidth > 0 && container.clientHeight > 0;
    const handlers = {
      moveend: () => isLaidOut() && reportViewport(),
      dragstart: () => reportUserPan(),
      click: (event: LeafletMouseEvent) => reportPress(event),
    };
    const resizeObserver = new ResizeObserver(
      () => isLaidOut() && map.invalidateSize(),
    );
    map.on(handlers);
    resizeObserver.observe(container);
    return () => {
      resizeObserver.disconnect();
      map.off(handlers);
    };
  }, [map]);

  useEffect(() => {
    map.setView(toLatLng(camera.center), camera.zoom, { animate: false });
  }, [map, camera]);

  useEffect(
    () => mapRegistry.registerScene(map, scene),
    [mapRegistry, map, scene],
  );
  useTileLayer(map, fileStorage, scene.tileLayer);
  useShapeLayers(map, scene.polygons, scene.polylines);

  return scene.markers.map((marker, index) => (
    <LeafletMarker
      key={marker.id}
      map={map}
      marker={marker}
      index={index}
      onMarkerPress={props.onMarkerPress}
      onMarkerDragEnd={props.onMarkerDragEnd}
    >
      {props.renderMarker(marker.content)}
    </LeafletMarker>
  ));
}
