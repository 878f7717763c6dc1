import type { LonLat } from '@swathline/domain';

/** [east, north] in miles from the grid origin. Section roads run along the whole numbers. */
export type GridPoint = [number, number];

const ORIGIN: LonLat = [-97.9, 40.7];
// One mile on WGS84 at the latitude of ORIGIN.
const LON_DEG_PER_MILE = 0.019042;
const LAT_DEG_PER_MILE = 0.014492;

export function convertGridToLonLat([eastMi, northMi]: GridPoint): LonLat {
  return [
    ORIGIN[0] + eastMi * LON_DEG_PER_MILE,
    ORIGIN[1] + northMi * LAT_DEG_PER_MILE,
  ];
}

export function convertLonLatToGrid([lon, lat]: LonLat): GridPoint {
  return [
    (lon - ORIGIN[0]) / LON_DEG_PER_MILE,
    (lat - ORIGIN[1]) / LAT_DEG_PER_MILE,
  ];
}

export const AIRSTRIP_GRID_POINT: GridPoint = [0.12, 0.3];
export const AIRSTRIP_POSITION = convertGridToLonLat(AIRSTRIP_GRID_POINT);
export const GROUND_ELEVATION_M = 540;
