import { TILES_PATH } from '../environment/harnessApi';

const ATTRIBUTION = 'Generated demo tiles. Not for navigation.';

/** The server settings that make the harness at `harnessUrl` the source of both layers. */
export function getTileVariables(harnessUrl: string): Record<string, string> {
  return {
    TILE_SOURCE_SATELLITE: `${harnessUrl}${TILES_PATH}/satellite/{z}/{x}/{y}`,
    TILE_SOURCE_SECTIONAL: `${harnessUrl}${TILES_PATH}/sectional/{z}/{x}/{y}`,
    // Lower zooms would add a third to each device's download and show nothing of the demo landscape.
    TILE_ZOOM_RANGE_SATELLITE: '7-16',
    TILE_ZOOM_RANGE_SECTIONAL: '7-12',
    TILE_ATTRIBUTION_SATELLITE: ATTRIBUTION,
    TILE_ATTRIBUTION_SECTIONAL: ATTRIBUTION,
  };
}
