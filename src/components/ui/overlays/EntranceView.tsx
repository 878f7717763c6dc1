import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useIsMotionReduced } from '../../../context/ReducedMotionContext';

const ENTRANCE_DURATION_MS = 160;

/** Fades in on mount, sliding from `offsetY` px away. */
export function EntranceView({
  offsetY = 0,
  style,
  ...viewProps
}: ViewProps & { offsetY?: number }) {
  const isMotionReduced = useIsMotionReduced();
  const [opacity] = useState(() => new Animated.Value(isMotionReduced ? 1 : 0));
  useEffect(() => {
    const entrance = Animated.timing(opacity, {
      toValue: 1,
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    entrance.start();
    return () => entrance.stop();
  }, [opacity]);
  const translateY = opacity.interpolate({
    inputRange: [0, 1],
    outputRange: [offsetY, 0],
  });
  return (
    <Animated.View
      {...viewProps}
      style={[style, { opacity, transform: [{ translateY }] }]}
    />
  );
}
