import {
  projectToMercator,
  TILE_SIZE_PX,
  unprojectFromMercator,
  type Bounds,
  type LonLat,
} from '@swathline/domain';
import { clamp } from 'es-toolkit';
import type { MapCamera } from '../../device';

const MIN_ZOOM = 2;
const MAX_ZOOM = 19;
const MAX_FIT_ZOOM = 17;
const POINT_FIT_ZOOM = 14;
const MIN_FIT_SIZE_PX = 64;
const EQUATOR_LENGTH_M = 40_075_017;

export interface MapSize {
  width: number;
  height: number;
}

/** Pixels along each edge of the map that something else covers. */
export interface MapInsets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

export interface MapFrame {
  camera: MapCamera;
  size: MapSize;
  insets: MapInsets;
}

const getWorldSizePx = (zoom: number) => TILE_SIZE_PX * 2 ** zoom;

function offsetCenter(
  camera: MapCamera,
  rightPx: number,
  downPx: number,
): LonLat {
  const [x, y] = projectToMercator(camera.center);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return unprojectFromMercator([
    x + rightPx / worldSizePx,
    y + downPx / worldSizePx,
  ]);
}

/** The camera that shows `point` in the middle of the area inside `insets`. */
export function centerCamera(
  point: LonLat,
  requestedZoom: number,
  { top, right, bottom, left }: MapInsets,
): MapCamera {
  const zoom = clamp(requestedZoom, MIN_ZOOM, MAX_ZOOM);
  return {
    center: offsetCenter(
      { center: point, zoom },
      (right - left) / 2,
      (bottom - top) / 2,
    ),
    zoom,
  };
}

/** The inverse of `centerCamera`. */
export function getFocusPoint(
  camera: MapCamera,
  { top, right, bottom, left }: MapInsets,
): LonLat {
  return offsetCenter(camera, (left - right) / 2, (top - bottom) / 2);
}

/** The closest camera that shows all of `bounds` inside `insets`. */
export function fitCamera(
  [west, south, east, north]: Bounds,
  size: MapSize,
  insets: MapInsets,
): MapCamera {
  const [minX, minY] = projectToMercator([west, north]);
  const [maxX, maxY] = projectToMercator([east, south]);
  const worldSizePx = Math.min(
    Math.max(MIN_FIT_SIZE_PX, size.width - insets.left - insets.right) /
      (maxX - minX),
    Math.max(MIN_FIT_SIZE_PX, size.height - insets.top - insets.bottom) /
      (maxY - minY),
  );
  return centerCamera(
    unprojectFromMercator([(minX + maxX) / 2, (minY + maxY) / 2]),
    Number.isFinite(worldSizePx)
      ? Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePx / TILE_SIZE_PX))
      : POINT_FIT_ZOOM,
    insets,
  );
}

/** What `camera` shows inside `insets`. */
export function getVisibleBounds(
  camera: MapCamera,
  { width, height }: MapSize,
  { top, right, bottom, left }: MapInsets,
): Bounds {
  return [
    ...offsetCenter(camera, left - width / 2, height / 2 - bottom),
    ...offsetCenter(camera, width / 2 - right, top - height / 2),
  ];
}

/** Pixels from the map's top left corner. */
export function projectToScreen(
  point: LonLat,
  { camera, size }: MapFrame,
): [x: number, y: number] {
  const [x, y] = projectToMercator(point);
  const [centerX, centerY] = projectToMercator(camera.center);
  const worldSizePx = getWorldSizePx(camera.zoom);
  return [
    size.width / 2 + (x - centerX) * worldSizePx,
    size.height / 2 + (y - centerY) * worldSizePx,
  ];
}

export function getMetersPerPixel(lat: number, zoom: number): number {
  return (
    (EQUATOR_LENGTH_M * Math.cos((lat * Math.PI) / 180)) / getWorldSizePx(zoom)
  );
}
