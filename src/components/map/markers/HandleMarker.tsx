import { Circle, Path } from 'react-native-svg';
import { MAP_COLORS } from '../../../theme';
import { MarkerCanvas } from './MarkerCanvas';
import type { HandleContent } from './markerContent';

export function HandleMarker({ role, isSelected }: HandleContent) {
  return role === 'corner' ? (
    <MarkerCanvas>
      <Circle
        r={isSelected ? 14 : 11}
        fill={isSelected ? MAP_COLORS.boundary : MAP_COLORS.lightCasing}
        stroke={MAP_COLORS.darkCasing}
        strokeWidth={2.5}
      />
    </MarkerCanvas>
  ) : (
    <MarkerCanvas>
      <Circle
        r={8}
        fill={MAP_COLORS.darkCasing}
        stroke={MAP_COLORS.lightCasing}
        strokeWidth={1.5}
      />
      <Path d="M-4 0H4M0-4V4" stroke={MAP_COLORS.lightCasing} strokeWidth={2} />
    </MarkerCanvas>
  );
}
