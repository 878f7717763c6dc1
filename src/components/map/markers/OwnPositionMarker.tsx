import { Circle, Path } from 'react-native-svg';
import { LIGHT_THEME, MAP_COLORS } from '../../../theme';
import { MarkerCanvas } from './MarkerCanvas';
import type { OwnPositionContent } from './markerContent';

/** Both point north. */
const VEHICLE_PATHS = {
  aircraft:
    'M0-10C1-10 1.6-9 1.6-8V-4.2L9.5-2.6V.4L1.4 1 .9 5.8 4 6.8V8.8H-4V6.8L-.9 5.8-1.4 1-9.5 .4V-2.6L-1.6-4.2V-8C-1.6-9-1-10 0-10Z',
  ground: 'M0-9 6.5 7 0 3.5-6.5 7Z',
};
const HEADING_PATH = 'M0-21 6.5-12.5H-6.5Z';

export function OwnPositionMarker({
  vehicle,
  headingDeg,
  isStale,
}: OwnPositionContent) {
  const outline = {
    fill: LIGHT_THEME.colors[isStale ? 'neutral' : 'primary'],
    stroke: MAP_COLORS.lightCasing,
  };
  const hasHeading = headingDeg !== null;
  return (
    <MarkerCanvas rotationDeg={headingDeg ?? 0}>
      <Circle r={16} fill={MAP_COLORS.darkCasing} opacity={0.4} />
      {hasHeading && (
        <Path
          d={HEADING_PATH}
          {...outline}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      <Circle r={14} {...outline} strokeWidth={2.25} />
      {hasHeading ? (
        <Path d={VEHICLE_PATHS[vehicle]} fill={MAP_COLORS.lightCasing} />
      ) : (
        <Circle r={5} fill={MAP_COLORS.lightCasing} />
      )}
    </MarkerCanvas>
  );
}
