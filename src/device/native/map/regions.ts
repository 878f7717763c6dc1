import {
  projectToMercator,
  TILE_SIZE_PX,
  unprojectFromMercator,
  type LonLat,
} from '@swathline/domain';
import type { LatLng, Region } from 'react-native-maps';
import type { MapCamera, MapViewport } from '../../map';
import type { PlatformName } from '../types';
import type { ViewSize } from './types';

export function convertToLatLng([longitude, latitude]: LonLat): LatLng {
  return { latitude, longitude };
}

export function convertToLonLat({ longitude, latitude }: LatLng): LonLat {
  return [longitude, latitude];
}

export function computeViewport(
  { center, zoom }: MapCamera,
  { width, height }: ViewSize,
): MapViewport {
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  const [x, y] = projectToMercator(center);
  const halfWidth = width / 2 / worldSizePx;
  const halfHeight = height / 2 / worldSizePx;
  const southwest = unprojectFromMercator([x - halfWidth, y + halfHeight]);
  const northeast = unprojectFromMercator([x + halfWidth, y - halfHeight]);
  return { center, zoom, bounds: [...southwest, ...northeast] };
}

/** MapKit has no zoom level, and fits a region into the view instead. */
export function convertCameraToRegion(
  camera: MapCamera,
  size: ViewSize,
): Region {
  const [, south, , north] = computeViewport(camera, size).bounds;
  return {
    ...convertToLatLng(camera.center),
    longitudeDelta: (360 * size.width) / (TILE_SIZE_PX * 2 ** camera.zoom),
    // Half of the visible span, so that longitudeDelta alone decides the scale.
    latitudeDelta: (north - south) / 2,
  };
}

/** Android's region.latitude is the mean of the edge latitudes, which is not the center of the view. */
function computeCenterLatitude({ latitude, latitudeDelta }: Region): number {
  const [, top] = projectToMercator([0, latitude + latitudeDelta / 2]);
  const [, bottom] = projectToMercator([0, latitude - latitudeDelta / 2]);
  return unprojectFromMercator([0, (top + bottom) / 2])[1];
}

export function convertRegionToCamera(
  region: Region,
  size: ViewSize,
  platform: PlatformName,
): MapCamera {
  // Android's longitudeDelta is negative across the antimeridian.
  const spanDeg = region.longitudeDelta + (region.longitudeDelta < 0 ? 360 : 0);
  return {
    center: [
      region.longitude,
      platform === 'android' ? computeCenterLatitude(region) : region.latitude,
    ],
    zoom: Math.log2((360 * size.width) / (TILE_SIZE_PX * spanDeg)),
  };
}
