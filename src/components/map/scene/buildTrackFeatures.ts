import {
  simplifyLine,
  type Coverage,
  type CoverageShapes,
} from '@swathline/domain';
import { MAP_COLORS } from '../../../theme/tokens';
import {
  addLineCasing,
  applyOpacity,
  TRANSPARENT,
  type MapFeatures,
} from './mapFeatures';

const LINE_TOLERANCE_M = 2;

/** Draws `settled` or `recent` of a LiveCoverage snapshot. */
export function buildTrackFeatures({
  trackLines,
  swaths,
}: CoverageShapes): MapFeatures {
  return {
    polygons: swaths.map(({ id, rings }) => ({
      id: `swath:${id}`,
      rings,
      strokeColor: TRANSPARENT,
      strokeWidth: 0,
      fillColor: applyOpacity(MAP_COLORS.swath, 0.75),
    })),
    polylines: trackLines.flatMap(({ id, points }) =>
      addLineCasing(
        {
          id: `track:${id}`,
          points,
          color: MAP_COLORS.lightCasing,
          width: 0.75,
        },
        applyOpacity(MAP_COLORS.darkCasing, 0.35),
      ),
    ),
  };
}

/** Draws the result of `computeCoverage`. `trackId` keeps several tracks on one map distinct. */
export function buildCoverageFeatures(
  { trackLines, swaths }: Pick<Coverage, 'trackLines' | 'swaths'>,
  trackId: string,
): MapFeatures {
  return buildTrackFeatures({
    trackLines: trackLines.map((points, index) => ({
      id: `${trackId}:${index}`,
      points: simplifyLine(points, LINE_TOLERANCE_M),
    })),
    swaths: swaths.map((swath, index) => ({
      id: `${trackId}:${index}`,
      rings: swath.coordinates,
    })),
  });
}
