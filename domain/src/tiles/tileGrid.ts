import { clamp, range, sumBy } from 'es-toolkit';
import type { Bounds, LonLat } from '../model';
import type { TileLayerInfo, TileLayerName } from './tileCatalog';

export const TILE_SIZE_PX = 256;
const MAX_MERCATOR_LATITUDE = 85.0511287798;

/** XYZ numbering: `y` increases southward. */
export interface TileCoordinate {
  z: number;
  x: number;
  y: number;
}

/** Inclusive on every side. */
export interface TileRange {
  z: number;
  minX: number;
  minY: number;
  maxX: number;
  maxY: number;
}

export type TileCoverage = Pick<
  TileLayerInfo,
  'minZoom' | 'maxZoom' | 'bounds'
>;

/** Web Mercator, scaled so that the world runs from [0, 0] in the northwest to [1, 1]. */
export type MercatorPoint = [x: number, y: number];

export function projectToMercator([lon, lat]: LonLat): MercatorPoint {
  const latitudeRad =
    (clamp(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE) * Math.PI) / 180;
  return [
    lon / 360 + 0.5,
    0.5 - Math.asinh(Math.tan(latitudeRad)) / (2 * Math.PI),
  ];
}

export function unprojectFromMercator([x, y]: MercatorPoint): LonLat {
  const latitudeRad = Math.atan(Math.sinh(Math.PI * (1 - 2 * clamp(y, 0, 1))));
  return [(clamp(x, 0, 1) - 0.5) * 360, (latitudeRad * 180) / Math.PI];
}

/** The tile's path below /tiles on the server, in device storage and in the app package. */
export function getTileKey(
  layerName: TileLayerName,
  { z, x, y }: TileCoordinate,
): string {
  return `${layerName}/${z}/${x}/${y}`;
}

export function getAncestorTile(
  { z, x, y }: TileCoordinate,
  levelCount: number,
): TileCoordinate {
  const scale = 2 ** levelCount;
  return {
    z: z - levelCount,
    x: Math.floor(x / scale),
    y: Math.floor(y / scale),
  };
}

export function getTileRange(
  [west, south, east, north]: Bounds,
  z: number,
): TileRange {
  const getIndex = (position: number) =>
    clamp(Math.floor(position * 2 ** z), 0, 2 ** z - 1);
  const [left, top] = projectToMercator([west, north]);
  const [right, bottom] = projectToMercator([east, south]);
  return {
    z,
    minX: getIndex(left),
    minY: getIndex(top),
    maxX: getIndex(right),
    maxY: getIndex(bottom),
  };
}

/** The tiles of `bounds`, plus `marginTileCount` on each side, that lie within `coverage`. The range can be empty. */
export function getCoveredTileRange(
  coverage: TileCoverage,
  bounds: Bounds,
  z: number,
  marginTileCount = 0,
): TileRange {
  const requested = getTileRange(bounds, z);
  const covered = getTileRange(coverage.bounds, z);
  return {
    z,
    minX: Math.max(requested.minX - marginTileCount, covered.minX),
    minY: Math.max(requested.minY - marginTileCount, covered.minY),
    maxX: Math.min(requested.maxX + marginTileCount, covered.maxX),
    maxY: Math.min(requested.maxY + marginTileCount, covered.maxY),
  };
}

/** One range for each zoom of `coverage` up to `maxZoom`, and at least its lowest zoom. */
export function getTilePyramid(
  coverage: TileCoverage,
  bounds: Bounds,
  maxZoom: number,
): TileRange[] {
  const lastZoom = clamp(maxZoom, coverage.minZoom, coverage.maxZoom);
  return range(coverage.minZoom, lastZoom + 1).map(z =>
    getCoveredTileRange(coverage, bounds, z),
  );
}

export function isTileCovered(
  coverage: TileCoverage,
  { z, x, y }: TileCoordinate,
): boolean {
  const { minX, minY, maxX, maxY } = getTileRange(coverage.bounds, z);
  const isInZoomRange = z >= coverage.minZoom && z <= coverage.maxZoom;
  return isInZoomRange && x >= minX && x <= maxX && y >= minY && y <= maxY;
}

export function countTiles(tileRanges: readonly TileRange[]): number {
  return sumBy(
    tileRanges,
    ({ minX, minY, maxX, maxY }) =>
      Math.max(0, maxX - minX + 1) * Math.max(0, maxY - minY + 1),
  );
}

export function listTiles(tileRange: TileRange): TileCoordinate[] {
  const tiles: TileCoordinate[] = [];
  for (let x = tileRange.minX; x <= tileRange.maxX; x++) {
    for (let y = tileRange.minY; y <= tileRange.maxY; y++) {
      tiles.push({ z: tileRange.z, x, y });
    }
  }
  return tiles;
}
