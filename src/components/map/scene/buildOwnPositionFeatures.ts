import type { LocationFix } from '../../../device';
import type { OwnPositionContent } from '../markers/markerContent';
import { createMarker, type MapFeatures } from './mapFeatures';

/** A GPS heading is noise below this speed. */
const MIN_HEADING_SPEED_MPS = 1;
/** Each new heading redraws the marker's bitmap. */
const HEADING_STEP_DEG = 5;

export function buildOwnPositionFeatures(
  { lon, lat, headingDeg, speedMps }: LocationFix,
  { vehicle, isStale }: Pick<OwnPositionContent, 'vehicle' | 'isStale'>,
): MapFeatures {
  const hasHeading =
    headingDeg !== null && (speedMps ?? Infinity) >= MIN_HEADING_SPEED_MPS;
  const marker = createMarker(
    { kind: 'ownPosition' },
    [lon, lat],
    {
      shape: 'ownPosition',
      vehicle,
      isStale,
      headingDeg: hasHeading
        ? Math.round(headingDeg / HEADING_STEP_DEG) * HEADING_STEP_DEG
        : null,
    },
    isStale ? 'Your last known position' : 'Your position',
  );
  return { markers: [marker] };
}
