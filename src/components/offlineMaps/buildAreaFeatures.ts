import type { OfflineArea } from '../../repositories/offlineAreaRepository';
import { MAP_COLORS } from '../../theme';
import { addLineCasing, type MapFeatures } from '../map';

/** Outlines the areas that are already on the device. */
export function buildAreaFeatures(areas: readonly OfflineArea[]): MapFeatures {
  return {
    polylines: areas.flatMap(({ id, bounds: [west, south, east, north] }) =>
      addLineCasing({
        id: `area:${id}`,
        points: [
          [west, south],
          [east, south],
          [east, north],
          [west, north],
          [west, south],
        ],
        color: MAP_COLORS.boundaryCompleted,
        width: 2,
        isDashed: true,
      }),
    ),
  };
}
