import {
  computeDestination,
  describeDirectCourse,
  type LonLat,
} from '@swathline/domain';
import { range } from 'es-toolkit';
import { MAP_COLORS } from '../../../theme/tokens';
import { addLineCasing, createMarker, type MapFeatures } from './mapFeatures';

/** A geodesic curves on a Mercator map. */
const SEGMENT_LENGTH_M = 50_000;

/** A line from the user to `destination`. Its label stays beside the user, on the side away from the line. */
export function buildDirectToFeatures(
  origin: LonLat,
  destination: LonLat,
): MapFeatures {
  const { bearingDeg, distanceM, text } = describeDirectCourse(
    origin,
    destination,
  );
  const innerPoints = range(SEGMENT_LENGTH_M, distanceM, SEGMENT_LENGTH_M).map(
    offsetM => computeDestination(origin, bearingDeg, offsetM),
  );
  const isSouthbound = bearingDeg > 90 && bearingDeg < 270;
  return {
    polylines: addLineCasing(
      {
        id: 'directTo',
        points: [origin, ...innerPoints, destination],
        color: MAP_COLORS.directTo,
        width: 4,
      },
      MAP_COLORS.lightCasing,
    ),
    markers: [
      createMarker(
        { kind: 'directTo' },
        origin,
        { shape: 'courseLabel', text, isAbovePoint: isSouthbound },
        `Direct to, ${text}`,
      ),
    ],
  };
}
