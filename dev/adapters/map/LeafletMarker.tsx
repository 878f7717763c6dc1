import { divIcon, Marker, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { createPortal } from 'react-dom';
import type { MapMarker, MapRendererProps } from '../../../src/device';
import { toLatLng, toLonLat } from './coordinates';

// Leaflet adds a marker's y in pixels to its z-index; this step makes list order outweigh it.
const Z_INDEX_STEP = 1000;

interface LeafletMarkerProps extends Pick<
  MapRendererProps<unknown>,
  'onMarkerPress' | 'onMarkerDragEnd'
> {
  map: LeafletMap;
  marker: MapMarker<unknown>;
  index: number;
  children: ReactNode;
}

export function LeafletMarker({
  map,
  marker,
  index,
  children,
  onMarkerPress,
  onMarkerDragEnd,
}: LeafletMarkerProps) {
  const {
    id,
    point: [lon, lat],
    widthPx,
    heightPx,
    accessibilityLabel,
    isDraggable,
  } = marker;
  const { x: anchorX, y: anchorY } = marker.anchor ?? { x: 0.5, y: 0.5 };
  const [layer] = useState(
    () => new Marker(toLatLng(marker.point), { autoPanOnFocus: false }),
  );
  const [content] = useState(() =>
    Object.assign(document.createElement('div'), {
      className: 'marker-content',
    }),
  );
  const handlePress = useEffectEvent(() => onMarkerPress?.(id));
  const handleDragEnd = useEffectEvent(() =>
    onMarkerDragEnd?.(id, toLonLat(layer.getLatLng())),
  );

  useEffect(() => {
    const handlers = {
      click: () => handlePress(),
      dragend: () => handleDragEnd(),
    };
    layer.on(handlers);
    return () => void layer.off(handlers).remove();
  }, [layer]);

  useEffect(() => {
    const icon = divIcon({
      html: content,
      className: '',
      iconSize: [widthPx, heightPx],
      iconAnchor: [anchorX * widthPx, anchorY * heightPx],
    });
    layer.setIcon(icon).addTo(map);
    // A marker has no element and no drag handler until the map has its first view.
    map.whenReady(() => layer.dragging?.[isDraggable ? 'enable' : 'disable']());
  }, [map, layer, content, widthPx, heightPx, anchorX, anchorY, isDraggable]);

  useEffect(() => {
    layer.setLatLng([lat, lon]);
  }, [layer, lat, lon]);

  useEffect(() => {
    layer.setZIndexOffset(index * Z_INDEX_STEP);
    map.whenReady(() =>
      layer.getElement()?.setAttribute('aria-label', accessibilityLabel),
    );
  }, [map, layer, index, accessibilityLabel]);

  return createPortal(children, content);
}
