import { isEqual } from 'es-toolkit';
import { polygon, polyline, type Map as LeafletMap, type Path } from 'leaflet';
import { useEffect, useRef } from 'react';
import type { MapPolygon, MapPolyline } from '../../../src/device';
import { toLatLng } from './coordinates';

type Shape = MapPolygon | MapPolyline;
type ShapeLayers = Map<string, { shape: Shape; layer: Path }>;

function createLayer(shape: Shape): Path {
  if ('rings' in shape) {
    return polygon(
      shape.rings.map(ring => ring.map(toLatLng)),
      {
        interactive: false,
        color: shape.strokeColor,
        weight: shape.strokeWidth,
        fillColor: shape.fillColor,
        fillOpacity: 1,
        smoothFactor: 0.25,
      },
    );
  }
  return polyline(shape.points.map(toLatLng), {
    interactive: false,
    color: shape.color,
    weight: shape.width,
    dashArray: shape.isDashed ? '6 8' : undefined,
    smoothFactor: 0.25,
  });
}

/** Keeps the map's vector layers equal to `polygons` and `polylines`, recreating only the changed ones. */
export function useShapeLayers(
  map: LeafletMap,
  polygons: MapPolygon[],
  polylines: MapPolyline[],
): void {
  const layersRef = useRef<ShapeLayers>(new Map());
  useEffect(() => {
    const staleLayers = layersRef.current;
    const shapes = [...polygons, ...polylines];
    // Even reordering a layer redraws the whole canvas.
    if (
      isEqual(
        shapes,
        Array.from(staleLayers.values(), ({ shape }) => shape),
      )
    ) {
      return;
    }
    const layers: ShapeLayers = new Map();
    for (const shape of shapes) {
      const key = `${'rings' in shape ? 'polygon' : 'polyline'} ${shape.id}`;
      if (layers.has(key)) {
        throw new Error(`MapScene has a duplicate id: ${key}`);
      }
      const previous = staleLayers.get(key);
      if (previous && isEqual(previous.shape, shape)) {
        staleLayers.delete(key);
        layers.set(key, { shape, layer: previous.layer.bringToFront() });
      } else {
        layers.set(key, { shape, layer: createLayer(shape).addTo(map) });
      }
    }
    staleLayers.forEach(({ layer }) => layer.remove());
    layersRef.current = layers;
  }, [map, polygons, polylines]);
}
