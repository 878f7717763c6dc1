import type { LonLat } from '@swathline/domain';
import type { LatLng, LatLngTuple, Map as LeafletMap } from 'leaflet';
import type { MapViewport } from '../../../src/device';

export const toLatLng = ([lon, lat]: LonLat): LatLngTuple => [lat, lon];

export function toLonLat(latLng: LatLng): LonLat {
  const { lng, lat } = latLng.wrap();
  return [lng, lat];
}

export function getViewport(map: LeafletMap): MapViewport {
  const bounds = map.getBounds();
  return {
    center: toLonLat(map.getCenter()),
    zoom: map.getZoom(),
    bounds: [
      bounds.getWest(),
      bounds.getSouth(),
      bounds.getEast(),
      bounds.getNorth(),
    ],
  };
}
