import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { BRAND_COLORS } from '../../theme';

/** Three spray passes joined by turns, ending in an arrow. */
export function Logo({ size = 84 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 84 84">
        <Circle cx={42} cy={42} r={42} fill={BRAND_COLORS.background} />
        <Path
          d="M23 62V30a9 9 0 0 1 18 0v24a9 9 0 0 0 18 0V29"
          fill="none"
          stroke={BRAND_COLORS.line}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Path d="M59 15l8.5 15h-17z" fill={BRAND_COLORS.arrow} />
      </Svg>
    </View>
  );
}
